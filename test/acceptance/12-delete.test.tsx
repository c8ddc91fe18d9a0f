import {buildDocument, buildJpegImage} from '../support/builders';
import {getDocuments, getReminderTimes} from '../support/documentSteps';
import {renderApp} from '../support/renderApp';

async function startDeletingLicence() {
  const app = await renderApp({
    records: [
      buildDocument({expiryDate: '2027-04-15', photos: [buildJpegImage()]}),
      buildDocument({
        type: 'insurance',
        region: null,
        expiryDate: '2027-01-20',
      }),
    ],
  });
  await app.pressTab('Documentos');
  await app.press(/^Castilla-La Mancha/);
  await app.press('Borrar documento');
  return app;
}

it('names the document in the confirmation', async () => {
  const app = await startDeletingLicence();

  expect(await app.findDialog()).toMatchObject({
    title: '¿Borrar «Licencia de caza · Castilla-La Mancha»?',
  });
});

it('removes the document from the list', async () => {
  const app = await startDeletingLicence();

  await app.answerDialog('Borrar');

  expect(
    app.getByText('1 de 6 documentos del plan gratuito'),
  ).toBeOnTheScreen();
  expect(app.queryByText('Castilla-La Mancha')).toBeNull();
});

it("cancels its reminders and keeps the other document's", async () => {
  const app = await startDeletingLicence();

  await app.answerDialog('Borrar');

  expect(getReminderTimes(app)).toEqual(['2027-01-19 09:00']);
});

it('removes its photo files', async () => {
  const app = await startDeletingLicence();

  await app.answerDialog('Borrar');

  expect(app.services.fileSystem.files.dump()).toEqual({});
});

it('keeps the document when the user cancels', async () => {
  const app = await startDeletingLicence();

  await app.answerDialog('Cancelar');

  expect(getDocuments(app)).toHaveLength(2);
});
