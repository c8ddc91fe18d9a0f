import {createMessages} from '../../i18n/createMessages';
import type {FailureCause} from '../../sync/syncState';

export const messages = createMessages('account', {
  title: 'Tu cuenta',
  backup: 'Copia cifrada',
  appleAccount: 'Cuenta de Apple',
  noAccountDetail: 'Sin cuenta, tus datos solo están en este móvil',
  signIn: 'Iniciar sesión con Apple',
  signInTitle: 'Que no dependa de este móvil',
  signInMessage:
    'Con una cuenta, Morral guarda una copia cifrada que solo tú puedes abrir. Sin ella, si pierdes el móvil, pierdes tus datos.',
  signInAgainTitle: 'Vuelve a iniciar sesión',
  signInCancelled:
    'No has terminado de iniciar sesión. Puedes intentarlo cuando quieras.',
  switchTitle: 'Estos datos son de otra cuenta',
  switchMessage:
    'Lo que hay en este móvil se guardaba en otra cuenta de Apple, o en una copia que se ha borrado. Si sigues, se añadirá a la cuenta con la que acabas de entrar.',
  switchConfirm: 'Añadirlos a esta cuenta',
  switchDecline: 'No, cerrar sesión',
  checkingKey: 'Comprobando tu cuenta…',
  checkingKeyFailed: 'No hemos podido comprobar tu cuenta',
  readyTitle: 'Tu copia está activada',
  readyMessage: 'Morral guardará cada cambio en cuanto tengas cobertura.',
  restoringTitle: 'Recuperando tus datos',
  restoringMessage:
    'Ya puedes usar lo que va llegando. Deja Morral abierto hasta el final para tenerlo todo sin cobertura.',
  continue: 'Continuar',
  syncNow: 'Sincronizar ahora',
  lostPhotos:
    '{count, plural, one {Una foto no está ni en este móvil ni en tu copia. Puedes sustituirla.} other {# fotos no están ni en este móvil ni en tu copia. Puedes sustituirlas.}}',
  unreadableRecords:
    '{count, plural, one {Un dato de tu copia no se puede abrir.} other {# datos de tu copia no se pueden abrir.}} Actualiza Morral. Lo que hay en este móvil no ha cambiado.',
  changePassphrase: 'Cambiar la frase de recuperación',
  signOut: 'Cerrar sesión',
  signOutTitle: '¿Cerrar sesión?',
  signOutMessage:
    'Tus datos se quedan en este móvil, pero los cambios dejarán de guardarse en tu copia.',
  deleteAccount: 'Borrar la cuenta',
  commandFailed: 'No se ha podido hacer',
});

export const passphraseMessages = createMessages('passphrase', {
  title: 'Frase de recuperación',
  createHeading: 'Elige una frase que recuerdes',
  createExplanation:
    'Cifra tu copia, y te la pediremos cuando cambies de móvil.',
  changeHeading: 'Elige una frase nueva',
  changeExplanation:
    'La anterior dejará de valer. Tus otros móviles seguirán funcionando.',
  warningTitle: 'Nadie puede recuperarla',
  warning: 'Ni siquiera nosotros. Apúntala y guárdala en casa.',
  passphrase: 'Tu frase',
  confirmation: 'Repite la frase',
  minLength: 'Al menos {minLength} caracteres. Vale usar espacios.',
  tooShort: 'Escribe al menos {minLength} caracteres.',
  mismatch: 'Las dos frases no coinciden.',
  required: 'Escribe tu frase.',
  show: 'Ver lo que escribo',
  save: 'Guardar la frase',
  changed: 'Frase cambiada',
  changedMessage: 'Usa la nueva la próxima vez que cambies de móvil.',
  enterHeading: 'Escribe tu frase de recuperación',
  enterExplanation:
    'Tu cuenta ya tiene una copia cifrada. Se abre con la frase que elegiste al crearla.',
  open: 'Abrir mi copia',
  wrongPassphrase: 'Esa no es la frase. Revisa las mayúsculas y los acentos.',
  forgotten: 'He olvidado la frase',
  forgottenTitle: '¿Has olvidado la frase?',
  forgottenMessage:
    'Si aún tienes otro móvil con Morral, pon en él una frase nueva desde Ajustes.\n\nSi no, nadie puede abrir tu copia. Puedes borrarla para siempre y crear otra con lo que hay en este móvil.',
  reset: 'Borrar la copia',
});

export const statusMessages = createMessages('syncStatus', {
  off: 'Sin copia',
  upToDate: 'Al día',
  upToDateChip: 'Copia al día',
  upToDateDetail: 'Todos tus datos y fotos están en tu copia.',
  syncing: 'Sincronizando',
  syncingDetail: 'Puedes seguir usando Morral.',
  offline: 'Sin cobertura',
  offlineDetail: 'Se pondrá al día cuando vuelva la cobertura.',
  pending: '{count, plural, one {# pendiente} other {# pendientes}}',
  pendingDetail:
    '{count, plural, one {Falta # cambio por guardar en tu copia.} other {Faltan # cambios por guardar en tu copia.}}',
  failed: 'Sin terminar',
  storageFull: 'Sin espacio',
  sessionExpired: 'Inicia sesión',
  setupIncomplete: 'Falta un paso',
  setupIncompleteDetail: 'Toca aquí para terminar de activar tu copia.',
  neverSynced: 'Aún sin completar',
  lastSync: 'Última copia completa',
  lastSyncedAt:
    '{daysAgo, plural, =0 {Hoy} =1 {Ayer} other {El {date}}} a {hour, plural, =1 {la} other {las}} {time}',
  restoredRecords:
    '{count, plural, =0 {Buscando tus datos…} one {# dato recuperado} other {# datos recuperados}}',
  restoredPhotos: 'Fotos: {downloadedCount, number} de {photoCount, number}',
});

export const failureMessages = createMessages<FailureCause>('syncFailures', {
  offline: 'No hay cobertura. Vuelve a intentarlo cuando la tengas.',
  unreachable: 'No hemos podido conectar. Vuelve a intentarlo en un rato.',
  sessionExpired:
    'Tu sesión ha caducado. Inicia sesión otra vez: en este móvil no se ha perdido nada.',
  serverStorageFull:
    'Tu copia está llena. Borra fotos que no necesites; el espacio se libera en un día.',
  phoneStorageFull:
    'No queda espacio en el móvil. Libera un poco y vuelve a intentarlo.',
  rejected:
    'Algo no se ha podido guardar en tu copia. Sigue en este móvil y lo volveremos a intentar.',
  failed: 'Algo ha fallado. Vuelve a intentarlo en un rato.',
});

export const deletionMessages = createMessages('deleteData', {
  title: 'Borrar datos',
  heading: 'Esto no se puede deshacer',
  explanation:
    'Se borrarán tus documentos, cacerías, partes, cotos, fotos, mapas y avisos.',
  exportFirst: 'Exportar antes una copia',
  deleteAll: 'Borrar todos los datos',
  phoneOnly: 'Borrar solo de este móvil',
  phoneOnlyDetail: 'Cierra la sesión. Tu copia cifrada se conserva.',
  everywhere: 'Borrar de todas partes',
  everywhereDetail: 'Borra también tu cuenta y su copia cifrada.',
  phoneTitle: '¿Borrar todo de este móvil?',
  noAccountMessage:
    'No tienes cuenta: sin una copia exportada, perderás tus documentos, cacerías, cotos y fotos para siempre.',
  syncedMessage:
    'Tus documentos, cacerías, cotos y fotos seguirán en tu copia. Para recuperarlos necesitarás tu frase de recuperación.',
  unsyncedMessage:
    '{count, plural, =0 {Puede haber datos que aún no están en tu copia. Los} one {Hay # cambio que aún no está en tu copia. Lo} other {Hay # cambios que aún no están en tu copia. Los}} perderás para siempre.',
  everywhereTitle: '¿Borrar tu cuenta y todos tus datos?',
  everywhereMessage:
    'Tus documentos, cacerías, cotos y fotos se borrarán para siempre de tu copia y de este móvil. Si tienes un plan, cancélalo en la tienda.',
  deleting: 'Borrando…',
  failed: 'No se ha podido borrar',
  nothingDeleted: '{cause} Los datos de este móvil siguen aquí.',
});
