/** ISO 3166-2 codes of Spain's autonomous communities and cities. */
export const REGION_CODES = [
  'ES-AN',
  'ES-AR',
  'ES-AS',
  'ES-CN',
  'ES-CB',
  'ES-CL',
  'ES-CM',
  'ES-CT',
  'ES-CE',
  'ES-VC',
  'ES-EX',
  'ES-GA',
  'ES-IB',
  'ES-RI',
  'ES-MD',
  'ES-ML',
  'ES-MC',
  'ES-NC',
  'ES-PV',
] as const;

export type RegionCode = (typeof REGION_CODES)[number];

/** The region of a licencia interautonómica. */
export const INTERREGIONAL = 'interregional';

export type DocumentRegion = RegionCode | typeof INTERREGIONAL;

/** Regions that accept the licencia interautonómica, as of March 2026. */
export const INTERREGIONAL_SIGNATORIES: readonly RegionCode[] = [
  'ES-AN',
  'ES-AR',
  'ES-AS',
  'ES-CL',
  'ES-CM',
  'ES-EX',
  'ES-GA',
  'ES-MC',
  'ES-MD',
  'ES-VC',
];
