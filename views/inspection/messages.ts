import type {DocumentType} from '../../domain/documents/document';
import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('inspection', {
  title: 'Inspección',
  close: 'Cerrar la inspección',
  position: '{position} de {count}',
  validUntil: 'En vigor hasta el {date}',
  validFrom: 'Entra en vigor el {date}',
  expiredOn: 'CADUCADO el {date}',
  noExpiry: 'No caduca',
  expired: 'caducado',
  number: 'Número',
  holderName: 'Titular',
  authority: 'Expedido por',
  region: 'Comunidad',
  issueDate: 'Expedición',
  expiryDate: 'Caducidad',
  photoLabel: '{photo} de {document}',
  emptyTitle: 'No hay nada que enseñar',
  emptyMessage:
    'Añade tus documentos y aparecerán aquí, también sin cobertura.',
  goToDocuments: 'Ir a Documentos',
});

export const shortTypeMessages = createMessages<DocumentType>(
  'inspectionTypes',
  {
    licence: 'Licencia',
    insurance: 'Seguro',
    groundPermit: 'Coto',
    weaponLicence: 'Armas',
    weaponGuide: 'Guía',
    idCard: 'DNI',
    federation: 'Federativa',
    hunterExam: 'Examen',
    other: 'Otro',
  },
);
