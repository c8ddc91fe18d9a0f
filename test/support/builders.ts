import uuid from 'react-native-uuid';
import {DEFAULT_NOW} from '../../dev/fakes/clock';
import {encodeFakeJpeg, type ImageDescription} from '../../dev/fakes/jpeg';
import type {Document} from '../../domain/documents/document';
import type {Ground} from '../../domain/grounds/ground';
import type {DayReport} from '../../domain/hunts/dayReport';
import type {Hunt} from '../../domain/hunts/hunt';
import type {JpegImage, Photo, PhotoDraft} from '../../domain/photos/photo';

/** A record whose photos may be images that are not stored yet. */
type WithPhotos<Saved, Item> = Omit<Saved, 'photos'> & {photos: Item[]};

function buildMetadata() {
  return {id: uuid.v4(), updatedAt: DEFAULT_NOW};
}

/** Each call returns a different picture unless `content` is given. */
export function buildJpegImage(
  overrides: Partial<ImageDescription> = {},
): JpegImage {
  return encodeFakeJpeg({
    width: 1600,
    height: 1000,
    content: uuid.v4(),
    ...overrides,
  });
}

/** A licence without photos that is valid at `DEFAULT_NOW`. */
export function buildDocument<Item extends PhotoDraft = Photo>(
  overrides: Partial<WithPhotos<Document, Item>> = {},
): WithPhotos<Document, Item> {
  return {
    recordKind: 'document',
    ...buildMetadata(),
    type: 'licence',
    title: '',
    holderName: 'Antonio Ejemplo Ruiz',
    number: 'CM-000123',
    authority: 'Junta de Castilla-La Mancha',
    issueDate: '2026-10-01',
    expiryDate: '2027-09-30',
    region: 'ES-CM',
    notes: '',
    photos: [],
    ocrChecked: true,
    ...overrides,
  };
}

/** A driven hunt eight days after `DEFAULT_NOW`. */
export function buildHunt(overrides: Partial<Hunt> = {}): Hunt {
  return {
    recordKind: 'hunt',
    ...buildMetadata(),
    title: 'Montería de Los Ejemplos',
    kind: 'driven',
    startsAt: Date.parse('2027-01-23T08:30:00+01:00'),
    organiser: '',
    organiserContact: '',
    meetingText: '',
    meetingLat: null,
    meetingLng: null,
    species: [],
    rules: '',
    groundId: null,
    standLabel: null,
    standLat: null,
    standLng: null,
    ...overrides,
  };
}

export function buildDayReport<Item extends PhotoDraft = Photo>(
  overrides: Partial<WithPhotos<DayReport, Item>> = {},
): WithPhotos<DayReport, Item> {
  return {
    recordKind: 'dayReport',
    ...buildMetadata(),
    huntId: uuid.v4(),
    notes: '',
    takes: [],
    weather: null,
    photos: [],
    ...overrides,
  };
}

/** A rectangle from 39.40 N, 4.32 W to 39.42 N, 4.30 W, without stands. */
export function buildGround(overrides: Partial<Ground> = {}): Ground {
  return {
    recordKind: 'ground',
    ...buildMetadata(),
    name: 'Coto El Ejemplo',
    region: 'ES-CM',
    boundary: {
      type: 'Polygon',
      coordinates: [
        [
          [-4.32, 39.4],
          [-4.3, 39.4],
          [-4.3, 39.42],
          [-4.32, 39.42],
          [-4.32, 39.4],
        ],
      ],
    },
    stands: [],
    ...overrides,
  };
}
