import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('home', {
  inspection: 'Inspección',
  inspectionDetail:
    '{count, plural, =0 {Aún no tienes documentos} one {Enseña tu documento} other {Enseña tus # documentos}}',
  valid: 'En vigor',
  expiring: 'Por caducar',
  expired: '{count, plural, one {Caducado} other {Caducados}}',
  expiresOn: 'Caduca el {date}',
  expiredOn: 'Caducó el {date}',
  daysLeft: '{count, plural, =0 {Último día} one {# día} other {# días}}',
  firstDocumentTitle: 'Añade tu primer documento',
  firstDocumentDetail: 'Hazle una foto y Morral te avisa antes de que caduque.',
  documentsOfLimit: '{count}/{limit} documentos',
  documentCount: '{count, plural, one {# documento} other {# documentos}}',
  remindersOffTitle: 'Los avisos están desactivados',
  remindersOffMessage:
    'Actívalos en los ajustes del móvil para que Morral te avise antes de que caduque un documento.',
  remindersFailedTitle: 'No se han podido programar los avisos',
  remindersFailedMessage:
    'Morral lo intentará otra vez cuando vuelvas a abrirlo.',
  unreadableTitle:
    '{count, plural, one {Un dato guardado no se puede abrir} other {# datos guardados no se pueden abrir}}',
  unreadableMessage:
    'No se ha borrado nada. Actualiza Morral; si tienes cuenta, se recuperará de tu copia cifrada.',
});
