const HERMES_INTL_MEMBERS = [
  'Collator',
  'DateTimeFormat',
  'NumberFormat',
  'getCanonicalLocales',
];

it('formats plurals with only the Intl members that Hermes has', () => {
  Object.getOwnPropertyNames(Intl)
    .filter(name => !HERMES_INTL_MEMBERS.includes(name))
    .forEach(name => delete Intl[name]);
  const {intl} = require('./intl');
  const message = {
    id: 'days',
    defaultMessage: '{count, plural, one {# día} other {# días}}',
  };

  const texts = [1, 2].map(count => intl.formatMessage(message, {count}));

  expect(texts).toEqual(['1 día', '2 días']);
});
