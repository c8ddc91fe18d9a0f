import {SAMPLE_GROUND, SAMPLE_POSITIONS} from '../../dev/samples/ground';
import {expect, test} from './support/fixtures';

const SMALL_GROUND = {
  ...SAMPLE_GROUND,
  boundary: null,
  stands: SAMPLE_GROUND.stands.filter(({name}) => name === '14'),
};

async function openDownload(openApp) {
  const app = await openApp({
    sampleData: [SMALL_GROUND],
    position: SAMPLE_POSITIONS.inside,
  });
  await app.selectTab('Mapa');
  await app.screen.getByRole('button', {name: 'Descargar el mapa'}).click();
  return app;
}

test('a downloaded ground shows its tiles, stand and GPS dot in airplane mode after a reload', async ({
  openApp,
}) => {
  const app = await openDownload(openApp);
  await app.screen
    .getByRole('button', {name: 'Descargar', exact: true})
    .click();
  await app.screen
    .getByRole('button', {name: 'Listo'})
    .click({timeout: 60_000});
  await app.updateSettings({isAirplaneMode: true});
  await app.page.route('**/tiles/*/*/*.png', route => route.abort());

  await app.restart();
  await app.selectTab('Mapa');
  await app.screen.getByRole('button', {name: 'Puesto 14'}).click();

  await expect(
    app.screen.locator('img[src^="blob:"]').first(),
  ).toHaveJSProperty('naturalWidth', 256);
  await expect(
    app.screen.getByRole('img', {name: 'Tu posición'}),
  ).toBeVisible();
  await expect(app.screen.getByText('420 m al noreste')).toBeVisible();
});

test('dragging a corner changes the estimate', async ({openApp}) => {
  const app = await openDownload(openApp);
  const estimate = app.screen.getByText(/^Unos /);
  const presetText = await estimate.innerText();

  await app.screen
    .getByRole('button', {name: 'Esquina noreste'})
    .dragTo(app.screen.getByRole('img', {name: 'Puesto 14'}), {
      force: true,
      steps: 5,
    });

  await expect(estimate).not.toHaveText(presetText);
});
