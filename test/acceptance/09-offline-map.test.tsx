import {buildGround, buildHunt} from '../support/builders';
import {renderApp} from '../support/renderApp';
import {serveTiles} from '../support/tileServer';

const STAND = {name: '14', lat: 39.41267, lng: -4.30654};

/** Downloads the ground's map, then restarts in airplane mode on the Map tab. */
async function openMapOffline() {
  const ground = buildGround({stands: [STAND]});
  const hunt = buildHunt({groundId: ground.id, standLabel: '14'});
  const app = await renderApp({records: [ground, hunt]});
  serveTiles(app.services.httpClient);
  app.services.location.setPosition({
    lat: 39.41,
    lng: -4.31,
    accuracyMeters: 6,
  });
  await app.pressTab('Mapa');
  await app.press('Descargar el mapa');
  await app.press('Descargar');
  await app.press('Listo');

  await app.run(() => app.services.network.setAirplaneMode(true));
  await app.restartApp();
  await app.pressTab('Mapa');
  return {app, map: await app.findByTestId('map-view')};
}

describe('a downloaded ground in airplane mode', () => {
  it('draws the stored tiles, which cover the stand', async () => {
    const {app, map} = await openMapOffline();

    const standTilePath = `${map.props.storedTiles.directory}/17/63968/49899`;

    expect(await app.services.fileSystem.files.getSize(standTilePath)).toBe(
      10_000,
    );
  });

  it('shows the stand and the GPS dot', async () => {
    const {map} = await openMapOffline();

    expect(map.props.markers).toMatchObject([
      {kind: 'ownStand', text: '14', position: {lat: 39.41267, lng: -4.30654}},
      {kind: 'position', position: {lat: 39.41, lng: -4.31}},
    ]);
  });

  it('gives the distance and direction to the stand', async () => {
    const {app} = await openMapOffline();

    expect(app.getByText('420 m al noreste')).toBeOnTheScreen();
  });

  it('credits the tile source', async () => {
    const {app} = await openMapOffline();

    expect(app.getByText('Mapa de ejemplo')).toBeOnTheScreen();
  });
});
