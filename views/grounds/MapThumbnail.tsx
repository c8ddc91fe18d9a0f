import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {GroundMapView} from '../../components/map/GroundMapView';
import type {BoundingBox} from '../../domain/geo/coordinates';

interface Props
  extends Pick<
    ComponentProps<typeof GroundMapView>,
    'ground' | 'selectedStandIndex'
  > {
  bounds: BoundingBox | null;
}

/** A still map, as the first row of a card. The rows below it carry the meaning. */
export function MapThumbnail({bounds, ...mapProps}: Props): ReactElement {
  return (
    <View aria-hidden style={styles.thumbnail}>
      <GroundMapView
        // The map reads initialBounds only when it mounts.
        key={bounds?.join()}
        initialBounds={bounds}
        isInteractive={false}
        {...mapProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({thumbnail: {height: 200}});
