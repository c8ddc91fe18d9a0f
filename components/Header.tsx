import type {ReactElement, ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useNavigation} from '../helpers/navigation';
import {type ColorName, MIN_TOUCH_SIZE, SCREEN_MARGIN} from '../helpers/theme';
import {commonMessages} from '../i18n/commonMessages';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Touchable} from './Touchable';

const MAX_FONT_SCALE = 1.4;

/** Keeps a one-word tab title and its action on a 320-point screen. */
const MAX_TAB_FONT_SCALE = 1.15;

interface Props {
  title: string;
  /** `tab` has a large title; `back` is for pushed screens; `close` for modals. */
  variant: 'tab' | 'back' | 'close';
  /** Defaults to closing the screen. */
  onLeave?(): void;
  /** An IconButton or a HeaderAction. */
  action?: ReactNode;
  /** For the title and the button on a dark background. */
  color?: ColorName;
}

export function Header({
  title,
  variant,
  onLeave,
  action,
  color,
}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const {fontScale} = useWindowDimensions();

  if (variant === 'tab') {
    return (
      <View style={styles.tabHeader}>
        <AppText
          role="heading"
          variant="display"
          color={color}
          maxFontSizeMultiplier={MAX_TAB_FONT_SCALE}
          style={styles.tabTitle}>
          {title}
        </AppText>
        {action}
      </View>
    );
  }
  const sideStyle = [
    styles.side,
    Boolean(action) && fontScale <= 1 && styles.wideSide,
  ];
  return (
    <View style={styles.bar}>
      <View style={sideStyle}>
        <IconButton
          icon={variant === 'back' ? 'left' : 'close'}
          label={formatMessage(commonMessages[variant])}
          color={color}
          onPress={onLeave ?? navigation.close}
        />
      </View>
      <AppText
        role="heading"
        variant="bodyStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.barTitle}>
        {title}
      </AppText>
      <View style={[sideStyle, styles.trailingSide]}>{action}</View>
    </View>
  );
}

interface HeaderActionProps {
  label: string;
  onPress(): void;
  color?: ColorName;
}

export function HeaderAction({
  label,
  onPress,
  color = 'primary',
}: HeaderActionProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.action}>
      <AppText
        variant="bodyStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** The round "+" of a tab's header. */
export function HeaderAddButton(
  props: Pick<HeaderActionProps, 'label' | 'onPress'>,
): ReactElement {
  return (
    <IconButton icon="plus" color="onPrimary" background="primary" {...props} />
  );
}

const styles = StyleSheet.create({
  tabHeader: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 12,
    paddingBottom: 8,
  },
  tabTitle: {flex: 1},
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
  },
  side: {flexGrow: 1, flexShrink: 0, minWidth: MIN_TOUCH_SIZE},
  // Keeps the title centred beside an action. Large text needs the room instead.
  wideSide: {flexBasis: 92},
  trailingSide: {alignItems: 'flex-end'},
  barTitle: {flexShrink: 1},
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 12,
  },
});
