import {type ReactElement, useEffect} from 'react';
import {useIntl} from 'react-intl';
import {AppText} from '../../../components/AppText';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import type {TileArea} from '../../../domain/geo/tileArea';
import {MAX_TILE_AREA_BYTES} from '../../../domain/geo/tiles';
import {useIsScreenVisible} from '../../../helpers/navigation';
import {useAction} from '../../../helpers/useAction';
import {useDialogs} from '../../../helpers/useDialogs';
import {commonMessages} from '../../../i18n/commonMessages';
import {formatByteSize} from '../../../i18n/text';
import {useServices} from '../../../services/context';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {
  deleteTileAreas,
  selectIsGroundDownloaded,
} from '../../../store/tileAreas';
import {retryTileDownload} from '../../../store/tileDownloads';
import {downloadMessages as messages} from '../messages';
import {DownloadProgress} from './DownloadProgress';

interface Props {
  area: TileArea;
}

function RunningDownload({area}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const {screen} = useServices();
  const isVisible = useIsScreenVisible();

  // The system suspends the download when the screen turns off.
  useEffect(() => {
    if (isVisible) {
      screen.setKeepAwake(true);
      return () => screen.setKeepAwake(false);
    }
  }, [screen, isVisible]);

  return (
    <>
      <DownloadProgress areaId={area.id} />
      <AppText variant="detail" color="textSecondary">
        {formatMessage(messages.progressHint)}
      </AppText>
    </>
  );
}

function FailedDownload({area: {groundId, failure}}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const hasPreviousArea = useAppSelector(state =>
    selectIsGroundDownloaded(state, groundId),
  );
  const retry = useAction(
    () => dispatch(retryTileDownload(groundId)),
    formatMessage(messages.startFailed),
  );
  const cause = formatMessage(messages[failure ?? 'interrupted'], {
    limit: formatByteSize(MAX_TILE_AREA_BYTES),
  });

  return (
    <>
      <Banner
        tone="error"
        title={formatMessage(messages.failedTitle)}
        message={
          hasPreviousArea
            ? formatMessage(messages.previousAreaKept, {cause})
            : cause
        }
      />
      <Button
        label={formatMessage(
          failure === 'tooLarge'
            ? messages.startWithLessDetail
            : commonMessages.retry,
        )}
        isLoading={retry.isRunning}
        onPress={retry.run}
      />
    </>
  );
}

/** Progress and Cancel, or the cause of failure and Retry. Its parent sets the gap. */
export function UnfinishedArea({area}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  const discard = useAction(
    // An update that finishes first has replaced the previous area, so it stays.
    () =>
      dispatch(
        deleteTileAreas(({id, state}) => id === area.id && state !== 'ready'),
      ),
    formatMessage(messages.deleteFailed),
  );
  // The button takes the place of "Descargar", so a double tap reaches it.
  const confirmDiscard = useAction(async () => {
    const isConfirmed = await dialogs.confirm({
      title: formatMessage(messages.discardTitle),
      message: formatMessage(messages.discardMessage),
      confirmLabel: formatMessage(messages.confirmDiscard),
      cancelLabel: formatMessage(messages.keep),
      isDestructive: true,
    });
    if (isConfirmed) {
      await discard.run();
    }
  }, formatMessage(messages.deleteFailed));
  const isRunning = area.state === 'downloading';

  return (
    <>
      {isRunning && <RunningDownload area={area} />}
      {!isRunning && !discard.isRunning && <FailedDownload area={area} />}
      <Button
        variant={isRunning ? 'secondary' : 'text'}
        label={formatMessage(isRunning ? messages.cancel : messages.discard)}
        isLoading={discard.isRunning}
        onPress={confirmDiscard.run}
      />
    </>
  );
}
