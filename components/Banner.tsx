import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../helpers/styles';
import {CARD_RADIUS, MIN_TOUCH_SIZE, type Tone} from '../helpers/theme';
import {AppText} from './AppText';
import {TONE_ICONS} from './Badge';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface Props {
  tone: Tone;
  title?: string;
  message: string;
  icon?: IconName;
  /** Opens the fix. */
  onPress?(): void;
}

export function Banner({
  tone,
  title,
  message,
  icon = TONE_ICONS[tone],
  onPress,
}: Props): ReactElement {
  const {colors} = useTheme();
  const style = [styles.banner, {backgroundColor: colors[`${tone}Container`]}];
  const content = (
    <>
      <Icon name={icon} color={tone} />
      <View style={styles.text}>
        {title && (
          <AppText variant="bodyStrong" color={tone}>
            {title}
          </AppText>
        )}
        <AppText variant="detail" color={tone}>
          {message}
        </AppText>
      </View>
      {onPress && <Icon name="right" size={16} color={tone} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View
      accessible
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: CARD_RADIUS,
  },
  text: {flex: 1},
});
