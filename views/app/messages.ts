import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('app', {
  homeTab: 'Inicio',
  documentsTab: 'Documentos',
  huntsTab: 'Cacerías',
  mapTab: 'Mapa',
  settingsTab: 'Ajustes',
  errorTitle: 'Esta pantalla ha fallado',
  errorMessage: 'Tus datos siguen guardados y puedes enseñar tus documentos.',
  openInspection: 'Abrir Inspección',
});
