import type {DocumentType} from '../../documents/document';
import {TYPE_TITLES} from './documentTypes';

/** Nouns that say whose date a label gives, as in "Vencimiento del seguro". */
export const DATE_SUBJECTS = {
  ...TYPE_TITLES,
  anyLicence: ['licencia, llicència, licenza, lizentzia'],
  permit: [
    'permiso, autorización, permís, autorització, baimena',
    'autoriza, autorizo, autorizado, autorizada, autoritza, cazar, caçar',
    'práctica de la caza, ejercicio de la caza',
  ],
  policy: ['seguro, póliza, pòlissa, assegurança, asegurua'],
  cover: ['asegurado, asegurada, cubierto, cubierta, garantías, assegurat'],
  contract: ['contrato, contracte, arrendamiento'],
  certificate: ['certificado, certificat'],
  identity: ['dni, nie, nif'],
  passport: ['pasaporte'],
  season: [
    'temporada general, temporada de caza, temporada de caça, tempada xeral',
    'tempada de caza',
  ],
  unrelated: [
    'oferta, promoción, visado, visados, certificado digital',
    'certificado electrónico, certificado de firma, firma electrónica',
    'pago con tarjeta, tarjeta de crédito, tarjeta de débito, tarjeta bancaria',
  ],
};

export type DateSubject = keyof typeof DATE_SUBJECTS;

/** The subjects by which each type refers to itself, besides its own titles. */
export const OWN_SUBJECTS: Record<DocumentType, DateSubject[]> = {
  licence: ['anyLicence', 'permit'],
  insurance: ['policy', 'cover', 'contract', 'certificate', 'season'],
  // A federation card and the insurance that it includes share their term.
  federation: [
    'anyLicence',
    'insurance',
    'policy',
    'cover',
    'certificate',
    'season',
  ],
  groundPermit: ['permit', 'season'],
  weaponGuide: [],
  weaponLicence: ['anyLicence', 'permit'],
  hunterExam: ['certificate'],
  idCard: ['identity', 'permit', 'certificate'],
  other: ['anyLicence', 'permit', 'contract', 'certificate'],
};
