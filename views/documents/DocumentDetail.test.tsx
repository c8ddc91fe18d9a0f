import {METADATA_KEYS} from '../../persistence/storageKeys';
import {deleteRecord} from '../../store/records';
import {buildDocument, buildJpegImage} from '../../test/support/builders';
import {
  getDocuments,
  photographFront,
  renderDocumentDetail,
} from '../../test/support/documentSteps';
import {renderApp} from '../../test/support/renderApp';
import {documentDetailScreen} from './screens';

/** Without its file, a photo is pending on a phone that syncs, and otherwise lost. */
async function renderWithoutPhotoFile({hasSynced}) {
  const document = buildDocument({photos: [buildJpegImage()]});
  const app = await renderApp({records: [document]});
  app.services.fileSystem.files.entries.clear();
  if (hasSynced) {
    await app.services.keyValueStorage.setItem(METADATA_KEYS.ownerUserId, 'id');
  }
  await app.openScreen(documentDetailScreen, {documentId: document.id});
  return app;
}

it('says so when the document disappears', async () => {
  const document = buildDocument();
  const app = await renderDocumentDetail(document);

  await app.run(() => app.store.dispatch(deleteRecord(document)));

  expect(app.getByText('Este documento ya no está')).toBeOnTheScreen();
});

it('opens the viewer on the pressed photo', async () => {
  const photos = [buildJpegImage(), buildJpegImage()];
  const app = await renderDocumentDetail(buildDocument({photos}));

  await app.press('Ampliar: Reverso');

  expect(app.getByRole('heading', {name: 'Foto 2 de 2'})).toBeOnTheScreen();
});

describe.each([
  ['Anverso: foto en camino', true],
  ['Anverso: foto perdida', false],
])('with "%s"', (notice, hasSynced) => {
  it('replaces the photo from that notice', async () => {
    const app = await renderWithoutPhotoFile({hasSynced});
    await app.press(new RegExp(notice));
    await app.press('Anverso: ver o cambiar');
    await app.press('Sustituir foto');
    await photographFront(app, []);

    await app.press('Guardar');

    expect(app.getScreenName()).toBe('DocumentDetail');
    expect(app.queryByText(notice)).toBeNull();
  });
});

describe('a deletion that fails', () => {
  async function deleteOnFullDisk() {
    const app = await renderDocumentDetail(buildDocument());
    app.services.storageFaults.isDiskFull = true;
    await app.press('Borrar documento');
    await app.answerDialog('Borrar');
    return app;
  }

  it('is reported', async () => {
    const app = await deleteOnFullDisk();

    expect(await app.findDialog()).toMatchObject({title: 'No se ha borrado'});
  });

  it('keeps the document', async () => {
    const app = await deleteOnFullDisk();

    expect(getDocuments(app)).toHaveLength(1);
  });
});
