import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('mapView', {
  hiddenStands: 'Acerca para ver más puestos',
  meetingPoint: 'Punto de encuentro',
  numberedStand: 'Puesto {number}',
  ownStand: 'Tu puesto',
  ownNamedStand: 'Tu puesto: {name}',
  ownNumberedStand: 'Tu puesto: el {number}',
  showPosition: 'Ver mi posición',
  position: 'Tu posición',
  permissionDeniedTitle: 'Sin permiso de ubicación',
  permissionDeniedMessage: 'Dáselo a Morral en los ajustes del móvil.',
  locationOffTitle: 'Ubicación apagada',
  locationOffMessage: 'Enciéndela en los ajustes del móvil.',
  searchingTitle: 'Buscando señal GPS…',
  searchingMessage: 'A cielo abierto llega antes.',
});
