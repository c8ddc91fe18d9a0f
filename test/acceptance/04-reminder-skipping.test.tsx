import {getReminderTimes, saveLicence} from '../support/documentSteps';
import {renderApp} from '../support/renderApp';

it('schedules only the 1-day reminder for an expiry four days away', async () => {
  const app = await renderApp({now: '2027-03-01T10:00:00+01:00'});

  await saveLicence(app, '2027-03-05');

  expect(getReminderTimes(app)).toEqual(['2027-03-04 09:00']);
});
