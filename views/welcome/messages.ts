import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('welcome', {
  title: 'Tus papeles de caza, siempre en el morral',
  inspectionTitle: 'Todo a mano en un control',
  inspectionDetail: 'Un toque, también sin cobertura.',
  remindersTitle: 'Que no se te pase ninguno',
  remindersDetail: 'Avisos 30, 7 y 1 día antes de caducar.',
  privacyTitle: 'Solo tú puedes abrirlos',
  privacyDetail: 'Cifrados en tu móvil. Sin anuncios.',
  continueWithoutAccount: 'Continuar sin cuenta',
});
