import type {DocumentRegion} from '../domain/regions';
import {createMessages} from './createMessages';
import {intl} from './intl';

const messages = createMessages<DocumentRegion>('regions', {
  interregional: 'Interautonómica',
  'ES-AN': 'Andalucía',
  'ES-AR': 'Aragón',
  'ES-AS': 'Asturias',
  'ES-CN': 'Canarias',
  'ES-CB': 'Cantabria',
  'ES-CL': 'Castilla y León',
  'ES-CM': 'Castilla-La Mancha',
  'ES-CT': 'Cataluña',
  'ES-CE': 'Ceuta',
  'ES-VC': 'Comunitat Valenciana',
  'ES-EX': 'Extremadura',
  'ES-GA': 'Galicia',
  'ES-IB': 'Illes Balears',
  'ES-RI': 'La Rioja',
  'ES-MD': 'Madrid',
  'ES-ML': 'Melilla',
  'ES-MC': 'Murcia',
  'ES-NC': 'Navarra',
  'ES-PV': 'País Vasco',
});

export function getRegionName(region: DocumentRegion): string {
  return intl.formatMessage(messages[region]);
}
