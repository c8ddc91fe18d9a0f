import {type ReactElement, useState} from 'react';
import {useIntl} from 'react-intl';
import {Header} from '../../components/Header';
import {RecordsGate} from '../../components/RecordsGate';
import {Screen} from '../../components/Screen';
import {selectGround} from '../../store/grounds';
import {useAppSelector} from '../../store/hooks';
import {DeletedRecordState} from '../hunts/DeletedRecordState';
import {GroundForm} from './GroundForm';
import {messages} from './messages';

interface Props {
  /** Omitted for a new ground. */
  groundId?: string;
  onSaved?(groundId: string): void;
}

export function GroundEdit({groundId, onSaved}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const stored = useAppSelector(state => selectGround(state, groundId));
  // Retained, so that a deletion by sync does not discard the user's edits.
  const [edited, setEdited] = useState(stored);
  if (stored && stored !== edited) {
    setEdited(stored);
  }

  if (edited || groundId === undefined) {
    return <GroundForm edited={edited} onSaved={onSaved} />;
  }
  return (
    <Screen
      header={
        <Header variant="close" title={formatMessage(messages.editTitle)} />
      }>
      <RecordsGate kinds={['ground']}>
        <DeletedRecordState title={formatMessage(messages.missingTitle)} />
      </RecordsGate>
    </Screen>
  );
}
