import type {DayReport} from '../../domain/hunts/dayReport';
import {type SpeciesTotal, sumTakes} from '../../domain/hunts/seasons';
import {intl} from '../../i18n/intl';
import {formatSpeciesList, getSpeciesName} from '../../i18n/species';
import {joinDetails} from '../../i18n/text';
import {messages} from './messages';

/** "Jabalí ×1" */
export function formatTake({species, count}: SpeciesTotal): string {
  return `${getSpeciesName(species)}\u00a0×${count}`;
}

/** "Jabalí ×1, ciervo ×2 · 6 fotos" */
export function summarizeReports(reports: DayReport[]): string {
  const photoCount = reports.flatMap(report => report.photos).length;
  return joinDetails([
    formatSpeciesList(sumTakes(reports).map(formatTake)) ||
      intl.formatMessage(messages.noTakes),
    photoCount > 0 &&
      intl.formatMessage(messages.photoCount, {count: photoCount}),
  ]);
}
