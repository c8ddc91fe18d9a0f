import {parse} from 'mrz';
import {findFirst} from '../page/page';
import {formatProperName} from './capitalization';
import {findPersonalNumber} from './personalNumber';

interface MachineReadableZone {
  holderName: string | null;
  number: string | null;
  expiryDate: string | null;
  isPermanent: boolean;
}

const TD1_LINE_LENGTH = 30;
const DOCUMENT_LINE = /^[I1L|]?([A-Z<]ESP(?=.*\d{5})[A-Z\d<]{15,})/;
const DATE_LINE = /[\dOIBSZ]{7}[MF<][\dOIBSZ]{7}[A-Z]{3}.*/;
const NAME_LINE = /^[A-Z015]{2,}(?:<[A-Z015]+)*<<[A-Z015].*/;
/** A permanent DNI expires on 1 January 9999. */
const PERMANENT_EXPIRY = '990101';

function normalizeLine(text: string): string {
  return text.toUpperCase().replace(/\s/g, '').replace(/[«‹]/g, '<');
}

/** Recognizers miscount the trailing fillers, and `parse` needs exact lengths. */
function padLine(line: string | null): string {
  return (line ?? '')
    .replace(/[^A-Z\d]/g, '<')
    .padEnd(TD1_LINE_LENGTH, '<')
    .slice(0, TD1_LINE_LENGTH);
}

/** Reads the three lines on the back of a DNI or TIE. Null when there are none. */
export function readMachineReadableZone(
  texts: string[],
): MachineReadableZone | null {
  const lines = texts.map(normalizeLine);
  const documentLine = findFirst(lines, line => DOCUMENT_LINE.exec(line)?.[1]);
  const dateLine = findFirst(lines, line => DATE_LINE.exec(line)?.[0]);
  if (!documentLine && !dateLine?.includes('<')) {
    return null;
  }
  const nameLine = findFirst(lines, line =>
    DOCUMENT_LINE.test(line) ? null : NAME_LINE.exec(line)?.[0],
  );
  const {fields} = parse(
    [
      `I${documentLine ?? ''}`,
      dateLine,
      // What follows the given names is filler, whatever it was read as.
      nameLine?.replace(/(<<.+?)(?:<<|<[<KC]+$).*/, '$1') ?? null,
    ].map(padLine),
    {autocorrect: true},
  );
  // `parse` sets a field to null when it is invalid.
  const expiry = fields.expirationDateCheckDigit ? fields.expirationDate : null;
  const isPermanent = expiry === PERMANENT_EXPIRY;
  return {
    holderName:
      fields.firstName && fields.lastName
        ? formatProperName(`${fields.firstName} ${fields.lastName}`)
        : null,
    number: findPersonalNumber(fields.optional1?.slice(0, 9) ?? ''),
    expiryDate:
      expiry && !isPermanent && /^\d{6}$/.test(expiry)
        ? expiry.replace(/(..)(..)(..)/, '20$1-$2-$3')
        : null,
    isPermanent,
  };
}
