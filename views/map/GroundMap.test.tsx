import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {deleteRecord} from '../../store/records';
import {buildGround, buildHunt} from '../../test/support/builders';
import {renderApp} from '../../test/support/renderApp';
import {huntDetailScreen} from '../hunts/screens';

const POSITION = {lat: 39.41, lng: -4.31, accuracyMeters: 6};
const GROUND = buildGround({
  name: 'Coto Zarzal',
  stands: [
    {name: '14', lat: 39.41267, lng: -4.30654},
    {name: 'La Solana', lat: 39.401, lng: -4.31},
  ],
});
const OTHER_GROUND = buildGround({name: 'Coto Alamillo'});
const HUNT = buildHunt({
  groundId: GROUND.id,
  standLabel: '14',
  meetingLat: 39.41,
  meetingLng: -4.33,
});

async function openMap({
  records = [GROUND, OTHER_GROUND, HUNT],
  position = POSITION,
  services = createFakeServices(),
} = {}) {
  services.location.setPosition(position);
  const app = await renderApp({records, services});
  await app.pressTab('Mapa');
  return app;
}

describe('the ground', () => {
  it('is that of the next hunt', async () => {
    const app = await openMap();

    expect(app.getByText('Coto Zarzal')).toBeOnTheScreen();
  });

  it('changes from the picker', async () => {
    const app = await openMap();

    await app.press(/Coto Zarzal/);
    await app.press(/Coto Alamillo/);

    expect(app.getByText('382 ha · Sin puestos')).toBeOnTheScreen();
  });

  it('becomes the one that is added from the picker', async () => {
    const app = await openMap();
    await app.press(/Coto Zarzal/);
    await app.press('Añadir un coto');

    await app.fillField('Nombre', 'Coto Nuevo');
    await app.press('Guardar');

    expect(app.getByText('Coto Nuevo')).toBeOnTheScreen();
  });

  it('gives way to the empty state when it is deleted', async () => {
    const app = await openMap({records: [GROUND]});

    await app.run(() => app.store.dispatch(deleteRecord(GROUND)));

    expect(app.getByText('Aún no tienes ningún coto')).toBeOnTheScreen();
  });

  it('has a notice in airplane mode when it is not downloaded', async () => {
    const app = await openMap();

    await app.run(() => app.services.network.setAirplaneMode(true));

    expect(app.getByText(/^Mapa sin descargar/)).toBeOnTheScreen();
  });
});

describe('from a hunt', () => {
  it('guides to the stand of a past hunt without a ground', async () => {
    const hunt = buildHunt({
      startsAt: 0,
      standLabel: '3',
      standLat: 39.42,
      standLng: -4.31,
    });
    const app = await openMap({records: [GROUND, HUNT, hunt]});
    await app.openScreen(huntDetailScreen, {huntId: hunt.id});

    await app.press('Ver el puesto en el mapa');

    expect(app.getByText('1,1 km al norte')).toBeOnTheScreen();
  });
});

describe('guidance', () => {
  it('draws a line from the position to the stand', async () => {
    const app = await openMap();

    expect(app.getByTestId('map-view').props.lines).toMatchObject([
      {
        points: [
          {lat: 39.41, lng: -4.31},
          {lat: 39.41267, lng: -4.30654},
        ],
      },
    ]);
  });

  it('turns the arrow to the bearing', async () => {
    const app = await openMap();

    expect(app.getByTestId('direction-arrow')).toHaveStyle({
      transform: [{rotate: '45deg'}],
    });
  });

  it('follows a pressed marker', async () => {
    const app = await openMap();

    await app.press('La Solana');

    expect(app.getByText('1 km al sur')).toBeOnTheScreen();
  });

  it('follows a target from the list', async () => {
    const app = await openMap();

    await app.press(/420 m al noreste/);
    await app.press(/Punto de encuentro/);

    expect(app.getByText('1,7 km al oeste')).toBeOnTheScreen();
  });

  it.each([
    ['Estás dentro del coto · precisión 6 m', {}],
    ['Estás fuera del coto · precisión 6 m', {lat: 39.43}],
    ['Has llegado', {lat: 39.41264, lng: -4.30654}],
  ])('says "%s"', async (expectedText, overrides) => {
    const app = await openMap({position: {...POSITION, ...overrides}});

    expect(app.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('location', () => {
  async function openMapWithoutPermission() {
    const services = createFakeServices();
    services.location.permission.status = 'denied';
    return openMap({services});
  }

  it('says that it is searching before the first fix', async () => {
    const app = await openMap({position: null});

    expect(app.getByText('Buscando señal GPS…')).toBeOnTheScreen();
  });

  it('says when it is turned off', async () => {
    const app = await openMap();

    await app.run(() => app.services.location.setEnabled(false));

    expect(app.getByText('Ubicación apagada')).toBeOnTheScreen();
  });

  it('leaves the markers without the dot when permission is denied', async () => {
    const app = await openMapWithoutPermission();

    const {markers} = app.getByTestId('map-view').props;

    expect(markers.map(({kind}) => kind)).toEqual([
      'stand',
      'meetingPoint',
      'ownStand',
    ]);
  });

  it('resumes when the user returns with permission', async () => {
    const app = await openMapWithoutPermission();
    await app.press(/Sin permiso de ubicación/);

    await app.run(() => app.services.appState.setStatus('background'));
    app.services.location.permission.status = 'granted';
    await app.run(() => app.services.appState.setStatus('active'));

    expect(app.getByText('420 m al noreste')).toBeOnTheScreen();
  });

  it.each([
    ['on another tab', app => app.pressTab('Inicio')],
    ['under a modal', app => app.press('Descargar el mapa')],
    [
      'in the background',
      app => app.run(() => app.services.appState.setStatus('background')),
    ],
  ])('is not used %s', async (_description, leaveMap) => {
    const app = await openMap();

    await leaveMap(app);

    expect(app.services.location.isWatching()).toBe(false);
  });
});
