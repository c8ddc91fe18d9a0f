import {randomUUID} from 'node:crypto';
import {getSampleDocuments} from '../../dev/samples/documents';
import {SAMPLE_GROUND} from '../../dev/samples/ground';
import {dumpDatabase} from './support/database';
import {expect, test} from './support/fixtures';
import {TODAY} from './support/PreviewApp';

const PASSPHRASE = 'el jabalí cruza la traviesa';
const SYNC_WAIT = {timeout: 60_000};
const JPEG_HEADER = Buffer.from('\xff\xd8\xff\xe0\x00\x10JFIF', 'latin1');
const {licence, insurance} = getSampleDocuments(TODAY);

function pressButton(app, name) {
  return app.screen.getByRole('button', {name}).click();
}

async function finishSetup(app) {
  await expect(app.screen.getByText('Al día', {exact: true})).toBeVisible(
    SYNC_WAIT,
  );
  await pressButton(app, 'Continuar');
  await expect(app.screen.getByText('Copia al día')).toBeVisible();
}

async function openSyncedPhone(openApp, appleSubject) {
  const app = await openApp({
    appleSubject,
    sampleData: [licence, insurance, SAMPLE_GROUND],
  });
  await pressButton(app, 'Sin copia');
  await pressButton(app, 'Iniciar sesión con Apple');
  await app.screen.getByLabel('Tu frase').fill(PASSPHRASE);
  await app.screen.getByLabel('Repite la frase').fill(PASSPHRASE);
  await pressButton(app, 'Guardar la frase');
  await finishSetup(app);
  return app;
}

/** The sources of the photos that Inspection shows for its first two documents. */
async function readInspectionPhotos(app) {
  await pressButton(app, /Inspección/);
  const photos = app.screen.locator('img[src^="data:image/jpeg"]');
  await expect(photos).toHaveCount(licence.photoCount + insurance.photoCount);
  return photos.evaluateAll(images => images.map(image => image.src));
}

test('a second phone restores the documents and shows them offline', async ({
  openApp,
}) => {
  const appleSubject = randomUUID();
  const firstPhone = await openSyncedPhone(openApp, appleSubject);
  const secondPhone = await openApp({appleSubject, isFirstLaunch: true});

  await pressButton(secondPhone, 'Iniciar sesión con Apple');
  await secondPhone.screen.getByLabel('Tu frase').fill(PASSPHRASE);
  await pressButton(secondPhone, 'Abrir mi copia');
  await finishSetup(secondPhone);
  await secondPhone.updateSettings({isAirplaneMode: true});
  await secondPhone.restart();

  expect(await readInspectionPhotos(secondPhone)).toEqual(
    await readInspectionPhotos(firstPhone),
  );
  await expect(secondPhone.screen.getByText(licence.number)).toBeVisible();
});

test('a dump of the database holds no plaintext and no key', async ({
  openApp,
}) => {
  const app = await openSyncedPhone(openApp, randomUUID());
  const {keys, remoteKey} = await app.evaluate(async ({services, store}) => {
    const photos = Object.values(store.getState().documents.entities).flatMap(
      document => document.photos,
    );
    const deviceKey = await services.secureStorage.getItem('deviceKey');
    const accountKey = JSON.parse(
      await services.secureStorage.getItem('accountKey'),
    ).key;
    return {
      keys: [deviceKey, accountKey, ...photos.map(photo => photo.key)],
      remoteKey: photos[0].remoteKey,
    };
  });
  const secrets = [
    ...[
      licence.holderName,
      licence.number,
      String(SAMPLE_GROUND.stands[0].lat),
      PASSPHRASE,
      ...keys,
    ].map(text => Buffer.from(text)),
    ...keys.map(key => Buffer.from(key, 'base64')),
    JPEG_HEADER,
  ];

  const dump = dumpDatabase();

  // The dump prints files in hexadecimal, and records in base64.
  const cells = dump
    .split(/\s/)
    .map(cell =>
      cell.startsWith('\\\\x')
        ? Buffer.from(cell.slice(3), 'hex')
        : Buffer.from(cell, 'base64'),
    );
  const content = Buffer.concat([Buffer.from(dump), ...cells]);
  expect(dump).toContain(remoteKey);
  expect(secrets.filter(secret => content.includes(secret))).toEqual([]);
});
