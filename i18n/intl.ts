// Hermes lacks Intl.PluralRules.
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import {createIntl, createIntlCache} from 'react-intl';

const LOCALE = 'es-ES';

/** Components read it with `useIntl`; other code imports it. */
export const intl = createIntl(
  {locale: LOCALE, defaultLocale: LOCALE},
  createIntlCache(),
);
