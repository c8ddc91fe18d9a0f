import type {LatLng} from '../../domain/geo/coordinates';
import type {Position} from '../../services/location';
import {getSampleId, type SampleRecord} from './sampleRecord';

type Offset = [eastMeters: number, northMeters: number];

/** In the Montes de Toledo. The ground is fictitious. */
const CENTER: LatLng = {lat: 39.52, lng: -4.18};
const METERS_PER_DEGREE = {lat: 111_030, lng: 85_990};

const BOUNDARY_OFFSETS: Offset[] = [
  [130, 2340],
  [-1540, 1790],
  [-1790, -840],
  [-860, -2380],
  [1020, -2050],
  [1770, -300],
  [1610, 1540],
  [130, 2340],
];

/** Stands 1 to 22, in four lines. */
const STAND_OFFSETS: Offset[] = [
  [-1050, 1600],
  [-560, 1780],
  [-60, 1900],
  [430, 1800],
  [880, 1560],
  [1290, 1240],
  [-1300, 480],
  [-1380, -40],
  [-1400, -560],
  [-1200, -1060],
  [-950, -1520],
  [-820, 1000],
  [-230, 830],
  [360, 450],
  [880, -20],
  [1060, -620],
  [900, -1180],
  [640, -1700],
  [110, -1850],
  [-440, -1950],
  [-560, -420],
  [60, -900],
];

function toLatLng([eastMeters, northMeters]: Offset): LatLng {
  return {
    lat: Number((CENTER.lat + northMeters / METERS_PER_DEGREE.lat).toFixed(6)),
    lng: Number((CENTER.lng + eastMeters / METERS_PER_DEGREE.lng).toFixed(6)),
  };
}

export const SAMPLE_GROUND: SampleRecord<'ground'> = {
  recordKind: 'ground',
  id: getSampleId(100),
  name: 'Coto El Robledo',
  region: 'ES-CM',
  boundary: {
    type: 'Polygon',
    coordinates: [
      BOUNDARY_OFFSETS.map(toLatLng).map(({lat, lng}) => [lng, lat]),
    ],
  },
  stands: STAND_OFFSETS.map((offset, index) => ({
    name: String(index + 1),
    ...toLatLng(offset),
  })),
};

export const SAMPLE_MEETING_POINT = toLatLng([2300, 2900]);

export const SAMPLE_POSITIONS = {
  /** 420 m south-west of stand 14. */
  inside: {...toLatLng([63, 153]), accuracyMeters: 6},
  outside: {...SAMPLE_MEETING_POINT, accuracyMeters: 12},
} satisfies Record<string, Position>;
