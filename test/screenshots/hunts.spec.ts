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

function press(app: PreviewApp, name: string | RegExp) {
  return app.screen.getByRole('button', {name}).first().click();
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
  await press(app, /Montería El Robledo/);
  await captureScreen('hunts-detail');
  await press(app, /Mi puesto/);
  await captureScreen('hunts-stand-sheet');
  await app.pressBack();
  await press(app, 'Editar');
  await captureScreen('hunts-edit');
  await scrollTo(app, 'Normas');
  await captureScreen('hunts-edit-end');
  await press(app, /^Especies/);
  await captureScreen('hunts-species-sheet');
  await app.screen.getByLabel('Busca o escribe').fill('pato');
  await captureScreen('hunts-species-search');
});

test('day report', async ({openApp, captureScreen}) => {
  const app = await openApp({sampleData: true});
  await app.selectTab('Cacerías');
  await press(app, /Batida Los Quejigos/);
  await captureScreen('hunts-detail-started');
  await press(app, 'Escribir parte');
  await captureScreen('reports-new');
  await app.pressBack();
  await press(app, 'Volver');
  await press(app, /Montería La Umbría/);
  await captureScreen('reports-detail');
  await press(app, 'Editar parte');
  await captureScreen('reports-edit');
  await press(app, 'Ver la foto 2 de 6');
  await captureScreen('reports-viewer');
});

test('no hunts', async ({openApp, captureScreen}) => {
  const app = await openApp();
  await captureScreen('hunts-home-empty');
  await app.selectTab('Cacerías');
  await captureScreen('hunts-empty');
  await press(app, 'Apuntar una cacería');
  await press(app, 'Guardar');
  await expect(app.screen.getByText('Ponle un nombre')).toBeVisible();
  await captureScreen('hunts-edit-invalid');
  await press(app, /^Mi puesto/);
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
  await press(app, /Navalejemplo/);
  await captureScreen('hunts-detail-warnings');
  await scrollTo(app, 'Mi puesto');
  await captureScreen('hunts-detail-warnings-end');
  await press(app, 'Volver');
  await press(app, /Valdelacasa/);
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
  await press(app, /Guardado el/);
  await captureScreen('reports-orphan');
  await press(app, 'Volver');
  await press(app, /Montería La Umbría/);
  await captureScreen('reports-second');
});
