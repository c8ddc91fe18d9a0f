import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {Badge} from '../../components/Badge';
import type {Hunt} from '../../domain/hunts/hunt';
import type {DocumentWarning} from '../../domain/hunts/readiness';
import {useNavigation} from '../../helpers/navigation';
import {intl} from '../../i18n/intl';
import {getRegionName} from '../../i18n/regions';
import {selectCanWriteReport} from '../../store/dayReports';
import {useAppSelector} from '../../store/hooks';
import type {MapStatus} from '../../store/tileCoverage';
import {dayReportEditScreen} from '../day-reports/screens';
import {MAP_STATUS_APPEARANCES} from '../map/mapStatusAppearances';
import {mapDownloadScreen} from '../map/screens';
import {useMapStatus} from '../map/useMapStatus';
import {BadgeButton} from './BadgeButton';
import {messages} from './messages';
import {huntDetailScreen} from './screens';
import {useDocumentWarnings} from './useDocumentWarnings';
import {useGround} from './useGround';

function summarizeWarnings(warnings: DocumentWarning[]): string {
  const warning = warnings.length === 1 ? warnings[0] : undefined;
  switch (warning?.cause) {
    case 'regionMissing':
      return intl.formatMessage(messages.setLicenceRegion);
    case 'regionNotCovered':
      return intl.formatMessage(messages.addLicence, {
        region: getRegionName(warning.region),
      });
    default:
      return intl.formatMessage(messages.reviewDocuments, {
        count: warnings.length,
      });
  }
}

function MapBadge({
  groundId,
  status,
}: {
  groundId: string;
  status: MapStatus;
}): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const badgeProps = {
    ...MAP_STATUS_APPEARANCES[status],
    label: formatMessage(messages.mapStatus, {status}),
  };
  return status === 'ready' ? (
    <View style={styles.staticBadge}>
      <Badge {...badgeProps} />
    </View>
  ) : (
    <BadgeButton
      {...badgeProps}
      onPress={() => navigation.open(mapDownloadScreen, {groundId})}
    />
  );
}

interface Props {
  hunt: Hunt;
  /** Only an upcoming hunt shows the state of its documents and map. */
  isUpcoming: boolean;
  style: StyleProp<ViewStyle>;
}

/** What a hunt still needs. A badge opens its fix, or the detail if it has several. */
export function HuntBadges({
  hunt,
  isUpcoming,
  style,
}: Props): ReactElement | null {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const {ground} = useGround(hunt.groundId);
  const {warnings, openFix} = useDocumentWarnings(hunt);
  const canWriteReport = useAppSelector(state =>
    selectCanWriteReport(state, hunt),
  );
  const mapStatus = useMapStatus(ground?.id);
  const showsWarnings = isUpcoming && warnings.length > 0;
  const showsMap = isUpcoming && ground && mapStatus;
  if (!showsWarnings && !showsMap && !canWriteReport) {
    return null;
  }

  const huntId = hunt.id;
  const isOnlyPrompt = warnings.every(({cause}) => cause === 'regionMissing');
  return (
    <View style={[styles.badges, style]}>
      {showsWarnings && (
        <BadgeButton
          tone={isOnlyPrompt ? 'warning' : 'error'}
          icon="exclamation-circle-filled"
          label={summarizeWarnings(warnings)}
          onPress={() =>
            warnings.length === 1
              ? openFix(warnings[0])
              : navigation.open(huntDetailScreen, {huntId})
          }
        />
      )}
      {showsMap && <MapBadge groundId={ground.id} status={mapStatus} />}
      {canWriteReport && (
        <BadgeButton
          icon="edit"
          label={formatMessage(messages.writeReport)}
          onPress={() => navigation.open(dayReportEditScreen, {huntId})}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
  staticBadge: {flexShrink: 1, paddingVertical: 4},
});
