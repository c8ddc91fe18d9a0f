import {buildHunt} from '../support/builders';
import {renderApp} from '../support/renderApp';

async function createHuntForTomorrow(records = []) {
  const app = await renderApp({now: '2027-01-15T10:00', records});
  await app.pressTab('Cacerías');
  await app.press('Nueva cacería');
  await app.fillField('Nombre', 'Montería El Ejemplo');
  await app.press('Montería');
  await app.pickDate('Fecha', '2027-01-16');
  await app.fillField('Organizador', 'Sociedad Ejemplo');
  await app.selectOption('Especies', 'Jabalí');
  await app.press('Ciervo');
  await app.press('Hecho');
  await app.press('Guardar');
  return app;
}

it('lists a hunt for tomorrow first under Próximas', async () => {
  const app = await createHuntForTomorrow([
    buildHunt({title: 'Batida lejana'}),
  ]);

  const texts = app.getAllByText(/^(Próximas|Montería|Mañana|Batida)/);

  expect(texts.map(text => text.props.children)).toEqual([
    'Próximas',
    'Montería El Ejemplo',
    'Mañana, 9:00 · Jabalí, ciervo',
    'Batida lejana',
  ]);
});

it('shows its kind, species and organiser after a restart', async () => {
  const app = await createHuntForTomorrow();

  await app.restartApp();
  await app.press(/Montería El Ejemplo/);

  expect(
    app.getAllByText(/^(Montería|Jabalí|Ciervo|Sociedad Ejemplo)$/),
  ).toHaveLength(4);
});

it('hides "Escribir parte"', async () => {
  const app = await createHuntForTomorrow();

  await app.press(/Montería El Ejemplo/);

  expect([app.getScreenName(), app.queryByText('Escribir parte')]).toEqual([
    'HuntDetail',
    null,
  ]);
});
