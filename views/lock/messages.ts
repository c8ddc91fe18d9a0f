import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('lock', {
  title: 'Morral está bloqueado',
  explanation: 'Usa tu cara, tu huella o el código del móvil.',
  unlock: 'Desbloquear',
});
