import {waitFor} from '@testing-library/react-native';
import {unzipSync} from 'fflate';
import {Platform} from 'react-native';
import type {Draft} from '../../domain/records';
import {buildDrafts, getPhotoPath} from '../../test/formats/support/archive';
import {getTemporaryFileNames} from '../../test/support/documentSteps';
import {renderApp, type RenderedApp} from '../../test/support/renderApp';

async function openExport(records: Draft[] = buildDrafts()) {
  const app = await renderApp({records});
  await app.pressTab('Ajustes');
  await app.press('Exportar todo');
  return app;
}

async function createExport(app: RenderedApp) {
  await app.press('Crear la copia');
  await app.findByText(/^Copia (lista|entregada)$/);
  await app.waitForIdle();
}

/** Returns the function that lets the export continue after its first entry. */
function pauseExport({services: {fileSystem}}: RenderedApp) {
  const {append} = fileSystem.temporaryFiles;
  let resume = () => {};
  const resumption = new Promise<void>(resolve => (resume = resolve));
  fileSystem.temporaryFiles.append = async (path, bytes) => {
    await resumption;
    await append(path, bytes);
  };
  return resume;
}

afterEach(() => jest.restoreAllMocks());

describe('the export screen', () => {
  it('says that the copy is not encrypted', async () => {
    const app = await openExport();

    expect(await app.findByText('La copia no va cifrada')).toBeTruthy();
  });

  it('writes no file before the user agrees', async () => {
    const app = await openExport();

    await app.findByText('Crear la copia');

    expect(getTemporaryFileNames(app)).toEqual([]);
  });

  it('shares one ZIP whose files are named after their records', async () => {
    const app = await openExport();

    await createExport(app);

    const [{path, mimeType, bytes}] = app.services.system.sharedFiles;
    expect([path, mimeType, ...Object.keys(unzipSync(bytes))]).toEqual([
      'export/morral-2027-01-15.zip',
      'application/zip',
      'cotos/Coto-El-Ejemplo.geojson',
      'documentos/Licencia-de-caza-Castilla-La-Mancha_1.jpg',
      'documentos/Licencia-de-caza-Castilla-La-Mancha_2.jpg',
      'partes/2027-01-23-Monteria-de-Los-Ejemplos_1.jpg',
      'morral.json',
    ]);
  });

  it('has nothing to export on an empty phone', async () => {
    const app = await openExport([]);

    expect(await app.findByText('Aún no hay nada que exportar')).toBeTruthy();
  });

  it('names the document of a lost photo', async () => {
    const app = await openExport();
    app.services.fileSystem.files.entries.delete(getPhotoPath(app.records[0]));

    await app.press('Crear la copia');

    expect(
      await app.findByText(
        'No va en la copia. Es de «Licencia de caza · Castilla-La Mancha».',
      ),
    ).toBeTruthy();
  });

  it('says how much space to free', async () => {
    const app = await openExport();
    app.services.fileSystem.freeBytes = 20_000_000;

    await app.press('Crear la copia');

    expect(await app.findByText(/Libera al menos 30 MB/)).toBeTruthy();
  });

  it('shows progress', async () => {
    const app = await openExport();
    pauseExport(app);

    await app.press('Crear la copia');

    expect(await app.findByText('Foto 1 de 3')).toBeTruthy();
  });

  it('keeps the display on', async () => {
    const app = await openExport();
    pauseExport(app);

    await app.press('Crear la copia');

    expect(app.services.screen.isKeptAwake).toBe(true);
  });

  it.each(['Cancelar', 'Cerrar'])(
    'leaves and shares no file after %s during the export',
    async button => {
      const app = await openExport();
      const resume = pauseExport(app);
      await app.press('Crear la copia');

      await app.press(button);
      await app.run(resume);

      await waitFor(() => expect(getTemporaryFileNames(app)).toEqual([]));
      expect(app.services.system.sharedFiles).toEqual([]);
    },
  );

  it('opens the share sheet again after it was dismissed', async () => {
    const app = await openExport();
    app.services.system.shareOutcome = 'cancel';
    await createExport(app);
    app.services.system.shareOutcome = 'success';

    await app.press('Guardar o enviar');

    expect(app.services.system.sharedFiles).toHaveLength(1);
  });
});

describe('the unencrypted file', () => {
  it.each([
    ['ios', 'success', []],
    ['android', 'cancel', []],
    ['android', 'success', ['export/morral-2027-01-15.zip']],
  ] as const)(
    'on %s, after a share with outcome %s, leaves %j on closing',
    async (os, shareOutcome, expected) => {
      const app = await openExport();
      app.services.system.shareOutcome = shareOutcome;
      await createExport(app);
      jest.replaceProperty(Platform, 'OS', os);

      await app.press('Cerrar');

      expect(getTemporaryFileNames(app)).toEqual(expected);
    },
  );

  it('is removed by the next launch on Android', async () => {
    const app = await openExport();
    await createExport(app);
    jest.replaceProperty(Platform, 'OS', 'android');

    await app.restartApp();

    expect(getTemporaryFileNames(app)).toEqual([]);
  });
});
