import type {ReactElement, ReactNode} from 'react';
import {type PressableProps, StyleSheet, View} from 'react-native';
import {useIsCompact} from '../helpers/useIsCompact';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {IconTile} from './IconTile';
import {Touchable} from './Touchable';
import {useHasLargeText} from '../helpers/useHasLargeText';

interface Props
  extends Pick<PressableProps, 'role' | 'aria-checked' | 'aria-label'> {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  /** In place of `icon`: a thumbnail or a date tile. */
  leading?: ReactNode;
  /** Beside the text, or under it when space is short. */
  badge?: ReactNode;
  /** A short current value, before the chevron. */
  value?: string;
  /** Replaces the chevron that a pressable row without a badge has. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?(): void;
  /** Shown under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  badge,
  value,
  trailing,
  isDestructive = false,
  onPress,
  children,
  ...accessibilityProps
}: Props): ReactElement {
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  const hasChevron =
    onPress && trailing === undefined && !badge && !isDestructive;
  const content = (
    <>
      {icon && !hasLargeText ? (
        <IconTile icon={icon} tone={isDestructive ? 'error' : 'primary'} />
      ) : (
        leading
      )}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={isDestructive ? 'error' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="detail" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {isCompact && badge ? (
          <View style={styles.badgeBelow}>{badge}</View>
        ) : null}
        {children}
      </View>
      {!isCompact && badge}
      {value ? (
        <AppText variant="detail" color="textSecondary" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {hasChevron ? (
        <Icon name="right" size={16} color="textSecondary" />
      ) : (
        trailing
      )}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row} {...accessibilityProps}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  text: {flex: 1},
  badgeBelow: {flexDirection: 'row', marginTop: 4},
  value: {maxWidth: '40%', textAlign: 'right'},
});
