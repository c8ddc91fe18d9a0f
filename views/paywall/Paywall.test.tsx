import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {selectPlan} from '../../store/plan';
import {buildDocument} from '../../test/support/builders';
import {leaveAppFor} from '../../test/support/lifecycle';
import {renderApp} from '../../test/support/renderApp';
import {paywallScreen} from './screens';

const DAY_MS = 86_400_000;

async function openPaywall(billingState = {}, records = []) {
  const services = createFakeServices();
  services.billing.setState(billingState);
  const app = await renderApp({services, records});
  await app.openScreen(paywallScreen);
  return app;
}

const getPlan = app => selectPlan(app.store.getState());

it("shows the store's prices", async () => {
  const app = await openPaywall();

  expect(app.getByText('19,99 €/año')).toBeVisible();
  expect(app.getByText('2,99 €/mes')).toBeVisible();
});

it('sells the plan without a trial when the trial is used', async () => {
  const app = await openPaywall({hasUsedTrial: true});

  await app.press('Suscribirme');

  expect(getPlan(app)).toBe('plus');
});

it.each([
  ['cancel', /Has cancelado la compra/],
  ['failure', /No se ha podido completar la compra/],
])('keeps the free plan after a %s', async (outcome, expectedMessage) => {
  const app = await openPaywall({outcome});

  await app.press('Probar 7 días gratis');

  expect(app.getByText(expectedMessage)).toBeVisible();
  expect(getPlan(app)).toBe('free');
});

it('loads the prices on a retry after the store was unavailable', async () => {
  const app = await openPaywall({outcome: 'unavailable'});
  app.services.billing.setState({outcome: 'success'});

  await app.press('Reintentar');

  expect(app.getByText('19,99 €/año')).toBeVisible();
});

it('says when there is nothing to restore', async () => {
  const app = await openPaywall();

  await app.press('Restaurar');

  expect(app.getByText(/ningún plan activo que restaurar/)).toBeVisible();
});

it('restores a plan bought on another phone', async () => {
  const entitlement = {plan: 'plus', expiresAt: Date.parse('2028-01-01')};
  const app = await openPaywall({entitlement, needsRestore: true});

  await app.press('Restaurar');

  expect(getPlan(app)).toBe('plus');
});

describe('while the store is unreachable', () => {
  async function restartWithCachedTrial() {
    const app = await openPaywall();
    await app.press('Probar 7 días gratis');
    app.services.billing.setState({outcome: 'unavailable'});
    await app.restartApp();
    return app;
  }

  it('keeps the cached plan', async () => {
    expect(getPlan(await restartWithCachedTrial())).toBe('trial');
  });

  it('ends the cached plan when it expires', async () => {
    const app = await restartWithCachedTrial();

    await leaveAppFor(app, 8 * DAY_MS);

    expect(getPlan(app)).toBe('free');
  });
});

it('shows every document in Inspection after a lapse', async () => {
  const app = await renderApp({
    records: Array.from({length: 8}, () => buildDocument()),
  });

  await app.press(/Inspección/);

  expect(app.getByText(/1 de 8/)).toBeVisible();
});
