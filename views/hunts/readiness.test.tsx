import {
  buildDayReport,
  buildDocument,
  buildGround,
  buildHunt,
} from '../../test/support/builders';
import {renderApp} from '../../test/support/renderApp';

const ground = buildGround({region: 'ES-EX'});
const hunt = buildHunt({title: 'El Ejemplo', groundId: ground.id});
const insurance = buildDocument({
  type: 'insurance',
  region: null,
  expiryDate: '2027-01-22',
});

function renderHunt(...documents) {
  return renderApp({records: [ground, hunt, ...documents]});
}

describe.each(['Inicio', 'Cacerías'])('on the tab %s', tab => {
  it.each([
    ['Revisa 1 documento', 'DocumentDetail', [insurance]],
    ['Revisa 2 documentos', 'HuntDetail', [insurance, buildDocument()]],
    ['Añade tu licencia de Extremadura', 'MenuSheet', [buildDocument()]],
    [
      'Indica la comunidad de tu licencia',
      'DocumentEdit',
      [buildDocument({region: null})],
    ],
    ['Mapa sin descargar', 'MapDownload', []],
  ])('opens the fix of "%s" in %s', async (badge, expected, documents) => {
    const app = await renderHunt(...documents);
    await app.pressTab(tab);

    await app.press(badge);

    expect(app.getScreenName()).toBe(expected);
  });
});

describe('in the detail', () => {
  it.each([
    [
      'Tu seguro de caza caduca antes, el 22 de enero.',
      insurance,
      'DocumentDetail',
    ],
    [
      'Tu licencia de caza (Extremadura) caducó el 31 de diciembre de 2026.',
      buildDocument({region: 'ES-EX', expiryDate: '2026-12-31'}),
      'DocumentDetail',
    ],
    [
      'Tu seguro de caza no entra en vigor hasta el 1 de febrero.',
      {...insurance, issueDate: '2027-02-01', expiryDate: '2028-01-31'},
      'DocumentDetail',
    ],
    [
      'Indícalo para comprobar si sirve en Extremadura.',
      buildDocument({region: null}),
      'DocumentEdit',
    ],
    [
      'No tienes guardada ninguna licencia de Extremadura. Añádela.',
      buildDocument({region: 'ES-CM'}),
      'MenuSheet',
    ],
  ])('opens the fix of "%s"', async (message, document, expected) => {
    const app = await renderHunt(document);
    await app.press(/El Ejemplo/);

    await app.press(app.getByText(message));

    expect(app.getScreenName()).toBe(expected);
  });

  it('makes no claim when there is no warning', async () => {
    const app = await renderHunt(buildDocument({region: 'ES-EX'}));

    await app.press(/El Ejemplo/);

    expect(app.queryByText(/regla|legal|vigor/)).toBeNull();
  });
});

it.each([
  ['Mapa descargado', 'ready', [-5, 39, -4, 40]],
  ['Falta parte del mapa', 'ready', [-5, 39, -4.31, 40]],
  ['Descargando el mapa', 'downloading', [-5, 39, -4, 40]],
  ['Mapa incompleto', 'failed', [-5, 39, -4, 40]],
])('shows "%s" for a %s area in %j', async (expected, state, bbox) => {
  const app = await renderHunt();
  const payload = [{id: 'area-1', groundId: ground.id, state, bbox}];

  await app.run(() =>
    app.store.dispatch({type: 'tileAreas/setAreas', payload}),
  );

  expect(app.getByText(expected)).toBeOnTheScreen();
});

it('does not warn about a past hunt', async () => {
  const app = await renderApp({
    now: '2027-02-01T10:00',
    records: [ground, hunt, insurance],
  });

  await app.pressTab('Cacerías');

  expect(app.queryByText(/Revisa|Mapa sin/)).toBeNull();
});

describe('Home on the day of the hunt', () => {
  it('offers no report before the start time', async () => {
    const app = await renderApp({now: '2027-01-23T08:29', records: [hunt]});

    expect(app.queryByText('Escribir parte')).toBeNull();
  });

  it('offers the report from the start time', async () => {
    const app = await renderApp({now: '2027-01-23T08:30', records: [hunt]});

    await app.press('Escribir parte');

    expect(app.getScreenName()).toBe('DayReportEdit');
  });

  it('keeps the hunt until midnight, beside the next one', async () => {
    const next = buildHunt({startsAt: Date.parse('2027-01-24T09:00')});

    const app = await renderApp({
      now: '2027-01-23T23:59',
      records: [next, hunt, buildDayReport({huntId: hunt.id})],
    });

    expect(
      app.getAllByText(/^(Hoy|Mañana), /).map(text => text.props.children),
    ).toEqual(['Hoy, 8:30', 'Mañana, 9:00']);
  });

  it('drops the hunt at midnight', async () => {
    const app = await renderApp({now: '2027-01-23T23:59', records: [hunt]});

    await app.run(() => {
      app.services.clock.advance(60_000);
      app.services.appState.setStatus('active');
    });

    expect(app.queryByText('El Ejemplo')).toBeNull();
  });
});
