import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('scan', {
  sourcesTitle: '{count, plural, one {Añadir una foto} other {Añadir fotos}}',
  useCamera: 'Hacer una foto',
  useLibrary: 'Elegir de la galería',
  importFailed: 'No se ha podido añadir',
  preparingPhotos:
    '{count, plural, one {Preparando la foto} other {Preparando las fotos}}',
  progress: '{position} de {count}',
  photosSkipped:
    '{count, plural, one {Una foto no se ha podido añadir} other {# fotos no se han podido añadir}}',

  cameraTitle: 'Cámara',
  photoCount: '{count} de {maxCount} fotos',
  takePhoto: 'Hacer la foto',
  captureFailed: 'No se ha podido hacer la foto',
  turnTorchOn: 'Encender la linterna',
  turnTorchOff: 'Apagar la linterna',
  done: 'Listo',
  deniedTitle: 'Morral no puede usar la cámara',
  deniedMessage:
    'Dale permiso en los ajustes del móvil para hacer fotos. También puedes seguir sin ella.',
  unavailableTitle: 'La cámara no responde',
  unavailableMessage:
    'Puede que otra aplicación la esté usando. Vuelve a intentarlo o sigue sin ella.',

  useFile: 'Elegir un archivo',
  enterManually: 'Escribir los datos a mano',
  library: 'Galería',
  file: 'Archivo',
  skipBack: 'Sin reverso',
  sidePosition: '{photoName} · {position} de 2',
  guideShape: 'Tamaño del documento',
  card: 'Tarjeta',
  sheet: 'Folio',
  guideHint: 'Encaja el documento en el marco',
  backHint: 'Dale la vuelta y encájalo en el marco',
  privacyHint: 'Se lee en tu móvil, sin conexión.',

  reviewHint: '¿Se lee bien y se ve entero?',
  retake: 'Repetir',
  rotate: 'Girar',
  crop: 'Recortar',
  usePhoto: 'Continuar',
  addBack: 'Añadir reverso',
  editFailed: 'No se ha podido cambiar la foto',
  cropHint: 'Arrastra las esquinas hasta los bordes del documento.',
  wholePhoto: 'Foto entera',

  unsupportedFile:
    'Ese archivo no es un PDF ni una foto, o está dañado. Elige otro.',
  openingPdf: 'Abriendo el PDF',
  preparingPages:
    '{count, plural, one {Preparando la página} other {Preparando las páginas}}',
  pagesSkipped:
    '{count, plural, one {Una página no se ha podido añadir} other {# páginas no se han podido añadir}}',
  choosePages:
    '{maxCount, plural, one {Elige la página} other {Elige las páginas}}',
  pageLimit:
    'El PDF tiene {pageCount, number} páginas. Puedes guardar {maxCount, plural, one {una} other {hasta #}}.',
  pageName: 'Página {position}',
  usePages:
    '{count, plural, =0 {Elige alguna página} one {Usar 1 página} other {Usar # páginas}}',
});
