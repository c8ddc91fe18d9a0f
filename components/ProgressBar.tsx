import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createUseStyles} from '../helpers/styles';

interface Props {
  /** Read by screen readers. */
  label: string;
  completedCount: number;
  totalCount: number;
}

export function ProgressBar({
  label,
  completedCount,
  totalCount,
}: Props): ReactElement {
  const styles = useStyles();
  const percent =
    totalCount > 0
      ? Math.min(100, Math.round((100 * completedCount) / totalCount))
      : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.fill, {width: `${percent}%`}]} />
    </View>
  );
}

const useStyles = createUseStyles(({colors}) => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: 4,
    backgroundColor: colors.border,
  },
  fill: {height: 8, borderRadius: 4, backgroundColor: colors.primary},
}));
