import {expect, test} from './support/fixtures';

test('settings', async ({openApp, captureScreen}) => {
  const app = await openApp();
  await app.selectTab('Ajustes');
  await captureScreen('settings');
  for (const [name, screenshotName] of [
    [/Hora de los avisos/, 'settings-hour'],
    [/Tema/, 'settings-theme'],
    [/Borrar todos los datos/, 'settings-delete'],
    [/Política de privacidad/, 'settings-privacy'],
    [/Licencias/, 'settings-licences'],
  ]) {
    await app.screen.getByRole('button', {name}).click();
    await captureScreen(screenshotName);
    await app.pressBack();
  }
  await captureScreen('settings-end');
});

test('lock', async ({openApp, captureScreen}) => {
  const app = await openApp();
  await app.selectTab('Ajustes');
  await app.screen.getByRole('switch').click();
  await expect(app.screen.getByRole('switch')).toBeChecked();
  await captureScreen('settings-lock-on');
  await app.updateSettings({biometricsOutcome: 'failure'});
  await app.restart();
  await captureScreen('lock');
});

test('paywall', async ({openApp, captureScreen}) => {
  const app = await openApp({billing: {outcome: 'unavailable'}});
  const pressButton = name => app.screen.getByRole('button', {name}).click();
  const setOutcome = outcome =>
    app.evaluate(
      ({services}, value) => services.billing.setState({outcome: value}),
      outcome,
    );

  await pressButton(/Plan gratuito/);
  await captureScreen('paywall-unavailable');
  await setOutcome('failure');
  await pressButton('Reintentar');
  await captureScreen('paywall');
  await pressButton('Probar 7 días gratis');
  await captureScreen('paywall-failed');
  await setOutcome('success');
  await pressButton('Restaurar');
  await captureScreen('paywall-nothing-to-restore');
  await pressButton('Probar 7 días gratis');
  await captureScreen('paywall-active');
});

test('licence text and loading prices', async ({openApp, captureScreen}) => {
  const app = await openApp();
  await app.evaluate(({services}) => {
    services.billing.getProducts = () => new Promise(() => {});
  });
  await app.screen.getByRole('button', {name: /Plan gratuito/}).click();
  await expect(app.screen.getByText('Consultando los precios…')).toBeVisible();
  await captureScreen('paywall-loading');
  await app.pressBack();
  await app.selectTab('Ajustes');
  await app.screen.getByRole('button', {name: /Licencias/}).click();
  await app.screen.getByRole('button', {name: /Bitter/}).click();
  await captureScreen('settings-licence-text');
});
