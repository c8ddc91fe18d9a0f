import {createMessages} from './createMessages';

export const commonMessages = createMessages('common', {
  accept: 'Aceptar',
  appName: 'Morral',
  back: 'Volver',
  cancel: 'Cancelar',
  close: 'Cerrar',
  delete: 'Borrar',
  edit: 'Editar',
  loading: 'Cargando',
  openSettings: 'Abrir los ajustes del móvil',
  originalsNotice:
    'Morral no sustituye a los documentos originales: la ley te obliga a llevarlos.',
  retry: 'Reintentar',
  save: 'Guardar',
  tooLong: 'Escribe como mucho {max, number} caracteres.',
  understood: 'Entendido',
});
