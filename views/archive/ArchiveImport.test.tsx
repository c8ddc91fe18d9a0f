import {AppError} from '../../domain/errors';
import {selectDocumentCount} from '../../store/documents';
import {
  buildDrafts,
  editManifest,
  exportZip,
  openPhone,
  readContent,
} from '../../test/formats/support/archive';
import {buildDocument} from '../../test/support/builders';
import {renderApp, type RenderedApp} from '../../test/support/renderApp';

async function openImport() {
  const app = await renderApp();
  await app.pressTab('Ajustes');
  await app.press('Importar una copia');
  return app;
}

async function importOnEmptyPhone(zip: Uint8Array) {
  const app = await openImport();
  app.services.pickers.queueFile(zip);
  await app.press('Elegir el archivo');
  return app;
}

async function readStoredContent(app: RenderedApp) {
  return readContent(await openPhone([], app.services));
}

let zip: Uint8Array;

beforeAll(async () => {
  zip = await exportZip(await openPhone(buildDrafts()));
});

describe('the import screen', () => {
  it('gives an empty phone the records and photos of an export', async () => {
    const source = await renderApp({records: buildDrafts()});
    await source.pressTab('Ajustes');
    await source.press('Exportar todo');
    await source.press('Crear la copia');
    await source.findByText('Copia entregada');

    const target = await importOnEmptyPhone(
      source.services.system.sharedFiles[0].bytes,
    );

    await target.findByText('Copia importada');
    const content = await readStoredContent(target);
    expect(Object.keys(content)).toHaveLength(4);
    expect(content).toEqual(await readStoredContent(source));
  });

  it('reports what it added', async () => {
    const app = await importOnEmptyPhone(zip);

    const rows = await app.findAllByText(/nuev/);

    expect(rows.map(row => row.props.children)).toEqual([
      '1 nuevo',
      '1 nueva',
      '1 nuevo',
      '1 nuevo',
      '3 nuevas',
    ]);
  });

  it('restores eight documents on the free plan', async () => {
    const documents = Array.from({length: 8}, () => buildDocument());

    const app = await importOnEmptyPhone(
      await exportZip(await openPhone(documents)),
    );

    await app.findByText('8 nuevos');
    expect(selectDocumentCount(app.store.getState())).toBe(8);
  });

  it('schedules the reminders of the imported documents', async () => {
    const app = await importOnEmptyPhone(zip);

    await app.findByText('Copia importada');

    expect(app.services.notifications.getScheduled()).not.toEqual([]);
  });

  it('asks for an update when the archive has a newer version', async () => {
    const app = await importOnEmptyPhone(
      editManifest(zip, manifest => (manifest.formatVersion = 2)),
    );

    expect(await app.findByText(/Actualiza la app/)).toBeTruthy();
  });

  it('names the cause when the file is too large', async () => {
    const app = await openImport();
    app.services.pickers.pickFile = () =>
      Promise.reject(new AppError('fileTooLarge', 'exceeds maxBytes'));

    await app.press('Elegir el archivo');

    expect(await app.findByText(/demasiado grande para ser/)).toBeTruthy();
  });

  it('returns to the start when no file is picked', async () => {
    const app = await openImport();

    await app.press('Elegir el archivo');

    expect(app.getByText('Trae tus datos a este móvil')).toBeTruthy();
  });

  it.each([
    ['Copia importada', 0],
    ['Tus datos no han cambiado.', 100],
  ])(
    'removes the picked copy before it shows "%s"',
    async (text, lostBytes) => {
      const app = await importOnEmptyPhone(
        zip.slice(0, zip.length - lostBytes),
      );

      await app.findByText(text);

      expect(app.services.fileSystem.temporaryFiles.dump()).toEqual({});
    },
  );
});
