import {getReminderTimes, saveLicence} from '../support/documentSteps';
import {renderApp} from '../support/renderApp';

const MARCH_1 = '2027-03-01T10:00:00+01:00';

it('schedules reminders 30, 7 and 1 days before expiry, at 09:00', async () => {
  const app = await renderApp({now: MARCH_1});

  await saveLicence(app, '2027-04-15');

  expect(getReminderTimes(app)).toEqual([
    '2027-03-16 09:00',
    '2027-04-08 09:00',
    '2027-04-14 09:00',
  ]);
});

it('replaces the reminders when the expiry date is edited', async () => {
  const app = await renderApp({now: MARCH_1});
  await saveLicence(app, '2027-04-15');
  await app.press(/Quedan 45 días/);
  await app.press('Editar');
  await app.pickDate('Caducidad', '2027-05-31');

  await app.press('Guardar');

  expect(getReminderTimes(app)).toEqual([
    '2027-05-01 09:00',
    '2027-05-24 09:00',
    '2027-05-30 09:00',
  ]);
});
