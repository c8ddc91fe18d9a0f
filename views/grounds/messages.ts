import type {GroundFileErrorCode} from '../../domain/geo/GroundFileError';
import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('grounds', {
  newTitle: 'Nuevo coto',
  editTitle: 'Editar coto',
  name: 'Nombre',
  namePlaceholder: 'Por ejemplo, Coto El Robledo',
  nameRequired: 'Escribe un nombre.',
  region: 'Comunidad autónoma (opcional)',
  noRegion: 'Sin indicar',
  mapSection: 'En el mapa',
  boundary: 'Límite',
  noBoundary: 'Sin dibujar',
  hectares: '{hectares} ha',
  partCount: '{count, plural, one {# zona} other {# zonas}}',
  stands: 'Puestos',
  standCount:
    '{count, plural, =0 {Sin puestos} one {# puesto} other {# puestos}}',
  importFile: 'Importar un archivo',
  importFormats: 'GPX, KML, KMZ o GeoJSON',
  delete: 'Borrar el coto',
  deleteTitle: '¿Borrar «{name}»?',
  deleteMessage:
    'Se borran su límite, sus puestos y su mapa descargado. Sus cacerías y sus partes se conservan.',
  deleteFailed: 'No se ha podido borrar el coto',
  missingTitle: 'Este coto ya no existe',
  done: 'Listo',
});

export const boundaryMessages = createMessages('groundBoundary', {
  title: 'Límite',
  vertex: 'Punto {number}',
  zoomHint: 'Acerca el mapa hasta ver tu coto.',
  offlineHint: 'Sin cobertura no se ve el terreno. Guíate por tu posición.',
  traceHint: 'Toca el mapa en cada esquina, por orden.',
  editHint: 'Toca el mapa para añadir un punto, o un punto para cambiarlo.',
  hiddenVerticesHint: 'Acerca el mapa para ver todos los puntos.',
  moveHint: 'Para moverlo, toca su nuevo sitio o mantenlo pulsado y arrastra.',
  vertexCount: '{count, plural, one {# punto} other {# puntos}}',
  incomplete: 'Una zona necesita 3 puntos o más.',
  crossing: 'El límite se cruza: revisa los puntos.',
  vertexLimitTitle: 'No caben más puntos',
  vertexLimitMessage:
    'Un límite admite {max, number} puntos. Quita alguno para añadir otro.',
  undo: 'Deshacer',
  removeVertex: 'Quitar punto',
  deselect: 'Dejarlo',
  moreOptions: 'Más opciones',
  addPart: 'Dibujar otra zona',
  addPartDetail: 'Para un coto con terrenos separados',
  removePart: 'Quitar la zona de este punto',
  removeHole: 'Quitar el enclave de este punto',
  clear: 'Quitar todo el límite',
  undoable: 'Podrás deshacerlo',
});

export const standMessages = createMessages('groundStands', {
  emptyTitle: 'Aún no hay puestos',
  emptyMessage:
    'Señálalos en el mapa, o márcalos con el GPS cuando estés en ellos.',
  add: 'Añadir un puesto',
  limitReached: 'Un coto admite {max, number} puestos. Borra alguno antes.',
  search: 'Buscar un puesto',
  noMatch: 'Ningún puesto se llama así.',
  outsideBoundary: 'Fuera del límite',
  newTitle: 'Nuevo puesto',
  editTitle: 'Editar puesto',
  name: 'Número o nombre',
  duplicateName: 'Ya hay otro puesto que se llama así.',
  submitNew: 'Añadir',
  move: 'Mover el puesto',
  moveDetail: 'En el mapa o adonde estás',
  delete: 'Borrar el puesto',
  deleteMessage: 'Dejará de estar en este coto.',
  deleteFailed: 'No se ha podido borrar el puesto',
});

export const importMessages = createMessages('groundImport', {
  title: 'Importar',
  introTitle: 'Trae el coto de un archivo',
  introMessage:
    'Sirve un GPX, KML, KMZ o GeoJSON de hasta {maxSize} MB, de tu GPS, de Google Earth o de la sociedad de cazadores.',
  pickFile: 'Elegir un archivo',
  pickAnotherFile: 'Elegir otro archivo',
  reading: 'Leyendo el archivo…',
  failedTitle: 'No se ha podido importar',
  unchanged: 'Tu coto no ha cambiado.',
  noCoordinates:
    'El archivo no trae coordenadas de ningún límite ni puesto. Si es un enlace a un mapa de internet, descarga el mapa completo.',
  mapHint: 'Toca una zona para elegirla.',
  partialMapHint: 'Se dibujan {shown, number} de {count, number} zonas.',
  candidateSection: '{count, plural, one {Límite} other {Límite · # zonas}}',
  candidate: 'Zona {number, number}',
  holeCount: '{count, plural, one {# enclave} other {# enclaves}}',
  selectAll: 'Elegir todas',
  selectNone: 'Ninguna',
  includeStands:
    '{count, plural, one {Importar el puesto} other {Importar los # puestos}}',
  shortenedNames: 'Los nombres se acortan a {max, number} caracteres',
  keepStands: 'Conservar mis puestos',
  keepBoundary: 'Conservar mi límite',
  added: 'Se añade lo importado',
  replaced: 'Lo importado ocupa su lugar',
  replaceTitle: '¿Sustituir lo que ya tienes?',
  replaceBoundary: 'El límite actual se cambia por el del archivo.',
  replaceStands:
    '{count, plural, one {Tu puesto se cambia} other {Tus # puestos se cambian}} por los del archivo.',
  replace: 'Sustituir',
  nothingChosen: 'Elige qué quieres importar.',
  tooManyResultingStands:
    'Con los tuyos serían {count, number} puestos, y un coto admite {max, number}.',
  submit: 'Importar',
});

export const fileErrorMessages = createMessages<GroundFileErrorCode>(
  'groundFileErrors',
  {
    emptyFile: 'El archivo está vacío. Descárgalo o pídelo otra vez.',
    unknownFormat:
      'El archivo no es GPX, KML, KMZ ni GeoJSON. Pídelo en uno de esos formatos.',
    damaged:
      'El archivo está dañado o incompleto. Descárgalo o pídelo otra vez.',
    tooLarge:
      'El archivo pesa más de {maxSize} MB. Pide uno que traiga solo tu coto.',
    tooLargeUnzipped:
      'Descomprimido, el archivo pesa más de {maxSize} MB. Pide uno que traiga solo tu coto.',
    archiveWithoutKml:
      'Es un archivo comprimido sin ningún KML dentro. Descomprímelo si trae un GPX o un GeoJSON; si es un shapefile, pídelo en KML.',
    tooManyStands:
      'El archivo trae más de {maxStands, number} puestos, el máximo de un coto. Pide uno con menos.',
    tooManyElements:
      'El archivo trae demasiados datos. Pide uno que traiga solo tu coto.',
    invalidEncoding:
      'Las letras del archivo, como las tildes y las eñes, no se pueden leer. Pide que lo guarden en UTF-8.',
    invalidCoordinates:
      'El archivo trae coordenadas que no son válidas. Pide que lo exporten otra vez.',
    projectedWithoutCrs:
      'Las coordenadas están en metros (UTM) y el archivo no dice de qué huso son. Pídelo en KML o GPX.',
    unsupportedCrs:
      'El archivo usa un sistema de coordenadas que Morral no conoce. Pídelo en KML o GPX.',
    crsMismatch:
      'Las coordenadas no cuadran con el sistema que indica el archivo. Pídelo en KML o GPX.',
    tooManyRings:
      'Son demasiadas zonas y enclaves para un solo coto. Elige menos zonas.',
  },
);
