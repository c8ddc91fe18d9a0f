import type {CalendarDate} from '../../domain/calendarDate';
import {getSampleDocuments} from './documents';
import {SAMPLE_GROUND} from './ground';
import {getSampleDayReports, getSampleHunts} from './hunts';
import type {SampleRecord} from './sampleRecord';

export function getSampleRecords(today: CalendarDate): SampleRecord[] {
  return [
    ...Object.values(getSampleDocuments(today)),
    ...getSampleHunts(today),
    ...getSampleDayReports(),
    SAMPLE_GROUND,
  ];
}
