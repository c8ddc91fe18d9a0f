import {type ReactElement, useMemo} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {getPresetBounds} from '../../domain/geo/downloadPlan';
import {useNavigation} from '../../helpers/navigation';
import {useServices} from '../../services/context';
import {selectGround} from '../../store/grounds';
import {useAppSelector} from '../../store/hooks';
import {groundEditScreen} from '../grounds/screens';
import {AreaSelection} from './AreaSelection';
import {DownloadsUnavailable} from './DownloadsUnavailable';
import {downloadMessages, messages} from './messages';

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

  const cause = ground ? 'unlocated' : 'deletedGround';
  return (
    <Screen
      header={
        <Header variant="close" title={formatMessage(downloadMessages.title)} />
      }>
      {isAvailable ? (
        <EmptyState
          icon="compass"
          title={formatMessage(downloadMessages[`${cause}Title`])}
          message={formatMessage(downloadMessages[`${cause}Message`])}>
          {ground && (
            <Button
              label={formatMessage(messages.editGround)}
              onPress={() => navigation.open(groundEditScreen, {groundId})}
            />
          )}
        </EmptyState>
      ) : (
        <DownloadsUnavailable />
      )}
    </Screen>
  );
}
