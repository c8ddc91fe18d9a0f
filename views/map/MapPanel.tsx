import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';

const MAX_HEIGHT_RATIO = 0.5;

interface Props {
  /** The main button, which stays in view below `children`. */
  action?: ReactNode;
  children: ReactNode;
}

/** A screen footer that scrolls, so that large text leaves room for the map. */
export function MapPanel({action, children}: Props): ReactElement {
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  return (
    <View style={[styles.stack, {maxHeight}]}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.stack}>
        {children}
      </ScrollView>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({stack: {gap: 8}});
