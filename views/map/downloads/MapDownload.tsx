import {type ReactElement, useMemo} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Header} from '../../../components/Header';
import {Screen} from '../../../components/Screen';
import {getPresetBounds} from '../../../domain/geo/downloadPlan';
import {useNavigation} from '../../../helpers/navigation';
import {useServices} from '../../../services/context';
import {selectGround} from '../../../store/grounds';
import {useAppSelector} from '../../../store/hooks';
import {messages as groundMessages} from '../../grounds/messages';
import {groundEditScreen} from '../../grounds/screens';
import {DeletedRecordState} from '../../hunts/DeletedRecordState';
import {downloadMessages, messages} from '../messages';
import {AreaSelection} from './AreaSelection';
import {DownloadsUnavailable} from './DownloadsUnavailable';

export function MapDownload({groundId}: {groundId: string}): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const isAvailable = useServices().buildSettings.tileUrlTemplate !== null;
  const ground = useAppSelector(state => selectGround(state, groundId));
  const presetBounds = useMemo(
    () => ground && getPresetBounds(ground),
    [ground],
  );

  if (isAvailable && ground && presetBounds) {
    return <AreaSelection ground={ground} presetBounds={presetBounds} />;
  }

  function renderCause(): ReactElement {
    if (!isAvailable) {
      return <DownloadsUnavailable />;
    }
    if (!ground) {
      return (
        <DeletedRecordState
          title={formatMessage(groundMessages.missingTitle)}
        />
      );
    }
    return (
      <EmptyState
        icon="compass"
        title={formatMessage(downloadMessages.unlocatedTitle)}
        message={formatMessage(downloadMessages.unlocatedMessage)}>
        <Button
          label={formatMessage(messages.editGround)}
          onPress={() => navigation.open(groundEditScreen, {groundId})}
        />
      </EmptyState>
    );
  }

  return (
    <Screen
      header={
        <Header variant="close" title={formatMessage(downloadMessages.title)} />
      }>
      {renderCause()}
    </Screen>
  );
}
