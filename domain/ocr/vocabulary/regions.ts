import type {RegionCode} from '../../regions';
import type {Vocabulary} from '../page/phrases';

/** Each region's names, adjectives, provinces, islands and capital. */
export const REGION_TERMS: Vocabulary<RegionCode> = {
  'ES-AN': [
    'andalucía, andaluza, almería, cádiz, córdoba, granada, huelva, jaén, málaga',
    'sevilla',
  ],
  'ES-AR': ['aragón, aragonesa, aragonés, inaga, huesca, teruel, zaragoza'],
  'ES-AS': ['asturias, asturiana, asturies, oviedo'],
  'ES-CB': ['cantabria, cántabra, santander'],
  'ES-CE': ['ceuta, ceutí'],
  'ES-CL': [
    'castilla y león, castellano leonesa, ávila, burgos, león, palencia, salamanca',
    'segovia, soria, valladolid, zamora',
  ],
  'ES-CM': [
    'castilla-la mancha, castellano manchega, junta de comunidades, albacete',
    'ciudad real, cuenca, guadalajara, toledo',
  ],
  'ES-CN': [
    'canarias, canaria, cabildo, tenerife, lanzarote, fuerteventura, gomera',
    'las palmas, isla de la palma',
  ],
  'ES-CT': [
    'cataluña, catalunya, catalana, barcelona, girona, gerona, lleida, lérida',
    'tarragona',
  ],
  'ES-EX': ['extremadura, extremeña, badajoz, cáceres, mérida'],
  'ES-GA': [
    'galicia, galega, gallega, xunta, coruña, lugo, ourense, orense, pontevedra',
    'santiago de compostela',
  ],
  'ES-IB': [
    'balears, baleares, balear, mallorca, menorca, eivissa, ibiza, formentera',
  ],
  'ES-MC': ['murcia, murciana'],
  'ES-MD': ['madrid, madrileña'],
  'ES-ML': ['melilla, melillense'],
  'ES-NC': ['navarra, nafarroa, nafarroako, pamplona'],
  'ES-PV': [
    'país vasco, euskadi, euskadiko, vasco, vasca, eusko, álava, araba, arabako',
    'alavesa, bizkaia, bizkaiko, vizcaya, vizcaína, gipuzkoa, gipuzkoako, guipúzcoa',
    'guipuzcoana',
  ],
  'ES-RI': ['rioja, riojana, logroño'],
  'ES-VC': ['valenciana, valencia, alicante, alacant, castellón, castelló'],
};

/** Province prefixes of a hunting ground's matrícula, such as TO-10.998. */
export const GROUND_PREFIXES: Partial<Record<RegionCode, string>> = {
  'ES-AN': 'AL CA CO GR H J MA SE',
  'ES-AR': 'HU TE Z',
  'ES-CL': 'AV BU LE P SA SG SO VA ZA',
  'ES-CM': 'AB CR CU GU TO',
  'ES-CT': 'B GI L T',
  'ES-EX': 'BA CC EX',
  'ES-GA': 'C LU OR OU PO',
  'ES-IB': 'PM',
  'ES-MC': 'MU',
  'ES-MD': 'M',
  'ES-NC': 'NA',
  'ES-PV': 'BI SS VI',
  'ES-RI': 'LO',
  'ES-VC': 'A CS V',
};
