import {intl} from './intl';

const BYTES_PER_MEGABYTE = 1_000_000;
const BYTES_PER_GIGABYTE = 1_000_000_000;

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "Sábado · Puesto 14". Empty parts are omitted. */
export function joinDetails(
  parts: (string | null | undefined | false)[],
): string {
  return parts.filter(Boolean).join(' · ');
}

/** "0,4 MB", "84 MB" or "1,2 GB" */
export function formatByteSize(byteCount: number): string {
  const isGigabytes = byteCount >= BYTES_PER_GIGABYTE;
  const size =
    byteCount / (isGigabytes ? BYTES_PER_GIGABYTE : BYTES_PER_MEGABYTE);
  const number = intl.formatNumber(size, {
    maximumFractionDigits: size < 10 ? 1 : 0,
  });
  return `${number} ${isGigabytes ? 'GB' : 'MB'}`;
}
