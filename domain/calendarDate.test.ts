import {execFileSync} from 'node:child_process';

/** Jest fixes the time zone of its own process, so each case runs in a child. */
function evaluateInTimeZone(timeZone, expression) {
  const script = `
    const {toCalendarDate, toLocalDate} = require('./domain/calendarDate.ts');
    const {getDocumentStatus} = require('./domain/documents/status.ts');
    console.log(JSON.stringify(${expression}));`;
  const output = execFileSync(
    process.execPath,
    ['--require', 'tsx/cjs', '--eval', script],
    {env: {...process.env, TZ: timeZone}},
  );
  return JSON.parse(String(output));
}

it.each([
  'Europe/Madrid',
  'Atlantic/Canary',
  'America/Los_Angeles',
  'Pacific/Auckland',
])('keeps a picked date on the same day in %s', timeZone => {
  const dates = evaluateInTimeZone(
    timeZone,
    `[new Date(2027, 4, 12, 0, 0), new Date(2027, 4, 12, 23, 59), toLocalDate('2027-05-12')].map(toCalendarDate)`,
  );

  expect(dates).toEqual(['2027-05-12', '2027-05-12', '2027-05-12']);
});

it.each([
  ['Europe/Madrid', '+02:00'],
  ['Atlantic/Canary', '+01:00'],
])('expires a document between 23:59 and 00:01 in %s', (timeZone, offset) => {
  const statuses = evaluateInTimeZone(
    timeZone,
    `['2027-05-12T23:59${offset}', '2027-05-13T00:01${offset}'].map(instant =>
      getDocumentStatus({expiryDate: '2027-05-12'}, toCalendarDate(new Date(instant))))`,
  );

  expect(statuses).toEqual(['expiring', 'expired']);
});
