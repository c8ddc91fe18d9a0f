import type {Boundary} from '../../domain/geo/coordinates';
import {getHectares} from '../../domain/geo/measurements';
import {getParts} from '../../domain/geo/polygon';
import {intl} from '../../i18n/intl';
import {joinDetails} from '../../i18n/text';
import {messages} from './messages';

/** "0,35 ha", "12,5 ha" or "1.240 ha" */
export function formatHectares(hectares: number): string {
  const fractionDigits = hectares < 1 ? 2 : 1;
  return intl.formatMessage(messages.hectares, {
    hectares: intl.formatNumber(hectares, {
      maximumFractionDigits: hectares < 100 ? fractionDigits : 0,
    }),
  });
}

/** "1.240 ha · 2 zonas" */
export function describeArea(hectares: number, partCount: number): string {
  return joinDetails([
    formatHectares(hectares),
    partCount > 1 && intl.formatMessage(messages.partCount, {count: partCount}),
  ]);
}

export function describeBoundary(boundary: Boundary | null): string {
  return boundary
    ? describeArea(getHectares(boundary), getParts(boundary).length)
    : intl.formatMessage(messages.noBoundary);
}
