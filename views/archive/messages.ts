import {createMessages} from '../../i18n/createMessages';
import type {ArchiveErrorCode} from '../../persistence/archive/ArchiveError';

export const messages = createMessages('archive', {
  document: 'Documentos',
  hunt: 'Cacerías',
  dayReport: 'Partes',
  ground: 'Cotos',
  photo: 'Fotos',
  done: 'Hecho',

  preparing: 'Preparando la copia',
  opening: 'Abriendo el archivo',
  exporting: 'Creando la copia',
  verifying: 'Comprobando la copia',
  storing: 'Guardando tus datos',
  keepOpen: 'Deja Morral abierto hasta que termine.',
  photoProgress: 'Foto {position, number} de {count, number}',

  exportTitle: 'Exportar todo',
  notEncrypted: 'Sin cifrar',
  notEncryptedTitle: 'La copia no va cifrada',
  notEncryptedMessage:
    'Quien tenga el archivo podrá ver tus documentos, tus fotos y tus cotos. Guárdalo en un sitio de confianza.',
  contents: 'Qué lleva la copia',
  exportNote:
    'Es un solo archivo ZIP de {size}, que puedes importar en otro móvil. No lleva los mapas descargados ni los ajustes.',
  createExport: 'Crear la copia',
  nothingToExportTitle: 'Aún no hay nada que exportar',
  nothingToExportMessage:
    'Cuando guardes un documento, una cacería o un coto, podrás sacar aquí una copia.',
  exportFailed: 'No se ha podido exportar',
  exportReadyTitle: 'Copia lista',
  exportReadyMessage:
    'Aún no ha salido del móvil. Elige dónde guardarla: si cierras, se descarta.',
  exportSharedTitle: 'Copia entregada',
  exportSharedMessage:
    'Comprueba que ha llegado al sitio que has elegido antes de borrar nada.',
  share: 'Guardar o enviar',
  shareAgain: 'Enviar a otro sitio',
  shareFailed: 'No se ha podido enviar la copia',
  pendingPhotosTitle:
    '{count, plural, one {Falta # foto por descargar} other {Faltan # fotos por descargar}}',
  pendingPhotosMessage:
    '{count, plural, one {No va en la copia. Es de} other {No van en la copia. Son de}} {names}. Espera a que termine la descarga y exporta otra vez.',
  lostPhotosTitle:
    '{count, plural, one {Hay # foto perdida} other {Hay # fotos perdidas}}',
  lostPhotosMessage:
    '{count, plural, one {No va en la copia. Es de} other {No van en la copia. Son de}} {names}.',
  names: '{otherCount, plural, =0 {{names}} other {{names} y # más}}',
  unreadableTitle:
    '{count, plural, one {Hay # elemento que no se puede leer} other {Hay # elementos que no se pueden leer}}',
  unreadableMessage:
    '{count, plural, one {No va} other {No van}} en la copia. Actualiza Morral y exporta otra vez.',

  importTitle: 'Importar una copia',
  importHeading: 'Trae tus datos a este móvil',
  importMessage:
    'Elige el archivo ZIP que creaste con «Exportar todo». Se suma a lo que ya tienes; si algo está repetido, se queda la versión más reciente.',
  pickFile: 'Elegir el archivo',
  importFailed: 'No se ha podido importar',
  nothingChanged: 'Tus datos no han cambiado.',
  importIncomplete:
    'Lo que ya tenías sigue ahí. Importa la misma copia otra vez para completarla.',
  importedTitle: 'Copia importada',
  importedMessage: 'Esto es lo que ha llegado a este móvil.',
  upToDateTitle: 'Ya lo tenías todo',
  upToDateMessage: 'La copia no trae nada más reciente que lo de este móvil.',
  addedCount:
    '{count, number} {gender, select, feminine {nueva} other {nuevo}}{count, plural, one {} other {s}}',
  updatedCount:
    '{count, number} {gender, select, feminine {actualizada} other {actualizado}}{count, plural, one {} other {s}}',
  unchangedCount: '{count, number} sin cambios',
  missingPhotosTitle:
    '{count, plural, one {# foto no venía} other {# fotos no venían}} en la copia',
  missingPhotosMessage:
    'Ya {count, plural, one {faltaba} other {faltaban}} al exportar. Si usas una cuenta, Morral {count, plural, one {la} other {las}} buscará allí.',
});

export const errorMessages = createMessages<ArchiveErrorCode>('archiveErrors', {
  cancelled: 'Lo has cancelado.',
  notEnoughSpace:
    'No hay sitio en el móvil. Libera al menos {missingSize} y vuelve a intentarlo.',
  tooLargeToExport:
    'Tus datos no caben en una copia, que admite hasta 4 GB y 65.000 archivos. Para cambiar de móvil, usa una cuenta.',
  tooLargeToImport:
    'Ese archivo es demasiado grande para ser una copia de Morral. Elige otro.',
  foreign:
    'Ese archivo no es una copia de Morral. Busca un ZIP cuyo nombre empiece por «morral».',
  damaged:
    'El archivo está dañado o no ha llegado entero. Descárgalo o envíalo otra vez.',
  passwordProtected:
    'El ZIP tiene contraseña. Descomprímelo y vuelve a comprimirlo sin ella.',
  unsupportedCompression:
    'El ZIP usa una compresión que Morral no abre. Elige el archivo original, o comprímelo como un ZIP normal.',
  severalManifests:
    'El ZIP lleva varias copias de Morral. Impórtalas de una en una.',
  newerVersion:
    'La copia es de una versión más nueva de Morral. Actualiza la app y vuelve a intentarlo.',
  invalidManifest:
    'El archivo «morral.json» de la copia se ha modificado y ya no es válido. Elige el ZIP original.',
  photoMissing:
    'A la copia le falta la foto «{path}». Elige el ZIP original, o exporta otra vez.',
  photoDamaged:
    'La foto «{path}» de la copia está dañada o se ha modificado. Elige el ZIP original, o exporta otra vez.',
});
