import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../helpers/styles';
import type {Tone} from '../helpers/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

export const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'info-circle-filled',
  success: 'check-circle-filled',
  warning: 'clock-circle-filled',
  error: 'exclamation-circle-filled',
};

interface Props {
  label: string;
  tone?: Tone;
  /** A status tone has its own icon by default; `primary` has none. */
  icon?: IconName | null;
}

export function Badge({
  label,
  tone = 'primary',
  icon = tone === 'primary' ? null : TONE_ICONS[tone],
}: Props): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={[styles.badge, {backgroundColor: colors[`${tone}Container`]}]}>
      {icon && <Icon name={icon} size={15} color={tone} />}
      <AppText
        variant="captionBold"
        color={tone}
        maxFontSizeMultiplier={1.4}
        style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: 14,
  },
  label: {flexShrink: 1},
});
