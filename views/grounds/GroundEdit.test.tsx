import {selectHunts} from '../../store/hunts';
import {deleteRecord, saveRecord} from '../../store/records';
import {buildGround, buildHunt} from '../../test/support/builders';
import {
  editGround,
  getStoredGrounds,
  saveGround,
} from '../../test/support/groundForm';
import {renderApp} from '../../test/support/renderApp';
import {groundEditScreen} from './screens';

async function openForm(params = {}, records = []) {
  const app = await renderApp({records});
  await app.openScreen(groundEditScreen, params);
  return app;
}

it('saves a ground with only a name', async () => {
  const app = await openForm();
  await app.fillField('Nombre', '  Coto Los Ejemplos ');

  const ground = await saveGround(app);

  expect(ground).toMatchObject({
    name: 'Coto Los Ejemplos',
    region: null,
    boundary: null,
    stands: [],
  });
});

it('saves the chosen region', async () => {
  const app = await editGround({region: null});
  await app.selectOption('Comunidad autónoma (opcional)', 'Extremadura');

  const ground = await saveGround(app);

  expect(ground.region).toBe('ES-EX');
});

it('reports the id of the saved ground', async () => {
  const onSaved = jest.fn();
  const app = await openForm({onSaved});
  await app.fillField('Nombre', 'Coto Los Ejemplos');

  const ground = await saveGround(app);

  expect(onSaved.mock.calls).toEqual([[ground.id]]);
});

it.each([
  ['   ', 'Escribe un nombre.'],
  ['a'.repeat(61), 'Escribe como mucho 60 caracteres.'],
])('refuses the name "%s"', async (name, expectedMessage) => {
  const app = await openForm();
  await app.fillField('Nombre', name);

  await app.press('Guardar');

  expect(app.getByText(expectedMessage)).toBeVisible();
});

it('keeps the form open when the disk is full', async () => {
  const app = await editGround();
  app.services.storageFaults.isDiskFull = true;

  await app.press('Guardar');

  expect(app.getByText(/No queda espacio/)).toBeVisible();
});

it('says that the hunts stay before deleting', async () => {
  const app = await editGround();

  await app.press('Borrar el coto');

  expect(await app.findDialog()).toMatchObject({
    title: '¿Borrar «Coto El Ejemplo»?',
    message: expect.stringContaining('Sus cacerías y sus partes se conservan'),
  });
});

it('deletes the ground', async () => {
  const app = await editGround();
  await app.press('Borrar el coto');

  await app.answerDialog('Borrar');

  expect(getStoredGrounds(app)).toEqual([]);
});

it('keeps the hunts of a deleted ground', async () => {
  const ground = buildGround();
  const hunt = buildHunt({groundId: ground.id});
  const app = await openForm({groundId: ground.id}, [ground, hunt]);
  await app.press('Borrar el coto');

  await app.answerDialog('Borrar');

  expect(selectHunts(app.store.getState())).toHaveLength(1);
});

it('saves the edits of a ground that was deleted meanwhile', async () => {
  const app = await editGround();
  await app.fillField('Nombre', 'Coto Renombrado');
  await app.run(() => app.store.dispatch(deleteRecord(app.records[0])));

  const ground = await saveGround(app);

  expect(ground).toMatchObject({
    name: 'Coto Renombrado',
    boundary: app.records[0].boundary,
  });
});

it('keeps the region that sync sets while the form is open', async () => {
  const app = await editGround({region: null});
  await app.fillField('Nombre', 'Coto Renombrado');
  await app.run(() =>
    app.store.dispatch(saveRecord({...app.records[0], region: 'ES-EX'})),
  );

  const ground = await saveGround(app);

  expect(ground).toMatchObject({name: 'Coto Renombrado', region: 'ES-EX'});
});

it('says when the ground does not exist', async () => {
  const app = await openForm({groundId: buildGround().id});

  expect(await app.findByText('Este coto ya no existe')).toBeVisible();
});
