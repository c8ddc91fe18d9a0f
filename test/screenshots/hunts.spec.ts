import {getSampleDocuments} from '../../dev/samples/documents';
import {SAMPLE_GROUND} from '../../dev/samples/ground';
import {getSampleDayReports, getSampleHunts} from '../../dev/samples/hunts';
import {getSampleId} from '../../dev/samples/sampleRecord';
import {type PreviewApp, TODAY} from '../e2e/support/PreviewApp';
import {expect, test} from './support/fixtures';

const LONG_NAME =
  'Montería de la Sociedad de Cazadores de Navalejemplo del Río';

const [nextHunt, laterHunt, , reportedHunt] = getSampleHunts(TODAY);
const [report] = getSampleDayReports();
const {licence, expiredLicence, insurance} = getSampleDocuments(TODAY);

/** Resolves once another screen is on top, since each one loads on demand. */
async function navigate(app: PreviewApp, buttonName: string | RegExp) {
  const previousScreen = await app.screen.elementHandle();
  await app.screen.getByRole('button', {name: buttonName}).first().click();
  await expect
    .poll(() =>
      app.screen.evaluate((screen, other) => screen === other, previousScreen),
    )
    .toBe(false);
}

function scrollTo(app: PreviewApp, text: string) {
  return app.screen
    .getByText(text)
    .first()
    .evaluate(element => element.scrollIntoView());
}

test('upcoming hunt', async ({openApp, captureScreen}) => {
  const app = await openApp({sampleData: true});
  await scrollTo(app, 'Próxima cacería');
  await captureScreen('hunts-home');
  await app.selectTab('Cacerías');
  await captureScreen('hunts-list');
  await navigate(app, /Montería El Robledo/);
  await app.screen.getByTestId('map-view').waitFor();
  await captureScreen('hunts-detail');
  await navigate(app, /Mi puesto/);
  await captureScreen('hunts-stand-sheet');
  await navigate(app, 'Cerrar');
  await navigate(app, 'Editar');
  await captureScreen('hunts-edit');
  await scrollTo(app, 'Normas');
  await captureScreen('hunts-edit-end');
  await navigate(app, /^Especies/);
  await captureScreen('hunts-species-sheet');
  await app.screen.getByLabel('Busca o escribe').fill('pato');
  await captureScreen('hunts-species-search');
});

test('day report', async ({openApp, captureScreen}) => {
  const app = await openApp({sampleData: true});
  await app.selectTab('Cacerías');
  await navigate(app, /Batida Los Quejigos/);
  await captureScreen('hunts-detail-started');
  await navigate(app, 'Escribir parte');
  await captureScreen('reports-new');
  await navigate(app, 'Cerrar');
  await navigate(app, 'Volver');
  await navigate(app, /Montería La Umbría/);
  await captureScreen('reports-detail');
  await navigate(app, 'Editar parte');
  await captureScreen('reports-edit');
  await navigate(app, 'Ver la foto 2 de 6');
  await captureScreen('reports-viewer');
});

test('no hunts', async ({openApp, captureScreen}) => {
  const app = await openApp();
  await captureScreen('hunts-home-empty');
  await app.selectTab('Cacerías');
  await captureScreen('hunts-empty');
  await navigate(app, 'Apuntar una cacería');
  await app.screen.getByRole('button', {name: 'Guardar'}).click();
  await expect(app.screen.getByText('Ponle un nombre')).toBeVisible();
  await captureScreen('hunts-edit-invalid');
  await navigate(app, /^Mi puesto/);
  await app.screen.getByLabel('Número o nombre').fill('Traviesa 3');
  await captureScreen('hunts-stand-typed');
});

test('warnings and long names', async ({openApp, captureScreen}) => {
  const app = await openApp({
    now: '2027-01-16T11:00',
    sampleData: [
      expiredLicence,
      {...licence, region: null},
      {...insurance, expiryDate: '2027-01-12'},
      {...SAMPLE_GROUND, name: LONG_NAME, region: 'ES-EX'},
      {...nextHunt, title: LONG_NAME, organiser: LONG_NAME},
      {...laterHunt, groundId: getSampleId(999)},
    ],
  });
  await scrollTo(app, 'Cacería de hoy');
  await captureScreen('hunts-home-today');
  await app.selectTab('Cacerías');
  await captureScreen('hunts-list-today');
  await navigate(app, /Navalejemplo/);
  await captureScreen('hunts-detail-warnings');
  await scrollTo(app, 'Mi puesto');
  await captureScreen('hunts-detail-warnings-end');
  await navigate(app, 'Volver');
  await navigate(app, /Valdelacasa/);
  await captureScreen('hunts-detail-deleted-ground');
});

test('reports from another phone', async ({openApp, captureScreen}) => {
  const takes = ['Perdiz roja', 'Paloma torcaz', 'Codorniz', 'Zorzal'].map(
    (species, index) => ({species, count: 12 - index, tagNumber: null}),
  );
  const app = await openApp({
    sampleData: [
      reportedHunt,
      {...report, photoCount: 0},
      {...report, id: getSampleId(901), takes, notes: '', photoCount: 0},
      {
        ...report,
        id: getSampleId(902),
        huntId: getSampleId(999),
        takes: [{species: 'Ciervo', count: 1, tagNumber: 'CM-004512'}],
        photoCount: 2,
      },
    ],
  });
  await app.selectTab('Cacerías');
  await captureScreen('reports-list');
  await navigate(app, /Guardado el/);
  await captureScreen('reports-orphan');
  await navigate(app, 'Volver');
  await navigate(app, /Montería La Umbría/);
  await captureScreen('reports-second');
});
