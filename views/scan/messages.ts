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
});
