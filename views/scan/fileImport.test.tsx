import {utf8fromString} from '@exodus/bytes/utf8.js';
import {encodeFakePdf} from '../../dev/fakes/pdf';
import {buildJpegImage} from '../../test/support/builders';
import {
  getDocuments,
  getTemporaryFileNames,
  startAddingDocument,
} from '../../test/support/documentSteps';
import {renderApp} from '../../test/support/renderApp';

const LICENCE_PAGE = buildJpegImage({width: 595, height: 842});
const TEXT_FILE = utf8fromString('Esto es un texto');

function buildPdf(pageCount) {
  const otherPages = Array.from({length: pageCount - 1}, () =>
    buildJpegImage(),
  );
  return encodeFakePdf([LICENCE_PAGE, ...otherPages]);
}

async function renderLicenceApp() {
  const app = await renderApp();
  app.services.textRecognition.setLines(LICENCE_PAGE, [
    'LICENCIA DE CAZA',
    'Válida hasta 12/05/2027',
  ]);
  return app;
}

async function importFile(bytes, app) {
  app ??= await renderLicenceApp();
  app.services.pickers.queueFile(bytes);
  await startAddingDocument(app, /^Elegir un archivo/);
  return app;
}

async function importFromLibrary(images) {
  const app = await renderLicenceApp();
  app.services.pickers.queueImages(images);
  await startAddingDocument(app, 'Elegir de la galería');
  return app;
}

describe.each([
  ['a one-page PDF', buildPdf(1), 2000],
  ['an image', LICENCE_PAGE.bytes, 842],
])('%s', (_name, bytes, expectedHeight) => {
  it('becomes a recognised photo without any choice', async () => {
    const app = await importFile(bytes);

    await app.press('Guardar');

    expect(getDocuments(app)).toMatchObject([
      {expiryDate: '2027-05-12', photos: [{height: expectedHeight}]},
    ]);
  });

  it('leaves no temporary file', async () => {
    const app = await importFile(bytes);

    expect(getTemporaryFileNames(app)).toEqual([]);
  });
});

describe.each([
  [
    'a password-protected PDF',
    encodeFakePdf([LICENCE_PAGE], {isEncrypted: true}),
    'El PDF tiene contraseña',
  ],
  ['a truncated PDF', buildPdf(2).slice(0, 40), 'El PDF está dañado'],
  ['a text file', TEXT_FILE, 'no es un PDF ni una foto'],
  ['an empty file', new Uint8Array(), 'no es un PDF ni una foto'],
  ['a large file', new Uint8Array(20 * 1024 * 1024 + 1), 'pesa más de 20 MB'],
])('%s', (_name, bytes, expectedCause) => {
  it('is refused with its cause', async () => {
    const app = await importFile(bytes);

    expect((await app.findDialog()).message).toContain(expectedCause);
  });

  it('leaves no temporary file', async () => {
    const app = await importFile(bytes);

    expect(getTemporaryFileNames(app)).toEqual([]);
  });
});

describe('a PDF of several pages', () => {
  it('saves the chosen pages in page order', async () => {
    const app = await importFile(buildPdf(3));
    await app.press('Página 1');
    await app.press('Página 3');
    await app.press('Página 1');
    await app.press('Usar 2 páginas');

    await app.press('Guardar');

    expect(getDocuments(app)[0].photos.map(({width}) => width)).toEqual([
      1413, 2000,
    ]);
  });

  it('allows no seventh page', async () => {
    const app = await importFile(buildPdf(8));

    for (const position of [2, 3, 4, 5, 6, 7]) {
      await app.press(`Página ${position}`);
    }

    expect(app.getByText('Usar 6 páginas')).toBeVisible();
  });

  it('shows only the first of 200 pages until it is scrolled', async () => {
    const app = await importFile(buildPdf(200));

    expect(app.getAllByRole('checkbox')).toHaveLength(8);
  });

  it('is closed and removed when the choice is cancelled', async () => {
    const app = await importFile(buildPdf(3));

    await app.pressBack();

    expect(app.services.pdf.openFileCount).toBe(0);
    expect(getTemporaryFileNames(app)).toEqual([]);
  });

  it('is removed at the next launch after a crash', async () => {
    const app = await renderApp();
    await app.stopApp();
    await app.services.fileSystem.temporaryFiles.write('picked', buildPdf(3));

    await app.restartApp();

    expect(getTemporaryFileNames(app)).toEqual([]);
  });
});

it('says that the disk is too full to copy a file', async () => {
  const app = await renderApp();
  await app.pressTab('Documentos');
  app.services.storageFaults.isDiskFull = true;

  await importFile(buildPdf(1), app);

  expect((await app.findDialog()).message).toContain('No queda espacio');
});

describe('a library selection with a non-image file', () => {
  const selection = [{bytes: TEXT_FILE}, LICENCE_PAGE];

  it('names the cause', async () => {
    const app = await importFromLibrary(selection);

    expect(await app.findDialog()).toMatchObject({
      title: 'Una foto no se ha podido añadir',
      message: 'Ese archivo no es una foto, o está dañado. Elige otro.',
    });
  });

  it('keeps the other photos', async () => {
    const app = await importFromLibrary(selection);
    await app.answerDialog('Entendido');

    await app.press('Guardar');

    expect(getDocuments(app)[0].photos).toHaveLength(1);
  });

  it('leaves no temporary file', async () => {
    const app = await importFromLibrary(selection);

    expect(getTemporaryFileNames(app)).toEqual([]);
  });
});
