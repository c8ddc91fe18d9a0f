import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {GroundMapView} from '../../components/map/GroundMapView';
import type {BoundingBox, LatLng} from '../../domain/geo/coordinates';
import {getHuntPoints, getOverviewBounds} from '../../domain/geo/mapPoints';
import type {Hunt} from '../../domain/hunts/hunt';
import {selectGround} from '../../store/grounds';
import {useAppSelector} from '../../store/hooks';

// About 400 m, which brings the neighbouring stands into view.
const SURROUNDING_DEGREES = 0.0036;

function getSurroundingBounds({lat, lng}: LatLng): BoundingBox {
  return [lng, lat - SURROUNDING_DEGREES, lng, lat + SURROUNDING_DEGREES];
}

/** Decorative: the rows beside it name the stand and open the map. */
export function HuntMapPreview({hunt}: {hunt: Hunt}): ReactElement | null {
  const ground =
    useAppSelector(state => selectGround(state, hunt.groundId)) ?? null;
  const points = getHuntPoints(hunt, ground);
  const bounds = points.ownStand
    ? getSurroundingBounds(points.ownStand)
    : getOverviewBounds(ground, points);

  return (
    bounds && (
      <View aria-hidden style={styles.frame}>
        <GroundMapView
          key={bounds.join()}
          ground={ground}
          initialBounds={bounds}
          isInteractive={false}
          {...points}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  frame: {height: 132, pointerEvents: 'none'},
});
