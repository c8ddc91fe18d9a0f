import {buildHunt, buildJpegImage} from '../support/builders';
import {renderApp} from '../support/renderApp';

async function writeReport() {
  const app = await renderApp({
    now: '2027-01-15T10:00',
    records: [
      buildHunt({title: 'Batida', startsAt: Date.parse('2027-01-14T09:00')}),
    ],
  });
  await app.pressTab('Cacerías');
  await app.press(/Batida/);
  await app.press('Escribir parte');
  await app.press('Añadir una pieza');
  await app.press('Jabalí');
  app.services.pickers.queueImages([buildJpegImage(), buildJpegImage()]);
  await app.press('Añadir fotos');
  await app.press(/galería/);
  await app.findByText('Fotos · 2 de 20');
  await app.press('Guardar');
  return app;
}

it("shows the animal in the hunt's detail", async () => {
  const app = await writeReport();

  expect(await app.findByText('Jabalí ×1')).toBeOnTheScreen();
});

it("shows both photos in the hunt's detail", async () => {
  const app = await writeReport();

  const photos = app.getAllByLabelText(/^Ver la foto/);

  expect([app.getScreenName(), photos.length]).toEqual(['HuntDetail', 2]);
});

it('keeps the report after a restart', async () => {
  const app = await writeReport();

  await app.restartApp();
  await app.pressTab('Cacerías');

  expect(await app.findByText('Jabalí ×1 · 2 fotos')).toBeOnTheScreen();
});
