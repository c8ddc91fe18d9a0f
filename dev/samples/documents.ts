import type {CalendarDate} from '../../domain/calendarDate';
import {getSampleId, type SampleRecord, shiftDate} from './sampleRecord';

export type SampleDocument = SampleRecord<'document'>;

export type SampleDocumentName =
  | 'licence'
  | 'expiredLicence'
  | 'insurance'
  | 'weaponGuide'
  | 'idCard';

export function getSampleDocuments(
  today: CalendarDate,
): Record<SampleDocumentName, SampleDocument> {
  const defaults = {
    recordKind: 'document',
    title: '',
    holderName: 'Antonio Ejemplo Ruiz',
    region: null,
    notes: '',
    photos: [],
    photoCount: 2,
    ocrChecked: true,
  } satisfies Partial<SampleDocument>;

  return {
    licence: {
      ...defaults,
      id: getSampleId(1),
      type: 'licence',
      number: 'CM-0458213',
      authority: 'Junta de Castilla-La Mancha',
      issueDate: shiftDate(today, -243),
      expiryDate: shiftDate(today, 122),
      region: 'ES-CM',
    },
    expiredLicence: {
      ...defaults,
      id: getSampleId(2),
      type: 'licence',
      number: 'EX-7731905',
      authority: 'Junta de Extremadura',
      issueDate: shiftDate(today, -374),
      expiryDate: shiftDate(today, -10),
      region: 'ES-EX',
    },
    insurance: {
      ...defaults,
      id: getSampleId(3),
      type: 'insurance',
      number: 'RC-5520184',
      authority: 'Mutua Ejemplo de Seguros',
      issueDate: shiftDate(today, -353),
      expiryDate: shiftDate(today, 12),
      photoCount: 1,
    },
    weaponGuide: {
      ...defaults,
      id: getSampleId(4),
      type: 'weaponGuide',
      title: 'Rifle .30-06',
      number: '2019004471',
      authority: 'Guardia Civil',
      issueDate: '2019-09-18',
      expiryDate: null,
      photoCount: 1,
    },
    idCard: {
      ...defaults,
      id: getSampleId(5),
      type: 'idCard',
      number: '11111111H',
      authority: 'Ministerio del Interior',
      issueDate: shiftDate(today, -2130),
      expiryDate: shiftDate(today, 1522),
    },
  };
}
