import {fireEvent} from '@testing-library/react-native';
import {buildStandGrid} from '../../../test/support/geometry';
import {editGround, saveGround} from '../../../test/support/groundForm';

const STAND = {name: '14', lat: 39.41, lng: -4.31};

async function openStands(stands = [STAND]) {
  const app = await editGround({stands});
  await app.press(/^Puestos/);
  return app;
}

async function openStand(app, name) {
  await app.press(app.getByText(name));
}

async function saveStands(app) {
  await app.press('Listo');
  return (await saveGround(app)).stands;
}

it('adds the next numbered stand at the GPS position', async () => {
  const app = await openStands();
  await app.press('Añadir un puesto');
  await app.run(() =>
    app.services.location.setPosition({
      lat: 39.4123456789,
      lng: -4.305,
      accuracyMeters: 6,
    }),
  );
  await app.press('Marcar aquí');

  await app.press('Añadir');

  expect(await saveStands(app)).toEqual([
    STAND,
    {name: '15', lat: 39.412346, lng: -4.305},
  ]);
});

it('renames a stand', async () => {
  const app = await openStands();
  await openStand(app, 'Puesto 14');
  await app.fillField('Número o nombre', ' El Collado ');

  await app.press('Listo');

  expect(await saveStands(app)).toEqual([{...STAND, name: 'El Collado'}]);
});

it('moves a stand to the picked position', async () => {
  const center = {lat: 39.415, lng: -4.302};
  const app = await openStands();
  await openStand(app, 'Puesto 14');
  await app.press(/^Mover el puesto/);
  const map = await app.findByTestId('map-view');
  await app.run(() => fireEvent(map, 'cameraChange', {center, zoom: 16}));
  await app.press('Usar este punto');

  await app.press('Listo');

  expect(await saveStands(app)).toEqual([{name: '14', ...center}]);
});

it('names a stand before deleting it', async () => {
  const app = await openStands();
  await openStand(app, 'Puesto 14');

  await app.press('Borrar el puesto');

  expect((await app.findDialog()).title).toBe('¿Borrar «Puesto 14»?');
});

it('deletes a stand', async () => {
  const app = await openStands();
  await openStand(app, 'Puesto 14');
  await app.press('Borrar el puesto');

  await app.answerDialog('Borrar');

  expect(await saveStands(app)).toEqual([]);
});

it('asks before leaving the ground with an unsaved stand change', async () => {
  const app = await openStands();
  await openStand(app, 'Puesto 14');
  await app.fillField('Número o nombre', '15');
  await app.press('Listo');
  await app.press('Volver');

  await app.press('Cerrar');

  expect((await app.findDialog()).title).toBe('¿Salir sin guardar?');
});

it('warns about a repeated name', async () => {
  const app = await openStands(buildStandGrid(2));
  await openStand(app, 'Puesto 2');

  await app.fillField('Número o nombre', 'puesto 1');

  expect(app.getByText('Ya hay otro puesto que se llama así.')).toBeVisible();
});

it('marks a stand that is outside the boundary', async () => {
  const app = await openStands([{...STAND, lat: 40}]);

  expect(app.getByText('Fuera del límite')).toBeVisible();
});

describe('with 2,000 stands', () => {
  it('edits the stand that a search finds', async () => {
    const app = await openStands(buildStandGrid(2000));
    await app.fillField('Buscar un puesto', '1999');
    await openStand(app, 'Puesto 1999');
    await app.fillField('Número o nombre', 'El Collado');

    await app.press('Listo');

    expect((await saveStands(app))[1998].name).toBe('El Collado');
  });

  it('cannot add another', async () => {
    const app = await openStands(buildStandGrid(2000));

    expect(app.getByRole('button', {name: 'Añadir un puesto'})).toBeDisabled();
  });
});
