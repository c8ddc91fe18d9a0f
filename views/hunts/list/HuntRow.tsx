import {memo, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {ListRow} from '../../../components/ListRow';
import {useHasLargeText} from '../../../helpers/useHasLargeText';
import type {Hunt} from '../../../domain/hunts/hunt';
import {useNavigation} from '../../../helpers/navigation';
import {formatSpeciesList} from '../../../i18n/species';
import {joinDetails} from '../../../i18n/text';
import {selectHuntReports} from '../../../store/dayReports';
import {useAppSelector} from '../../../store/hooks';
import {selectToday} from '../../../store/time';
import {summarizeReports} from '../../day-reports/formatReport';
import {DATE_TILE_WIDTH, DateTile} from '../DateTile';
import {formatFullStart, formatShortStart} from '../formatHunt';
import {HuntBadges} from '../HuntBadges';
import {messages} from '../messages';
import {huntDetailScreen} from '../screens';

interface Props {
  hunt: Hunt;
  isUpcoming: boolean;
  isNext: boolean;
}

export const HuntRow = memo(function HuntRowContent({
  hunt,
  isUpcoming,
  isNext,
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const reports = useAppSelector(state => selectHuntReports(state, hunt.id));
  const hasReport = reports.length > 0;
  const hasDateTile = !useHasLargeText();
  const subtitle = joinDetails([
    hasDateTile
      ? (isUpcoming || !hasReport) && formatShortStart(hunt, today)
      : formatFullStart(hunt, today),
    reports.length > 1 &&
      formatMessage(messages.reportCount, {count: reports.length}),
    hasReport && summarizeReports(reports),
    isUpcoming && !hasReport && formatSpeciesList(hunt.species),
  ]);
  return (
    <>
      <ListRow
        leading={
          hasDateTile && (
            <DateTile instant={hunt.startsAt} isHighlighted={isNext} />
          )
        }
        title={hunt.title}
        subtitle={subtitle}
        onPress={() => navigation.open(huntDetailScreen, {huntId: hunt.id})}
      />
      <HuntBadges
        hunt={hunt}
        isUpcoming={isUpcoming}
        style={[styles.badges, hasDateTile && styles.besideDateTile]}
      />
    </>
  );
});

const styles = StyleSheet.create({
  // The badges are buttons, so they sit beside the row's button, not inside it.
  badges: {marginTop: -10, paddingHorizontal: 14, paddingBottom: 8},
  besideDateTile: {marginLeft: DATE_TILE_WIDTH + 12},
});
