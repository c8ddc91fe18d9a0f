import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {buildDocument} from '../../test/support/builders';
import {leaveAppFor} from '../../test/support/lifecycle';
import {renderApp} from '../../test/support/renderApp';

it('counts the documents of each status', async () => {
  const expiryDates = ['2027-09-30', null, '2027-01-20', '2026-12-31'];

  const app = await renderApp({
    records: expiryDates.map(expiryDate => buildDocument({expiryDate})),
  });

  expect(app.getByLabelText('En vigor: 2')).toBeVisible();
  expect(app.getByLabelText('Por caducar: 1')).toBeVisible();
  expect(app.getByLabelText('Caducado: 1')).toBeVisible();
});

it('opens only the matching documents from a status chip', async () => {
  const app = await renderApp({
    records: [
      buildDocument({title: 'Vigente'}),
      buildDocument({title: 'Antigua', expiryDate: '2026-12-31'}),
    ],
  });

  await app.press('Caducado: 1');

  expect(app.getByText('Antigua')).toBeVisible();
  expect(app.queryByText('Vigente')).toBeNull();
});

it('shows the count against the free limit', async () => {
  const app = await renderApp({records: [buildDocument(), buildDocument()]});

  expect(app.getByText('2/6 documentos')).toBeVisible();
});

it('expires a document at midnight without a restart', async () => {
  const app = await renderApp({
    now: '2027-01-15T23:59:59.900+01:00',
    records: [buildDocument({expiryDate: '2027-01-15'})],
  });

  app.services.clock.advance(100);

  expect(await app.findByLabelText('Caducado: 1')).toBeVisible();
});

describe('notification permission', () => {
  it('is not requested before a reminder is due to be scheduled', async () => {
    const app = await renderApp({records: [buildDocument({expiryDate: null})]});

    expect(app.services.notifications.permission.promptCount).toBe(0);
  });

  async function renderWithDeniedPermission() {
    const services = createFakeServices();
    services.notifications.permission.promptResult = 'denied';
    return renderApp({services, records: [buildDocument()]});
  }

  it('shows a banner when it is denied', async () => {
    const app = await renderWithDeniedPermission();

    expect(app.getByText('Los avisos están desactivados')).toBeVisible();
  });

  it('schedules the reminders once it is granted in the system settings', async () => {
    const app = await renderWithDeniedPermission();
    app.services.notifications.permission.status = 'granted';

    await leaveAppFor(app, 1000);

    expect(app.services.notifications.getScheduled()).toHaveLength(3);
  });
});
