import type {DocumentType} from '../documents/document';
import {hasValidCheckLetter} from '../documents/idNumber';
import type {RegionCode} from '../regions';
import type {TextLine} from '../textLine';
import {extractAuthority} from './fields/authority';
import {extractDocumentNumber} from './fields/documentNumber';
import {
  extractDocumentType,
  isInterregionalLicence,
} from './fields/documentType';
import {extractHolderName} from './fields/holderName';
import {readMachineReadableZone} from './fields/machineReadableZone';
import {extractRegion} from './fields/region';
import {extractValidity} from './fields/validity';
import {buildPage} from './page/page';
import {countWords} from './page/words';

/** Each field is null when unknown. Dates are YYYY-MM-DD. */
export interface DocumentFields {
  type: DocumentType | null;
  holderName: string | null;
  number: string | null;
  authority: string | null;
  issueDate: string | null;
  expiryDate: string | null;
  region: RegionCode | null;
}

export interface ParsedDocument extends DocumentFields {
  /** The labelled first day of validity, which may be later than `issueDate`. */
  startDate: string | null;
  /** The document says that it never expires; `expiryDate` is null. */
  isPermanent: boolean;
  /** A licencia interautonómica; `region` is then the issuer's. */
  isInterregional: boolean;
}

/** The printed name has accents and is never truncated, but may be incomplete. */
function selectName(
  printed: string | null,
  encoded: string | null,
): string | null {
  return countWords(printed ?? '') >= countWords(encoded ?? '')
    ? printed
    : encoded;
}

/**
 * Extracts one document's fields from its pages: front and back, or the pages
 * of a PDF. Each page has its own coordinate space, and earlier pages win.
 */
export function parseDocumentPages(linesByPage: TextLine[][]): ParsedDocument {
  const pages = linesByPage.map(buildPage);
  const zone = readMachineReadableZone(pages.flat().map(block => block.text));
  const type = zone ? 'idCard' : extractDocumentType(pages);
  const holderName = selectName(
    extractHolderName(pages, type),
    zone?.holderName ?? null,
  );
  const authority = extractAuthority(pages, type);
  const numbers = [zone?.number, extractDocumentNumber(pages, type)].flatMap(
    number => number ?? [],
  );
  const printed = extractValidity(pages, type);
  // The zone's expiry date has a check digit, so it overrides the printed one.
  const {expiryDate, isPermanent} =
    zone?.expiryDate || zone?.isPermanent ? zone : printed;
  const isIssuedBeforeExpiry =
    !expiryDate || (printed.issueDate ?? '') <= expiryDate;
  return {
    type,
    holderName,
    number: numbers.find(hasValidCheckLetter) ?? numbers[0] ?? null,
    authority,
    issueDate: isIssuedBeforeExpiry ? printed.issueDate : null,
    expiryDate,
    region: extractRegion(pages, {type, authority, holderName}),
    startDate: printed.startDate,
    isPermanent,
    isInterregional: type === 'licence' && isInterregionalLicence(pages),
  };
}
