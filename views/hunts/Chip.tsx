import type {ReactElement, ReactNode} from 'react';
import {type PressableProps, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {createUseStyles} from '../../helpers/styles';
import {MIN_TOUCH_SIZE} from '../../helpers/theme';

interface Props
  extends Pick<PressableProps, 'role' | 'aria-checked' | 'aria-label'> {
  label: string;
  icon: IconName;
  isFilled?: boolean;
  onPress(): void;
}

export function Chip({
  label,
  icon,
  isFilled = false,
  ...touchableProps
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.chip, isFilled && styles.filled]}
      {...touchableProps}>
      <Icon name={icon} size={16} color={isFilled ? 'onPrimary' : 'primary'} />
      <AppText
        variant="bodyStrong"
        color={isFilled ? 'onPrimary' : 'primary'}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ChipGroup({children}: {children: ReactNode}): ReactElement {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createUseStyles(({colors}) => ({
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  chip: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.primaryContainer,
  },
  filled: {backgroundColor: colors.primary},
  label: {flexShrink: 1},
}));
