import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsCompact} from '../../helpers/useIsCompact';

/** Fields side by side, or stacked when space is short. */
export function FieldRow({children}: {children: ReactNode}): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View style={isCompact ? styles.stack : styles.row}>
      {Children.map(
        children,
        child =>
          child && <View style={!isCompact && styles.column}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {gap: 12},
  row: {flexDirection: 'row', gap: 12},
  column: {flex: 1},
});
