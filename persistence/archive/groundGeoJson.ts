import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import type {Feature, FeatureCollection} from 'geojson';
import type {Ground} from '../../domain/grounds/ground';

/** One feature for the boundary and one for each stand, as UTF-8 GeoJSON. */
export function encodeGroundGeoJson({
  name,
  region,
  boundary,
  stands,
}: Ground): Uint8Array {
  const boundaryFeatures: Feature[] = boundary
    ? [{type: 'Feature', properties: {name, region}, geometry: boundary}]
    : [];
  const standFeatures = stands.map(
    (stand): Feature => ({
      type: 'Feature',
      properties: {name: stand.name},
      geometry: {type: 'Point', coordinates: [stand.lng, stand.lat]},
    }),
  );
  const collection: FeatureCollection = {
    type: 'FeatureCollection',
    features: [...boundaryFeatures, ...standFeatures],
  };
  return utf8fromStringLoose(JSON.stringify(collection));
}
