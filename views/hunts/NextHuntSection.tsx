import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {SectionTitle} from '../../components/SectionTitle';
import {Touchable} from '../../components/Touchable';
import {useHasLargeText} from '../../helpers/useHasLargeText';
import type {Hunt} from '../../domain/hunts/hunt';
import {useNavigation} from '../../helpers/navigation';
import {createUseStyles} from '../../helpers/styles';
import {useIsCompact} from '../../helpers/useIsCompact';
import {joinDetails} from '../../i18n/text';
import {useAppSelector} from '../../store/hooks';
import {
  selectAreHuntsLoaded,
  selectHuntSchedule,
  selectStartedTodayCount,
} from '../../store/hunts';
import {selectToday} from '../../store/time';
import {AddHuntCard} from './AddHuntCard';
import {DateTile} from './DateTile';
import {formatFullStart, formatOwnStand, formatShortStart} from './formatHunt';
import {HuntBadges} from './HuntBadges';
import {messages} from './messages';
import {huntDetailScreen} from './screens';

/** Home is not virtualised. The list shows any further ones. */
const MAX_TODAY_HUNT_COUNT = 4;

function HuntCard({hunt}: {hunt: Hunt}): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const isCompact = useIsCompact();
  const hasDateTile = !useHasLargeText();
  const formatStart = hasDateTile ? formatShortStart : formatFullStart;
  return (
    <Card>
      <View>
        <Touchable
          onPress={() => navigation.open(huntDetailScreen, {huntId: hunt.id})}
          style={styles.summary}>
          {hasDateTile && <DateTile instant={hunt.startsAt} isHighlighted />}
          <View style={styles.text}>
            <AppText variant={isCompact ? 'bodyBold' : 'title'}>
              {hunt.title}
            </AppText>
            <AppText variant="detail" color="textSecondary">
              {joinDetails([formatStart(hunt, today), formatOwnStand(hunt)])}
            </AppText>
          </View>
          <Icon name="right" size={16} color="textSecondary" />
        </Touchable>
        <HuntBadges hunt={hunt} isUpcoming style={styles.badges} />
      </View>
    </Card>
  );
}

/** Today's hunts stay all day. The next one joins them once all have started. */
export function NextHuntSection(): ReactElement | null {
  const {formatMessage} = useIntl();
  const isLoaded = useAppSelector(selectAreHuntsLoaded);
  const {today, later} = useAppSelector(selectHuntSchedule);
  const haveAllStarted =
    useAppSelector(selectStartedTodayCount) === today.length;
  if (!isLoaded) {
    return null;
  }

  const nextHunt = later.at(0);
  const showsNextHunt = nextHunt ? haveAllStarted : today.length === 0;
  return (
    <>
      {today.length > 0 && (
        <SectionTitle>
          {formatMessage(messages.todayHunts, {count: today.length})}
        </SectionTitle>
      )}
      {today.slice(0, MAX_TODAY_HUNT_COUNT).map(hunt => (
        <HuntCard key={hunt.id} hunt={hunt} />
      ))}
      {showsNextHunt && (
        <>
          <SectionTitle>{formatMessage(messages.nextHunt)}</SectionTitle>
          {nextHunt ? <HuntCard hunt={nextHunt} /> : <AddHuntCard />}
        </>
      )}
    </>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  text: {flex: 1},
  badges: {
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
