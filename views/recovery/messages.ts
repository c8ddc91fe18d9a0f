import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('recovery', {
  title: 'No podemos abrir tus datos',
  deviceKeyMissing:
    'Siguen en el móvil, pero falta la clave que los abre. Reinicia el móvil y vuelve a intentarlo. Si no aparece, empieza de nuevo y recupéralos con tu cuenta o con una copia exportada.',
  unavailable:
    'No se ha borrado nada. Desbloquea o reinicia el móvil y vuelve a intentarlo.',
  storageFull:
    'No queda espacio en el móvil. Libera un poco y vuelve a intentarlo.',
  stillFailing: 'Sigue sin poder abrirse.',
  startOver: 'Empezar de nuevo',
  wipeTitle: '¿Borrar los datos de este móvil?',
  wipeMessage:
    'Se borrarán los documentos, cacerías, cotos y fotos que no se pueden abrir. La copia de tu cuenta no se toca: podrás iniciar sesión o importar una copia exportada.',
  wipeConfirm: 'Borrar y empezar',
  wipeFailed: 'No se ha podido borrar',
});
