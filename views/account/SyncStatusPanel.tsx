import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {ProgressBar} from '../../components/ProgressBar';
import {selectSyncState} from '../../store/account';
import {useAppSelector} from '../../store/hooks';
import type {RestoreProgress} from '../../sync/syncState';
import {describeSyncState} from './describeSyncState';
import {messages, statusMessages} from './messages';

function RestoreProgressView({
  progress,
}: {
  progress: RestoreProgress;
}): ReactElement {
  const {formatMessage} = useIntl();
  const isPhotoStage = progress.stage === 'photos';
  const label = isPhotoStage
    ? formatMessage(statusMessages.restoredPhotos, progress)
    : formatMessage(statusMessages.restoredRecords, {
        count: progress.recordCount,
      });
  return (
    <View style={styles.progress}>
      <AppText variant="detailStrong">{label}</AppText>
      {isPhotoStage && (
        <ProgressBar
          label={label}
          completedCount={progress.downloadedCount}
          totalCount={progress.photoCount}
        />
      )}
    </View>
  );
}

/** `onPress` opens the step that sync waits for. */
export function SyncStatusPanel({onPress}: {onPress?(): void}): ReactElement {
  const {formatMessage} = useIntl();
  const syncState = useAppSelector(selectSyncState);
  const {pendingCount, restore, lostPhotoCount, unreadableCount} = syncState;
  const {tone, icon, label, detail} = describeSyncState(syncState);
  const message =
    pendingCount > 0
      ? `${formatMessage(statusMessages.pendingDetail, {
          count: pendingCount,
        })} ${detail}`
      : detail;
  return (
    <>
      <Banner
        tone={tone}
        icon={icon}
        title={label}
        message={message}
        onPress={onPress}
      />
      {restore && <RestoreProgressView progress={restore} />}
      {lostPhotoCount > 0 && (
        <Banner
          tone="warning"
          icon="file-exclamation"
          message={formatMessage(messages.lostPhotos, {count: lostPhotoCount})}
        />
      )}
      {unreadableCount > 0 && (
        <Banner
          tone="error"
          message={formatMessage(messages.unreadableRecords, {
            count: unreadableCount,
          })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({progress: {gap: 6, paddingHorizontal: 4}});
