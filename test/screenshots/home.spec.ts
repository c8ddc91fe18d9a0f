import {getSampleDocuments} from '../../dev/samples/documents';
import {TODAY} from '../e2e/support/PreviewApp';
import {expect, test} from './support/fixtures';

const LONG_NAME =
  'María de las Mercedes Ejemplo de la Muestra y Ruiz de Prueba';

test('welcome and empty home', async ({openApp, captureScreen}) => {
  const app = await openApp({isFirstLaunch: true, isAirplaneMode: true});
  await captureScreen('welcome');
  await app.screen
    .getByRole('button', {name: 'Iniciar sesión con Apple'})
    .click();
  await captureScreen('welcome-offline');
  await app.screen.getByRole('button', {name: 'Continuar sin cuenta'}).click();
  await captureScreen('home-empty');
  await app.screen.getByRole('button', {name: /Inspección/}).click();
  await captureScreen('inspection-empty');
});

test('home and inspection', async ({openApp, captureScreen}) => {
  const app = await openApp({sampleData: true});
  await captureScreen('home');
  await app.screen.getByRole('button', {name: /Inspección/}).click();
  await captureScreen('inspection');
  await app.screen.getByRole('img').first().dblclick();
  await captureScreen('inspection-zoomed');
  await app.screen.getByRole('tab', {name: /caducado/}).click();
  await captureScreen('inspection-expired');
});

test('long text and denied notifications', async ({openApp, captureScreen}) => {
  const {insurance} = getSampleDocuments(TODAY);
  const app = await openApp({
    sampleData: [
      {...insurance, title: LONG_NAME, holderName: LONG_NAME, photoCount: 0},
    ],
    notificationPermission: 'denied',
  });
  await captureScreen('home-notifications-denied');
  await app.screen.getByRole('button', {name: /Inspección/}).click();
  await captureScreen('inspection-no-photo');
});

test('recovery', async ({openApp, captureScreen}) => {
  const app = await openApp({sampleData: [getSampleDocuments(TODAY).licence]});
  await app.evaluate(({services}) =>
    services.secureStorage.removeItem('deviceKey'),
  );
  await app.restart();
  await expect(
    app.screen.getByText('No podemos abrir tus datos'),
  ).toBeVisible();
  await captureScreen('recovery');
});

test('date sheet and screen error', async ({openApp, captureScreen}) => {
  const app = await openApp();
  await app.screen.getByRole('button', {name: /Apunta la próxima/}).click();
  await app.screen.getByRole('button', {name: /^Fecha/}).click();
  await captureScreen('date-sheet');
  await app.pressBack();
  await app.pressBack();
  await app.evaluate(({services}) => {
    Object.defineProperty(services.system, 'appVersion', {
      get() {
        throw new Error('Injected rendering failure');
      },
    });
  });
  await app.selectTab('Ajustes');
  await expect(app.screen.getByText('Esta pantalla ha fallado')).toBeVisible();
  await captureScreen('screen-error');
});
