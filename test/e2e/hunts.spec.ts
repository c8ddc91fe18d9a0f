import {SAMPLE_GROUND} from '../../dev/samples/ground';
import {expect, test} from './support/fixtures';
import {TODAY} from './support/PreviewApp';

test('a hunt day without coverage, from the draw to the report', async ({
  openApp,
}) => {
  const app = await openApp({
    sampleData: [SAMPLE_GROUND],
    isAirplaneMode: true,
    cameraSubject: 'landscape',
  });
  const getButton = (name: string | RegExp) =>
    app.screen.getByRole('button', {name});

  await test.step('plan the hunt', async () => {
    await getButton('Apunta la próxima').click();
    await app.screen.getByLabel('Nombre').fill('Montería El Ejemplo');
    await getButton(/^Fecha/).click();
    await app.screen.locator('input[type=date]').fill(TODAY);
    await getButton('Aceptar').click();
    await getButton(/^Especies/).click();
    await app.screen.getByRole('checkbox', {name: 'Jabalí'}).click();
    await getButton('Hecho').click();
    await getButton(/^Coto/).click();
    await app.screen.getByRole('radio', {name: 'Coto El Robledo'}).click();
    await getButton('Guardar').click();
  });

  await test.step('set the stand after the draw', async () => {
    await getButton('Montería El Ejemplo').click();
    await getButton('Mi puesto').click();
    await app.screen.getByRole('radio', {name: 'Puesto 17'}).click();
    await expect(getButton('Puesto 17 Mi puesto')).toBeVisible();
    await expect(getButton('Escribir parte')).toBeHidden();
  });

  await test.step('write the report in the evening', async () => {
    await app.updateSettings({now: `${TODAY}T19:00`});
    await getButton('Escribir parte').click();
    await getButton('Añadir jabalí').click();
    await getButton('Sumar una pieza de jabalí').click();
    await getButton('Añadir fotos').click();
    await app.pickFiles(
      getButton('Elegir de la galería'),
      await app.getSampleFile('landscape'),
    );
    await expect(getButton('Ver la foto 1 de 1')).toBeVisible();
    await getButton('Añadir fotos').click();
    await getButton('Hacer una foto').click();
    await getButton('Hacer la foto').click();
    await getButton('Listo').click();
    await expect(getButton('Ver la foto 2 de 2')).toBeVisible();
    await getButton('Guardar').click();
    await expect(getButton('Editar parte')).toBeVisible();
  });

  await app.restart();
  await app.selectTab('Cacerías');

  await expect(app.screen.getByText('Jabalí ×2 · 2 fotos')).toBeVisible();
  await expect(app.screen.getByLabel('2 jabalíes')).toBeVisible();
});
