import type {TextLine} from '../textLine';
import {parseDocumentPages, type DocumentFields} from './parseDocumentPages';

/** Extracts a document's fields from the recognized lines of one page. */
export function parseDocumentFields(lines: TextLine[]): DocumentFields {
  const {type, holderName, number, authority, issueDate, expiryDate, region} =
    parseDocumentPages([lines]);
  return {type, holderName, number, authority, issueDate, expiryDate, region};
}
