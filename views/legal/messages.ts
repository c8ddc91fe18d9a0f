import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('legal', {
  privacyPolicy: 'Política de privacidad',
  licences: 'Licencias de código abierto',
  licencesHeader: 'Licencias',
});
