import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {type ColorName, lightTheme, MIN_TOUCH_SIZE} from '../../helpers/theme';
import type {MapMarker, MarkerKind} from '../../services/map';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {mapColors} from './mapColors';

interface Appearance {
  diameter: number;
  fill: string;
  border: string;
  content: ColorName;
  /** Shown when the marker has no text. */
  icon?: IconName;
  zIndex: number;
}

const {accent, white} = lightTheme.colors;

const STAND: Appearance = {
  diameter: 34,
  fill: mapColors.stand,
  border: white,
  content: 'white',
  icon: 'aim',
  zIndex: 1,
};

const HANDLE: Appearance = {
  diameter: 22,
  fill: white,
  border: mapColors.boundary,
  content: 'black',
  zIndex: 6,
};

const APPEARANCES: Record<MarkerKind, Appearance> = {
  stand: STAND,
  meetingPoint: {
    diameter: 38,
    fill: white,
    border: mapColors.stand,
    content: 'black',
    icon: 'flag-filled',
    zIndex: 2,
  },
  selectedStand: {...STAND, diameter: 42, border: accent, zIndex: 3},
  ownStand: {
    ...STAND,
    diameter: 42,
    fill: accent,
    content: 'onAccent',
    zIndex: 4,
  },
  position: {...HANDLE, fill: mapColors.position, border: white, zIndex: 5},
  handle: HANDLE,
  selectedHandle: {
    ...HANDLE,
    diameter: 30,
    fill: accent,
    border: white,
    zIndex: 7,
  },
};

export function getMarkerZIndex(kind: MarkerKind): number {
  return APPEARANCES[kind].zIndex;
}

/** A square of MIN_TOUCH_SIZE, whose centre is the marker's position. */
export const MarkerSymbol = memo(function MarkerSymbolView({
  kind,
  text,
}: Pick<MapMarker, 'kind' | 'text'>): ReactElement {
  const {diameter, fill, border, content, icon} = APPEARANCES[kind];
  return (
    <View collapsable={false} style={styles.touchArea}>
      <View
        style={[
          styles.circle,
          {
            width: diameter,
            height: diameter,
            backgroundColor: fill,
            borderColor: border,
          },
        ]}>
        {text ? (
          <AppText
            variant={diameter > STAND.diameter ? 'bodyBold' : 'captionBold'}
            color={content}
            allowFontScaling={false}>
            {text}
          </AppText>
        ) : (
          icon && <Icon name={icon} size={diameter / 2} color={content} />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  touchArea: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: MIN_TOUCH_SIZE / 2,
    boxShadow: '0 1px 2px rgba(8, 12, 9, 0.4)',
  },
});
