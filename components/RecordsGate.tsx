import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import type {RecordKind} from '../domain/records';
import {commonMessages} from '../i18n/commonMessages';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {loadRecords} from '../store/records';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {LoadingState} from './LoadingState';
import {messages} from './messages';

interface Props {
  kinds: RecordKind[];
  children: ReactNode;
}

/** Shows the loading or failed state until the records of `kinds` are in the store. */
export function RecordsGate({kinds, children}: Props): ReactNode {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const isLoaded = useAppSelector(state =>
    kinds.every(kind => state[`${kind}s`].status === 'loaded'),
  );
  const failedKind = useAppSelector(state =>
    kinds.find(kind => state[`${kind}s`].status === 'failed'),
  );

  if (failedKind) {
    return (
      <EmptyState
        icon="warning"
        title={formatMessage(messages.loadFailedTitle)}
        message={formatMessage(messages.loadFailedMessage)}>
        <Button
          label={formatMessage(commonMessages.retry)}
          onPress={() => dispatch(loadRecords(failedKind))}
        />
      </EmptyState>
    );
  }
  return isLoaded ? children : <LoadingState />;
}
