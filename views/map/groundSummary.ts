import {createSelector} from '@reduxjs/toolkit';
import {getHectares} from '../../domain/geo/measurements';
import type {Ground} from '../../domain/grounds/ground';
import {intl} from '../../i18n/intl';
import {joinDetails} from '../../i18n/text';
import {selectGrounds} from '../../store/grounds';
import {formatHectares} from '../grounds/groundText';
import {messages} from '../grounds/messages';

export const nameCollator = new Intl.Collator('es', {numeric: true});

export const selectGroundsByName = createSelector(
  [selectGrounds],
  (grounds): Ground[] =>
    [...grounds].sort((first, second) =>
      nameCollator.compare(first.name, second.name),
    ),
);

/** "1240 ha · 22 puestos" */
export function formatGroundSummary({boundary, stands}: Ground): string {
  return joinDetails([
    boundary && formatHectares(getHectares(boundary)),
    intl.formatMessage(messages.standCount, {count: stands.length}),
  ]);
}
