import {type ReactElement, useEffect, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {useIsConnected} from '../../../components/map/useIsConnected';
import type {BoundingBox} from '../../../domain/geo/coordinates';
import {
  type DownloadPlan,
  getDownloadPlan,
} from '../../../domain/geo/downloadPlan';
import {
  estimateRegionBytes,
  MAX_TILE_AREA_BYTES,
  type TileRegion,
} from '../../../domain/geo/tiles';
import {useAction} from '../../../helpers/useAction';
import {useIsAppActive} from '../../../helpers/useIsAppActive';
import {intl} from '../../../i18n/intl';
import {formatByteSize} from '../../../i18n/text';
import {useServices} from '../../../services/context';
import {useAppDispatch} from '../../../store/hooks';
import {startTileDownload} from '../../../store/tileDownloads';
import {DownloadBadge} from '../DownloadBadge';
import {MapPanel} from '../MapPanel';
import {downloadMessages as messages} from '../messages';
import {useMapStatus} from '../useMapStatus';

/** Read again on return to the app, where the user may have freed space. */
function useFreeBytes(): number | null {
  const {fileSystem} = useServices();
  const isAppActive = useIsAppActive();
  const [freeBytes, setFreeBytes] = useState<number | null>(null);
  useEffect(() => {
    fileSystem.getFreeBytes().then(setFreeBytes, () => setFreeBytes(null));
  }, [fileSystem, isAppActive]);
  return freeBytes;
}

function describeExceededLimit({
  exceededLimit,
  region,
}: DownloadPlan): string | null {
  const limit = formatByteSize(MAX_TILE_AREA_BYTES);
  const isAreaSize = exceededLimit === 'areaSize';
  if (!region) {
    return intl.formatMessage(
      isAreaSize ? messages.areaTooLarge : messages.noFreeSpace,
      {limit},
    );
  }
  return (
    exceededLimit &&
    intl.formatMessage(
      isAreaSize ? messages.overLimit : messages.overFreeSpace,
      {
        limit,
        size: formatByteSize(estimateRegionBytes(region)),
      },
    )
  );
}

interface Props {
  groundId: string;
  bounds: BoundingBox;
}

/** The estimated size of `bounds`, and the button that starts its download. */
export function DownloadOffer({groundId, bounds}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const isConnected = useIsConnected();
  const freeBytes = useFreeBytes();
  const status = useMapStatus(groundId);
  const isDownloaded = status === 'ready' || status === 'partial';
  const start = useAction(
    (region: TileRegion) => dispatch(startTileDownload(groundId, region)),
    formatMessage(messages.startFailed),
  );

  const plan = getDownloadPlan(bounds, freeBytes ?? Infinity);
  const {fullBytes, exceededLimit, region} = plan;
  const warning = isConnected
    ? describeExceededLimit(plan)
    : formatMessage(messages.offline);
  const startLabel = isDownloaded ? messages.update : messages.start;

  const startButton = (
    <Button
      icon="cloud-download"
      label={formatMessage(
        exceededLimit && region ? messages.startWithLessDetail : startLabel,
      )}
      isDisabled={!region || !isConnected}
      isLoading={start.isRunning}
      onPress={() => region && start.run(region)}
    />
  );

  return (
    <MapPanel action={startButton}>
      <View style={styles.summary}>
        <View style={styles.estimate}>
          <AppText variant="title">
            {formatMessage(messages.estimate, {
              size: formatByteSize(fullBytes),
            })}
          </AppText>
          {freeBytes !== null && (
            <AppText variant="detail" color="textSecondary">
              {formatMessage(messages.freeSpace, {
                size: formatByteSize(freeBytes),
              })}
            </AppText>
          )}
        </View>
        {isDownloaded && (
          <View>
            <DownloadBadge status={status} />
          </View>
        )}
      </View>
      {warning && (
        <Banner
          tone="warning"
          icon="exclamation-circle-filled"
          message={warning}
        />
      )}
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  estimate: {flexShrink: 1},
});
