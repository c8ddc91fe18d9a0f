// U+2011 is the hyphen in numbers copied from a phone's contacts.
const SEPARATOR = String.raw`[ \u00a0.()\u2011-]{0,2}`;
const SPANISH_NUMBER = String.raw`(?:(?:\+ ?|00)?34${SEPARATOR})?[6-9](?:${SEPARATOR}\d){8}`;
// A `00` after another group of digits belongs to an account number.
const FOREIGN_NUMBER = String.raw`(?:\+ ?|(?<!\d[ -])00)(?!34)[1-9](?:${SEPARATOR}\d){7,14}`;
const PHONE_NUMBER_PATTERN = new RegExp(
  String.raw`(?<![\d+])(?:${SPANISH_NUMBER}|${FOREIGN_NUMBER})(?!\d)`,
  'g',
);

/** The phone numbers in free text, each as digits with an optional leading `+`. */
export function findPhoneNumbers(text: string): string[] {
  const phoneNumbers = (text.match(PHONE_NUMBER_PATTERN) ?? []).map(match =>
    match
      .replace('(0)', '')
      .replace(/[^\d+]/g, '')
      .replace(/^00|^(?=34)/, '+'),
  );
  return [...new Set(phoneNumbers)];
}
