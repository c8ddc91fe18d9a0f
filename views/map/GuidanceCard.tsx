import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import type {PositionState} from '../../components/map/usePosition';
import {Touchable} from '../../components/Touchable';
import type {Boundary} from '../../domain/geo/coordinates';
import {
  getBearingDegrees,
  getDistanceMeters,
  isInsideBoundary,
} from '../../domain/geo/measurements';
import {createUseStyles} from '../../helpers/styles';
import {useIsCompact} from '../../helpers/useIsCompact';
import {intl} from '../../i18n/intl';
import {capitalize, joinDetails} from '../../i18n/text';
import type {Position} from '../../services/location';
import {formatCourse, formatDistance} from './formatDistance';
import {messages} from './messages';
import {MAX_OVERLAY_FONT_SCALE, useOverlayStyles} from './overlayStyles';
import {PositionNotice} from './PositionNotice';
import type {Target} from './targets';

// Closer than this, GPS noise decides the direction.
const ARRIVAL_METERS = 10;

interface Guidance {
  icon: IconName;
  bearingDegrees?: number;
  label?: string;
  headline: string;
}

function getGuidance(
  target: Target | undefined,
  position: Position | null,
  hasTargets: boolean,
): Guidance {
  if (!target) {
    return {
      icon: hasTargets ? 'aim' : 'plus',
      // As tall as with a course, so the card does not grow over the chosen stand.
      label:
        hasTargets && position
          ? intl.formatMessage(messages.targetsTitle)
          : undefined,
      headline: intl.formatMessage(
        hasTargets ? messages.chooseTarget : messages.addStands,
      ),
    };
  }
  const {label} = target;
  if (!position) {
    return {
      icon: target.id === 'meetingPoint' ? 'flag' : 'aim',
      headline: label,
    };
  }
  const hasArrived = getDistanceMeters(position, target) <= ARRIVAL_METERS;
  return hasArrived
    ? {icon: 'check', label, headline: intl.formatMessage(messages.arrived)}
    : {
        icon: 'arrow-up',
        bearingDegrees: getBearingDegrees(position, target),
        label,
        headline: formatCourse(position, target),
      };
}

/** "Estás dentro del coto · precisión 6 m" */
function describePosition(
  position: Position,
  boundary: Boundary | null,
): string {
  return capitalize(
    joinDetails([
      boundary &&
        intl.formatMessage(
          isInsideBoundary(position, boundary)
            ? messages.insideBoundary
            : messages.outsideBoundary,
        ),
      intl.formatMessage(messages.accuracy, {
        distance: formatDistance(position.accuracyMeters),
      }),
    ]),
  );
}

interface Props {
  target: Target | undefined;
  hasTargets: boolean;
  boundary: Boundary | null;
  positionState: PositionState;
  onPress(): void;
}

/** The card at the bottom of the map: distance and direction to the target. */
export function GuidanceCard({
  target,
  hasTargets,
  boundary,
  positionState: {status, position},
  onPress,
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const styles = useStyles();
  const overlayStyles = useOverlayStyles();
  const isCompact = useIsCompact();
  const {
    icon,
    bearingDegrees = 0,
    label,
    headline,
  } = getGuidance(target, position, hasTargets);
  const isLarge = label !== undefined && !isCompact;

  return (
    <View style={overlayStyles.card}>
      <Touchable
        accessibilityHint={
          hasTargets ? formatMessage(messages.changeTarget) : undefined
        }
        onPress={onPress}
        style={overlayStyles.row}>
        <View
          testID="direction-arrow"
          style={[
            styles.circle,
            isLarge && styles.largeCircle,
            {transform: [{rotate: `${Math.round(bearingDegrees)}deg`}]},
          ]}>
          <Icon name={icon} size={isLarge ? 30 : 22} color="onAccent" />
        </View>
        <View style={overlayStyles.text}>
          {label && (
            <AppText
              variant="detail"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}>
              {label}
            </AppText>
          )}
          <AppText
            variant="title"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
            style={isLarge && styles.largeHeadline}>
            {headline}
          </AppText>
          {position && (
            <AppText
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}>
              {describePosition(position, boundary)}
            </AppText>
          )}
        </View>
        <Icon
          name={hasTargets ? 'up' : 'right'}
          size={16}
          color="textSecondary"
        />
      </Touchable>
      {status !== 'found' && (
        <View style={overlayStyles.footer}>
          <PositionNotice status={status} />
        </View>
      )}
    </View>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 28,
    backgroundColor: colors.accent,
  },
  largeCircle: {width: 56, height: 56},
  largeHeadline: {fontSize: 25, lineHeight: 30},
}));
