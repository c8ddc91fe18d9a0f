import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';
import {useDeletion} from '../../../components/useDeletion';
import {toCalendarDate} from '../../../domain/calendarDate';
import {useNavigation} from '../../../helpers/navigation';
import {formatLongDate} from '../../../i18n/dates';
import {formatByteSize, joinDetails} from '../../../i18n/text';
import {selectGround} from '../../../store/grounds';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {
  deleteTileAreas,
  selectReadyArea,
  selectUnfinishedArea,
} from '../../../store/tileAreas';
import {selectToday} from '../../../store/time';
import {downloadMessages as messages} from '../messages';
import {mapDownloadScreen} from '../screens';
import {useMapStatus} from '../useMapStatus';
import {UnfinishedArea} from './UnfinishedArea';

/** A ground's stored area, its unfinished download, or both. */
export function TileAreaCard({groundId}: {groundId: string}): ReactElement {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isPartial = useMapStatus(groundId) === 'partial';
  const today = useAppSelector(selectToday);
  const readyArea = useAppSelector(state => selectReadyArea(state, groundId));
  const unfinishedArea = useAppSelector(state =>
    selectUnfinishedArea(state, groundId),
  );
  const name =
    useAppSelector(state => selectGround(state, groundId)?.name) ??
    formatMessage(messages.unknownGround);
  const sizeBytes =
    (readyArea?.sizeBytes ?? 0) + (unfinishedArea?.sizeBytes ?? 0);
  const size = formatByteSize(sizeBytes);

  const deletion = useDeletion<void>({
    describe: () => ({
      title: formatMessage(messages.deleteTitle, {name}),
      message: formatMessage(messages.deleteMessage, {size}),
    }),
    perform: () =>
      dispatch(deleteTileAreas(area => area.groundId === groundId)),
    errorTitle: formatMessage(messages.deleteFailed),
  });

  return (
    <Card>
      <ListRow
        icon={readyArea && !isPartial ? 'check-circle' : 'cloud-download'}
        title={name}
        subtitle={joinDetails([
          sizeBytes > 0 && size,
          readyArea?.downloadedAt
            ? formatLongDate(toCalendarDate(readyArea.downloadedAt), today)
            : unfinishedArea?.state === 'failed' &&
              formatMessage(messages.failed),
        ])}
        trailing={
          readyArea && (
            <IconButton
              icon="delete"
              color="error"
              label={formatMessage(messages.delete, {name})}
              isDisabled={deletion.isRunning}
              onPress={deletion.run}
            />
          )
        }
      />
      {isPartial && !unfinishedArea && (
        <View style={styles.download}>
          <Banner
            tone="warning"
            icon="cloud-download"
            title={formatMessage(messages.update)}
            message={formatMessage(messages.partialMessage)}
            onPress={() => navigation.open(mapDownloadScreen, {groundId})}
          />
        </View>
      )}
      {unfinishedArea && (
        <View style={styles.download}>
          <UnfinishedArea area={unfinishedArea} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({download: {gap: 8, padding: 14}});
