import {selectHunts} from '../../../store/hunts';
import {saveRecord} from '../../../store/records';
import {
  buildDayReport,
  buildGround,
  buildHunt,
} from '../../../test/support/builders';
import {renderApp} from '../../../test/support/renderApp';
import {huntEditScreen} from '../screens';

async function renderForm(hunt, otherRecords = []) {
  const app = await renderApp({records: hunt ? [hunt, ...otherRecords] : []});
  await app.openScreen(huntEditScreen, {huntId: hunt?.id});
  return app;
}

async function saveHunt(app) {
  await app.press('Guardar');
  return selectHunts(app.store.getState())[0];
}

it('requires the title and the date', async () => {
  const app = await renderForm();
  await app.fillField('Nombre', '  ');

  await app.press('Guardar');

  expect(
    app.getAllByText(/^(Ponle|Elige el)/).map(text => text.props.children),
  ).toEqual(['Ponle un nombre a la cacería.', 'Elige el día de la cacería.']);
});

it('saves with only the title and the date', async () => {
  const app = await renderForm();
  await app.fillField('Nombre', ' Espera ');
  await app.pickDate('Fecha', '2027-07-03');

  expect(await saveHunt(app)).toMatchObject({
    title: 'Espera',
    startsAt: Date.parse('2027-07-03T09:00+02:00'),
  });
});

it('saves each edited field', async () => {
  const app = await renderForm(buildHunt());
  await app.press('Batida');
  await app.pickDate('Hora', new Date('2027-01-23T21:15'));
  await app.fillField('Punto de encuentro', 'Venta');
  await app.fillField('Contacto del organizador', '600000000');
  await app.fillField('Normas', 'Solo jabalí');

  expect(await saveHunt(app)).toMatchObject({
    kind: 'beat',
    startsAt: Date.parse('2027-01-23T21:15+01:00'),
    meetingText: 'Venta',
    organiserContact: '600000000',
    rules: 'Solo jabalí',
  });
});

it.each([
  ['macho montés', ['Gamo', 'Macho montés']],
  ['jabali', ['Gamo', 'Jabalí']],
  ['palo', ['Gamo']],
])('handles the typed species %j', async (text, expected) => {
  const app = await renderForm(buildHunt({species: ['Gamo']}));
  await app.press(/^Especies/);
  await app.fillField('Busca o escribe otra especie', text);
  await app.press('Hecho');

  expect((await saveHunt(app)).species).toEqual(expected);
});

it('clears the stand when the ground changes', async () => {
  const grounds = [buildGround(), buildGround({name: 'Coto Nuevo'})];
  const hunt = buildHunt({groundId: grounds[0].id, standLabel: '14'});
  const app = await renderForm(hunt, grounds);
  await app.selectOption('Coto', /Coto Nuevo/);

  expect(await saveHunt(app)).toMatchObject({
    groundId: grounds[1].id,
    standLabel: null,
  });
});

it('selects the ground that is created from the form', async () => {
  const app = await renderForm(buildHunt());
  await app.selectOption('Coto', /Crear un coto/);
  await app.fillField(/^Nombre/, 'Coto Nuevo');

  await app.press('Guardar');

  expect(await app.findByLabelText('Coto: Coto Nuevo')).toBeOnTheScreen();
});

it('removes the pin of the meeting point', async () => {
  const app = await renderForm(buildHunt({meetingLat: 39, meetingLng: -4}));
  await app.selectOption('Punto de encuentro en el mapa', /Quitar del mapa/);

  expect(await saveHunt(app)).toMatchObject({
    meetingLat: null,
    meetingLng: null,
  });
});

it('keeps the stand that sync sets while the form is open', async () => {
  const hunt = buildHunt();
  const app = await renderForm(hunt);
  await app.fillField('Normas', 'Solo jabalí');
  await app.run(() =>
    app.store.dispatch(saveRecord({...hunt, standLabel: '7'})),
  );

  expect(await saveHunt(app)).toMatchObject({
    rules: 'Solo jabalí',
    standLabel: '7',
  });
});

it('refuses a future date for a hunt that has a report', async () => {
  const hunt = buildHunt({startsAt: Date.parse('2027-01-14T09:00')});
  const app = await renderForm(hunt, [buildDayReport({huntId: hunt.id})]);
  await app.pickDate('Fecha', '2027-01-16');

  await app.press('Guardar');

  expect(app.getByText(/^Ya tiene parte/)).toBeOnTheScreen();
});
