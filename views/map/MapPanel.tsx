import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';

const MAX_HEIGHT_RATIO = 0.5;

/** A screen footer that scrolls, so that large text leaves room for the map. */
export function MapPanel({children}: {children: ReactNode}): ReactElement {
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={{maxHeight}}
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({content: {gap: 8}});
