import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('map', {
  title: 'Mapa',
  noGroundTitle: 'Aún no tienes ningún coto',
  noGroundMessage:
    'Dibuja o importa su límite, marca los puestos y encuentra el tuyo aunque no haya cobertura.',
  addGround: 'Añadir un coto',
  editGround: 'Editar este coto',
  groundsTitle: 'Tus cotos',
  changeGround: 'Abre tus cotos',
  huntWithoutGround: 'Cacería sin coto',
  offlineNotice:
    'Mapa sin descargar: sin cobertura no se ve el terreno, pero el GPS te guía igual.',
  download: 'Descargar el mapa',
  showAll: 'Ver todo',

  chooseTarget: 'Elige un puesto',
  changeTarget: 'Abre la lista de puestos',
  addStands: 'Añade los puestos',
  targetsTitle: '¿Adónde vas?',
  arrived: 'Has llegado',
  meters: '{meters, number} m',
  kilometers: '{kilometers, number} km',
  course: '{distance} al {direction}',
  north: 'norte',
  northeast: 'noreste',
  east: 'este',
  southeast: 'sureste',
  south: 'sur',
  southwest: 'suroeste',
  west: 'oeste',
  northwest: 'noroeste',
  insideBoundary: 'Estás dentro del coto',
  outsideBoundary: 'Estás fuera del coto',
  accuracy: 'precisión {distance}',

  pinHint: 'Mueve el mapa hasta que la punta señale el sitio.',
  pinOfflineHint:
    'Sin cobertura no se ve el terreno, pero puedes marcar donde estás.',
  markHere: 'Marcar aquí',
  markHereHint: 'Donde estás ahora · precisión {distance}',
  usePin: 'Usar este punto',
});

export const downloadMessages = createMessages('mapDownload', {
  title: 'Descargar el mapa',
  ready: 'Descargado',
  partial: 'Falta una parte',
  downloading: 'Descargando',
  failed: 'Incompleto',
  missing: 'Sin descargar',

  unavailableTitle: 'Descargas no disponibles',
  unavailableMessage:
    'Esta versión de Morral no puede guardar mapas. Sin cobertura seguirás viendo el límite, los puestos y tu posición.',
  unlocatedTitle: 'Falta situar el coto',
  unlocatedMessage:
    'Dibuja su límite o añade un puesto para saber qué zona descargar.',

  northwestCorner: 'Esquina noroeste',
  northeastCorner: 'Esquina noreste',
  southeastCorner: 'Esquina sureste',
  southwestCorner: 'Esquina suroeste',
  dragHint: 'Mantén pulsada una esquina y arrástrala para ajustar la zona.',
  estimate: 'Unos {size}',
  freeSpace: '{size} libres en el móvil',
  overLimit:
    'Con todo el detalle pasa de {limit}. Con menos detalle ocupa unos {size}.',
  overFreeSpace:
    'Con todo el detalle no cabe en el móvil. Con menos detalle ocupa unos {size}.',
  areaTooLarge: 'La zona pasa de {limit}. Hazla más pequeña.',
  noFreeSpace: 'No queda espacio en el móvil. Libera un poco para descargarla.',
  offline: 'No hay conexión. Descárgalo con wifi o cobertura antes de salir.',
  start: 'Descargar',
  update: 'Volver a descargar',
  startWithLessDetail: 'Descargar con menos detalle',
  startFailed: 'No se ha podido descargar el mapa',

  progress: 'Descargando… {percent} %',
  progressLabel: 'Descarga del mapa',
  progressHint: 'Deja Morral abierto hasta que termine.',
  cancel: 'Cancelar la descarga',
  discard: 'Descartar la descarga',
  discardTitle: '¿Descartar la descarga?',
  discardMessage: 'Se pierde lo que llevas descargado.',
  confirmDiscard: 'Descartar',
  keep: 'Conservarla',
  partialMessage: 'El mapa descargado no cubre todo el coto.',
  completedTitle: 'Mapa descargado',
  completedMessage: 'Ocupa {size}. Ya puedes usarlo sin cobertura.',
  done: 'Listo',

  failedTitle: 'La descarga no ha terminado',
  interrupted: 'Morral se cerró antes de acabar. Seguirá por donde iba.',
  network: 'Se ha cortado la conexión. Seguirá por donde iba.',
  server: 'El servicio de mapas no responde bien. Prueba dentro de un rato.',
  storageFull: 'No queda espacio en el móvil. Libera un poco y reinténtalo.',
  tooLarge: 'El mapa pasa de {limit}. Puedes descargarlo con menos detalle.',
  previousAreaKept: '{cause} Conservas el mapa anterior.',

  areasTitle: 'Mapas descargados',
  storedSection: 'En este móvil · {size}',
  missingSection: 'Falta descargar',
  notSynced:
    'Los mapas no se copian entre móviles: descárgalos en cada uno que lleves al campo.',
  noAreasTitle: 'Aún no hay mapas',
  noAreasMessage: 'Añade un coto y descarga su mapa para usarlo sin cobertura.',
  loadFailedTitle: 'No se han podido abrir los mapas',
  loadFailedMessage: 'Siguen guardados en el móvil.',
  unknownGround: 'Coto que no se puede abrir',
  delete: 'Borrar el mapa de {name}',
  deleteTitle: '¿Borrar el mapa de «{name}»?',
  deleteMessage:
    'Liberas {size}. El coto y sus puestos se conservan, pero no verás el terreno sin cobertura.',
  deleteFailed: 'No se ha podido borrar el mapa',
});
