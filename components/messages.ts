import {createMessages} from '../i18n/createMessages';

export const messages = createMessages('components', {
  review: 'Revisar',
  choose: 'Elegir',
  chooseDate: 'Elegir fecha',
  chooseTime: 'Elegir hora',
  clearDate: 'Dejar sin fecha',
  invalidForm: 'Revisa los campos marcados en rojo.',
  saveFailed: 'No se ha guardado',
  discardTitle: '¿Salir sin guardar?',
  discardMessage: 'Se perderán los cambios que has hecho.',
  discard: 'Descartar',
  keepEditing: 'Seguir editando',
  photoPending: 'Foto en camino',
  photoLost: 'Foto perdida',
  photoFailed: 'No se puede abrir la foto',
  photoPosition: 'Foto {position} de {count}',
  loadFailedTitle: 'No se han podido abrir tus datos',
  loadFailedMessage: 'Siguen guardados en el móvil. Vuelve a intentarlo.',
});
