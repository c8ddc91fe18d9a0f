import type {DocumentType} from '../../documents/document';
import type {RegionCode} from '../../regions';
import {findFirst, type Page} from '../page/page';
import {findOccurrences, getValueTexts} from '../page/values';
import {foldText, splitWords} from '../page/words';
import {GROUND_PREFIXES} from '../vocabulary/regions';
import {findAuthorityTerms, findRegionTerms} from './authority';

interface RegionContext {
  type: DocumentType | null;
  authority: string | null;
  holderName: string | null;
}

const NATIONAL_TYPES: (DocumentType | null)[] = [
  'insurance',
  'weaponGuide',
  'weaponLicence',
  'idCard',
];
const GROUND_NUMBER = /\b([A-Z]{1,2})[ -]{1,3}\d\d[.,]?\d{3}\b(?![/-])/;
/** Bodies whose name gives their region, unlike a club's or a company's. */
const REGIONAL_BODY_KINDS = [
  'government',
  'basqueGovernment',
  'federation',
  'basqueFederation',
];
const PROVINCE_FIELD = /\(([^()]+)\)|\bprovincia\b(.{0,25})/;

/** Returns the region that `texts` name, or null when they name several. */
function getOnlyRegion(texts: string[]): RegionCode | null {
  const codes = new Set(texts.flatMap(findRegionTerms).map(term => term.kind));
  return codes.size === 1 ? [...codes][0] : null;
}

function findGroundNumberRegion(texts: string[]): RegionCode | null {
  const prefix = findFirst(texts, text => GROUND_NUMBER.exec(text)?.[1]);
  const codes = Object.keys(GROUND_PREFIXES) as RegionCode[];
  return (
    codes.find(code =>
      GROUND_PREFIXES[code]?.split(' ').includes(prefix ?? ''),
    ) ?? null
  );
}

/** Omits the holder's address and name: León and Soria are also surnames. */
function getIssuerTexts(pages: Page[], holderName: string | null): string[] {
  const addresses = findOccurrences(pages, 'address').flatMap(getValueTexts);
  const nameWords = splitWords(holderName ?? '').map(word => word.text);
  return pages.flat().map(({text}) => {
    const address = addresses.find(value => text.endsWith(value)) ?? '';
    const rest = text.slice(0, text.length - address.length);
    const words = splitWords(rest).filter(word =>
      nameWords.includes(word.text),
    );
    return words.length < 2
      ? rest
      : words.reduceRight(
          (result, word) =>
            result.slice(0, word.start) + result.slice(word.end),
          rest,
        );
  });
}

export function extractRegion(
  pages: Page[],
  {type, authority, holderName}: RegionContext,
): RegionCode | null {
  const issuer = authority ?? '';
  const issuerKinds = findAuthorityTerms(issuer).map(term => term.kind);
  if (
    NATIONAL_TYPES.includes(type) ||
    issuerKinds.includes('nationalFederation')
  ) {
    return null;
  }
  const issuerRegion = issuerKinds.some(kind =>
    REGIONAL_BODY_KINDS.includes(kind),
  )
    ? getOnlyRegion([issuer])
    : null;
  if (issuerRegion || type === 'other') {
    return issuerRegion;
  }
  const texts = getIssuerTexts(pages, holderName);
  const provinces = texts.map(
    text => PROVINCE_FIELD.exec(foldText(text))?.[0] ?? '',
  );
  const groundRegion =
    type === 'groundPermit'
      ? getOnlyRegion(provinces) ?? findGroundNumberRegion(texts)
      : null;
  return (
    groundRegion ?? getOnlyRegion(texts.slice(0, 4)) ?? getOnlyRegion(texts)
  );
}
