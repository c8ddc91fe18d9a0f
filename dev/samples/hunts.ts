import {parseISO} from 'date-fns/parseISO';
import type {CalendarDate} from '../../domain/calendarDate';
import type {Take} from '../../domain/hunts/dayReport';
import {SAMPLE_GROUND, SAMPLE_MEETING_POINT} from './ground';
import {getSampleId, type SampleRecord, shiftDate} from './sampleRecord';

type SampleHunt = SampleRecord<'hunt'>;
type SampleDayReport = SampleRecord<'dayReport'>;

interface HuntSummary extends Partial<SampleHunt> {
  title: string;
  dayOffset: number;
  time: string;
  report?: Partial<SampleDayReport>;
}

function createTake(
  species: string,
  count: number,
  tagNumber: string | null = null,
): Take {
  return {species, count, tagNumber};
}

const OWN_STAND = SAMPLE_GROUND.stands[13];

const HUNTS: HuntSummary[] = [
  {
    title: 'Montería El Robledo',
    dayOffset: 6,
    time: '08:30',
    species: ['Jabalí', 'Ciervo', 'Gamo'],
    meetingText: 'Venta del Puerto',
    meetingLat: SAMPLE_MEETING_POINT.lat,
    meetingLng: SAMPLE_MEETING_POINT.lng,
    rules:
      'Chaleco naranja obligatorio. No se abandona el puesto hasta que pase el postor.',
    groundId: SAMPLE_GROUND.id,
    standLabel: OWN_STAND.name,
    standLat: OWN_STAND.lat,
    standLng: OWN_STAND.lng,
  },
  {
    title: 'Batida en Valdelacasa',
    kind: 'beat',
    dayOffset: 14,
    time: '09:00',
    meetingText: 'Plaza del pueblo',
  },
  {title: 'Batida Los Quejigos', kind: 'beat', dayOffset: -1, time: '09:00'},
  {
    title: 'Montería La Umbría',
    dayOffset: -22,
    time: '08:30',
    standLabel: '7',
    species: ['Jabalí', 'Ciervo'],
    report: {
      notes:
        'Niebla hasta las once. El cochino entró por el regato, delante de los perros, a unos cuarenta metros.',
      weather: 'Niebla',
      takes: [createTake('Jabalí', 1)],
      photoCount: 6,
    },
  },
  {
    title: 'Perdices en Las Lomas',
    kind: 'other',
    dayOffset: -35,
    time: '09:00',
    species: ['Perdiz roja'],
    report: {
      notes: 'Dos bandos en los rastrojos de arriba.',
      takes: [createTake('Perdiz roja', 5)],
    },
  },
  {
    title: 'Montería El Chaparral',
    dayOffset: -50,
    time: '08:30',
    species: ['Jabalí', 'Ciervo'],
    report: {
      notes: 'Buen puesto, en el cortadero. Un venado de doce puntas.',
      takes: [createTake('Ciervo', 1, 'CM-004512'), createTake('Jabalí', 1)],
      photoCount: 1,
    },
  },
  {
    title: 'Batida del Arroyo Frío',
    kind: 'beat',
    dayOffset: -57,
    time: '09:00',
    report: {takes: [createTake('Jabalí', 1)]},
  },
  {
    title: 'En mano por La Vega',
    kind: 'other',
    dayOffset: -70,
    time: '08:45',
    species: ['Perdiz roja'],
    report: {takes: [createTake('Perdiz roja', 4)]},
  },
  {
    title: 'Montería de apertura',
    dayOffset: -85,
    time: '08:30',
    report: {notes: 'Mucho calor y ningún lance.'},
  },
];

/** Two upcoming hunts and seven past ones, nearest first. */
export function getSampleHunts(today: CalendarDate): SampleHunt[] {
  return HUNTS.map(({dayOffset, time, report: _report, ...fields}, index) => ({
    recordKind: 'hunt',
    id: getSampleId(200 + index),
    kind: 'driven',
    startsAt: parseISO(`${shiftDate(today, dayOffset)}T${time}`).getTime(),
    organiser: 'Sociedad San Huberto',
    organiserContact: '600 000 000',
    meetingText: '',
    meetingLat: null,
    meetingLng: null,
    species: ['Jabalí'],
    rules: '',
    groundId: null,
    standLabel: null,
    standLat: null,
    standLng: null,
    ...fields,
  }));
}

export function getSampleDayReports(): SampleDayReport[] {
  return HUNTS.flatMap(({report}, index) =>
    report
      ? {
          recordKind: 'dayReport',
          id: getSampleId(300 + index),
          huntId: getSampleId(200 + index),
          notes: '',
          takes: [],
          weather: null,
          photos: [],
          ...report,
        }
      : [],
  );
}
