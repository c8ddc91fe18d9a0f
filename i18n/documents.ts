import type {Document, DocumentType} from '../domain/documents/document';
import {createMessages} from './createMessages';
import {intl} from './intl';
import {getRegionName} from './regions';
import {joinDetails} from './text';

const typeMessages = createMessages<DocumentType>('documentTypes', {
  licence: 'Licencia de caza',
  insurance: 'Seguro de caza',
  groundPermit: 'Permiso del coto',
  weaponLicence: 'Licencia de armas',
  weaponGuide: 'Guía de pertenencia',
  idCard: 'DNI o NIE',
  federation: 'Tarjeta federativa',
  hunterExam: 'Examen del cazador',
  other: 'Otro documento',
});

const typeNounMessages = createMessages<DocumentType>('documentTypeNouns', {
  licence: 'licencia de caza',
  insurance: 'seguro de caza',
  groundPermit: 'permiso del coto',
  weaponLicence: 'licencia de armas',
  weaponGuide: 'guía de pertenencia',
  idCard: 'DNI',
  federation: 'tarjeta federativa',
  hunterExam: 'certificado del examen',
  other: 'documento',
});

const messages = createMessages('documentPhotos', {
  photoName:
    '{position, select, 1 {Anverso} 2 {Reverso} other {Página {position}}}',
});

export function getDocumentTypeName(type: DocumentType): string {
  return intl.formatMessage(typeMessages[type]);
}

/** The type as it reads after "tu" in a sentence. */
export function getDocumentTypeNoun(type: DocumentType): string {
  return intl.formatMessage(typeNounMessages[type]);
}

/** What distinguishes a document from others of its type: title, or region. */
export function getDocumentQualifier({
  title,
  region,
}: Pick<Document, 'title' | 'region'>): string | null {
  return title || (region && getRegionName(region));
}

/** "Licencia de caza · Extremadura" */
export function getDocumentName(document: Document): string {
  return joinDetails([
    getDocumentTypeName(document.type),
    getDocumentQualifier(document),
  ]);
}

export function getDocumentPhotoName(photoIndex: number): string {
  return intl.formatMessage(messages.photoName, {position: photoIndex + 1});
}
