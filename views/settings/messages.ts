import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('settings', {
  title: 'Ajustes',
  accountSection: 'Cuenta',
  phoneSection: 'Este móvil',
  dataSection: 'Tus datos',
  aboutSection: 'Acerca de Morral',
  freePlanDetail: 'Hasta {limit} documentos',
  paidPlanDetail: 'Documentos sin límite',
  appLock: 'Bloquear la app',
  appLockFailed: 'No se ha podido cambiar el bloqueo',
  noPasscode: 'Pon antes un código de desbloqueo en los ajustes del móvil.',
  unsupported:
    'El bloqueo necesita Android 11 o posterior, para que siempre puedas entrar con el código si falla la huella.',
  reminderHour: 'Hora de los avisos',
  hour: '{hour}:00',
  theme: 'Tema',
  themeName: '{theme, select, light {Claro} dark {Oscuro} other {Automático}}',
  downloadedMaps: 'Mapas descargados',
  export: 'Exportar todo',
  import: 'Importar una copia',
  deleteAll: 'Borrar todos los datos',
  version: 'Morral {version}',
});
