import type {DocumentType} from '../../domain/documents/document';
import type {StatusGroup} from '../../domain/documents/summary';
import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('documents', {
  listTitle: 'Documentos',
  add: 'Añadir documento',
  scan: 'Escanear documento',
  scanDetail: 'Morral lee el número y las fechas',
  fileDetail: 'Un PDF o una imagen que hayas descargado',
  importPdfOrPhoto: 'Elegir un PDF o una foto',
  emptyTitle: 'Empieza por tu licencia',
  emptyMessage:
    'Hazle una foto y Morral rellena el número y las fechas por ti.',
  freePlanUsage: '{count} de {limit} documentos del plan gratuito',
  freePlanExceeded:
    'Tienes {count} documentos y el plan gratuito admite {limit}. Los conservas todos, pero no puedes añadir más.',
  showAll: 'Ver todos los documentos',

  valid: 'En vigor',
  expiring: 'Por caducar',
  expired: 'Caducado',
  noExpiry: 'No caduca',
  notStarted: 'Próximo',
  daysLeft:
    '{count, plural, =0 {Caduca hoy} one {Caduca mañana} other {Quedan # días}}',
  yearsLeft: 'Quedan {count} años',
  daysExpired: '{count, plural, one {Caducó ayer} other {Caducó hace # días}}',
  yearsExpired: 'Caducó hace {count} años',
  startsOn: 'Empieza el {date}',
  shortNumber: 'Nº {number}',

  type: 'Tipo',
  title: 'Nombre corto (opcional)',
  titleHint: 'Para distinguirlo de otros iguales, como «Escopeta del 12».',
  holderName: 'Titular',
  number: 'Número',
  authority: 'Expedido por',
  issueDate: 'Expedición',
  expiryDate: 'Caducidad',
  region: 'Comunidad',
  noRegion: 'Ninguna',
  notes: 'Notas',

  detailTitle: 'Documento',
  missingTitle: 'Este documento ya no está',
  missingMessage: 'Se ha borrado en este móvil o en otro de los tuyos.',
  openPhoto: 'Ampliar: {photoName}',
  noPhotosTitle: 'Sin fotos',
  noPhotosMessage: 'Añade una para enseñarla en una inspección.',
  photoPending: 'Llegará cuando haya cobertura. Toca para sustituirla ya.',
  photoLost: 'No se puede recuperar. Toca para sustituirla por otra.',
  photoFailed: 'Ahora no se puede abrir. Toca para sustituirla por otra.',
  photoPendingTitle: '{photoName}: foto en camino',
  photoLostTitle: '{photoName}: foto perdida',
  photoFailedTitle: '{photoName}: foto ilegible',
  deleteDocument: 'Borrar documento',
  deleteTitle: '¿Borrar «{name}»?',
  deleteMessage:
    'Se borran también sus fotos y sus avisos. No se puede deshacer.',
  deleteFailed: 'No se ha borrado',

  newTitle: 'Nuevo documento',
  editTitle: 'Editar documento',
  recognizing: 'Leyendo el documento',
  recognizingDetail: 'Se lee en tu móvil, sin enviarlo.',
  skipRecognition: 'Omitir y escribir a mano',
  recognitionFound:
    'Hemos leído estos datos de la foto. Compruébalos antes de guardar.',
  recognitionEmpty:
    'No hemos encontrado datos en la foto. Si no está derecha, tócala y gírala. También puedes escribirlos tú.',
  recognitionFailed:
    'No hemos podido leer la foto. Escribe tú los datos y se guardará con ellos.',
  permanenceRecognized: 'Revisar: lo hemos leído en la foto',
  addPhoto:
    '{count, plural, =0 {Añadir foto} one {Añadir reverso} other {Añadir página}}',
  photoOptions: '{photoName}: ver o cambiar',
  viewPhoto: 'Ver en grande',
  replacePhoto: 'Sustituir foto',
  removePhoto: 'Quitar foto',
  typeRequired: 'Elige qué documento es.',
  expiryRequired: 'Elige la fecha o marca «No caduca».',
  expiryBeforeIssue: 'No puede ser anterior a la expedición.',
  invalidCheckLetter:
    'La letra no corresponde a ese número de DNI o NIE. Compruébalo.',

  renew: 'Renovar',
  renewTitle: 'Renovar documento',
  scanRenewal: 'Escanear el nuevo',
  renewalSaved: 'Ya tienes guardado el nuevo',
  renewalSavedDetail: 'Caduca el {date}. Toca para verlo.',
  startRequired: 'Elige el día que empieza el nuevo.',
  expiryNotExtended: 'No es posterior a la del documento anterior.',
  replaceTitle: '¿Sustituir el documento anterior?',
  replaceMessage:
    'Las fotos, las fechas y los avisos de «{name}» se cambian por los nuevos.',
  replaceValidMessage:
    '«{name}» sigue en vigor, y sus fotos y fechas se cambian por las nuevas. Si el nuevo aún no ha empezado, cancela y pon en Expedición el día que empieza.',
  replace: 'Sustituir',
  notStartedTitle: 'El nuevo aún no está en vigor',
  keepBothMessage:
    'Empieza el {date}. Guardamos los dos, para que puedas enseñar el actual hasta entonces.',
  keepBoth: 'Guardar los dos',
  renewalLimitMessage:
    'Empieza el {date}, y hasta entonces necesitas el actual. Tu plan gratuito no tiene sitio para los dos: amplíalo, o renueva ese día.',
  showPlans: 'Ver planes',
  renewLater: 'Renovar más tarde',
});

export const sectionMessages = createMessages<DocumentType>(
  'documentSections',
  {
    licence: 'Licencias de caza',
    insurance: 'Seguros',
    groundPermit: 'Permisos de coto',
    weaponLicence: 'Licencias de armas',
    weaponGuide: 'Guías de pertenencia',
    idCard: 'DNI o NIE',
    federation: 'Tarjetas federativas',
    hunterExam: 'Examen del cazador',
    other: 'Otros documentos',
  },
);

export const statusTitleMessages = createMessages<StatusGroup>(
  'documentStatusTitles',
  {valid: 'En vigor', expiring: 'Por caducar', expired: 'Caducados'},
);

export const emptyStatusTitleMessages = createMessages<StatusGroup>(
  'documentStatusEmptyTitles',
  {
    valid: 'Ninguno en vigor',
    expiring: 'Ninguno por caducar',
    expired: 'Ninguno caducado',
  },
);

export const emptyStatusMessages = createMessages<StatusGroup>(
  'documentStatusEmptyMessages',
  {
    valid: 'Aquí aparecen los que no caducan en los próximos 30 días.',
    expiring: 'Ningún documento caduca en los próximos 30 días.',
    expired: 'No tienes ningún documento pendiente de renovar.',
  },
);
