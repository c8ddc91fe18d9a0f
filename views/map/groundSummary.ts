import {getHectares} from '../../domain/geo/measurements';
import type {Ground} from '../../domain/grounds/ground';
import {intl} from '../../i18n/intl';
import {joinDetails} from '../../i18n/text';
import {formatHectares} from '../grounds/groundText';
import {messages} from '../grounds/messages';

/** "1240 ha · 22 puestos" */
export function formatGroundSummary({boundary, stands}: Ground): string {
  return joinDetails([
    boundary && formatHectares(getHectares(boundary)),
    intl.formatMessage(messages.standCount, {count: stands.length}),
  ]);
}
