import {toBase64} from '@exodus/bytes/base64.js';
import {
  createAccount,
  enterPassphrase,
  finishSetup,
} from '../support/accountSteps';
import {buildDocument, buildJpegImage} from '../support/builders';
import {renderApp} from '../support/renderApp';
import {setUpServer} from '../support/server';

const server = setUpServer();

const LICENCE = buildDocument({photos: [buildJpegImage()]});
const INSURANCE = buildDocument({
  type: 'insurance',
  number: 'POL-778899',
  photos: [buildJpegImage()],
});

async function restoreOnSecondPhone() {
  const services = {buildSettings: {apiBaseUrl: server.url}};
  await createAccount(
    await renderApp({services, records: [LICENCE, INSURANCE]}),
  );

  const phone = await renderApp({services, skipWelcome: false});
  await phone.press('Iniciar sesión con Apple');
  await enterPassphrase(phone);
  await finishSetup(phone);
  return phone;
}

function getShownPhoto(phone) {
  return phone.getByRole('img').props.source.uri.split(',')[1];
}

it('shows both documents and their photos on the second phone, offline', async () => {
  const phone = await restoreOnSecondPhone();
  phone.services.network.setAirplaneMode(true);
  await phone.restartApp();

  await phone.press(/Inspección/);
  expect(phone.getByText('CM-000123')).toBeVisible();
  expect(getShownPhoto(phone)).toBe(toBase64(LICENCE.photos[0].bytes));

  await phone.press(/^Seguro de caza/);
  expect(phone.getByText('POL-778899')).toBeVisible();
  expect(getShownPhoto(phone)).toBe(toBase64(INSURANCE.photos[0].bytes));
});

it('schedules the reminders on the second phone', async () => {
  const phone = await restoreOnSecondPhone();

  expect(phone.services.notifications.getScheduled()).toHaveLength(6);
});
