import {fireEvent} from '@testing-library/react-native';
import {buildCircle, buildSquare} from '../../../test/support/geometry';
import {editGround, saveGround} from '../../../test/support/groundForm';

const CENTER = {lat: 39.41, lng: -4.31};
const CORNERS = [
  {lat: 39.4, lng: -4.32},
  {lat: 39.4, lng: -4.3},
  {lat: 39.42, lng: -4.3},
  {lat: 39.42, lng: -4.32},
];

async function fireMapEvent(app, name, payload) {
  const map = await app.findByTestId('map-view');
  await app.run(() => fireEvent(map, name, payload));
}

async function openEditor(overrides = {}, zoom = 13) {
  const app = await editGround(overrides);
  await app.press(/^Límite/);
  await fireMapEvent(app, 'cameraChange', {center: CENTER, zoom});
  return app;
}

async function pressMap(app, positions) {
  for (const position of positions) {
    await fireMapEvent(app, 'mapPress', position);
  }
}

async function saveBoundary(app) {
  await app.press('Listo');
  return (await saveGround(app)).boundary;
}

it('saves a drawn boundary', async () => {
  const app = await openEditor({boundary: null});
  await pressMap(app, CORNERS.slice(0, 3));

  const boundary = await saveBoundary(app);

  expect(boundary).toEqual({
    type: 'Polygon',
    coordinates: [
      [
        [-4.32, 39.4],
        [-4.3, 39.4],
        [-4.3, 39.42],
        [-4.32, 39.4],
      ],
    ],
  });
});

it('shows the hectares while drawing', async () => {
  const app = await openEditor({boundary: null});

  await pressMap(app, CORNERS);

  expect(app.getByText('382 ha')).toBeVisible();
});

it('draws nothing on a map of the whole country', async () => {
  const app = await openEditor({boundary: null}, 5);

  await pressMap(app, [CENTER]);

  expect(app.getByText('0 puntos')).toBeVisible();
});

it('zooms in when a map of the whole country is pressed', async () => {
  const app = await openEditor({boundary: null}, 5);

  await pressMap(app, [CENTER]);

  expect(app.getByTestId('map-view').props.camera.zoom).toBeGreaterThan(7);
});

it('cannot finish with two vertices', async () => {
  const app = await openEditor({boundary: null});

  await pressMap(app, CORNERS.slice(0, 2));

  expect(app.getByRole('button', {name: 'Listo'})).toBeDisabled();
});

it('warns when the boundary crosses itself', async () => {
  const app = await openEditor({boundary: null});

  await pressMap(app, [CORNERS[0], CORNERS[1], CORNERS[3], CORNERS[2]]);

  expect(app.getByText(/El límite se cruza/)).toBeVisible();
});

it('moves a dragged vertex', async () => {
  const app = await openEditor();
  const handle = app.getByLabelText('Punto 2');

  await app.run(() => fireEvent(handle, 'dragEnd', {lat: 39.39, lng: -4.29}));

  expect((await saveBoundary(app)).coordinates[0][1]).toEqual([-4.29, 39.39]);
});

it('moves the selected vertex to the pressed position', async () => {
  const app = await openEditor();
  await app.press('Punto 2');

  await pressMap(app, [{lat: 39.39, lng: -4.29}]);

  expect((await saveBoundary(app)).coordinates[0][1]).toEqual([-4.29, 39.39]);
});

it('removes the selected vertex', async () => {
  const app = await openEditor();
  await app.press('Punto 2');

  await app.press('Quitar punto');

  expect(app.getByText('191 ha')).toBeVisible();
});

it('undoes clearing the boundary', async () => {
  const app = await openEditor();
  await app.press('Más opciones');
  await app.press(/^Quitar todo el límite/);

  await app.press('Deshacer');

  expect(app.getByText('382 ha')).toBeVisible();
});

it('asks before discarding an edit', async () => {
  const app = await openEditor();
  await pressMap(app, [CENTER]);

  await app.pressBack();

  expect((await app.findDialog()).title).toBe('¿Salir sin guardar?');
});

it('keeps the other parts and holes when one part is edited', async () => {
  const partWithHole = [
    ...buildSquare(-4.5, 39.4, 0.05).coordinates,
    ...buildSquare(-4.49, 39.41, 0.01).coordinates,
  ];
  const coordinates = [
    buildSquare(-4.32, 39.4, 0.02).coordinates,
    partWithHole,
  ];
  const app = await openEditor({boundary: {type: 'MultiPolygon', coordinates}});
  await pressMap(app, [CENTER]);

  const boundary = await saveBoundary(app);

  expect(boundary.coordinates[1]).toEqual(partWithHole);
});

describe('with 5,000 points', () => {
  it('draws at most 80 handles', async () => {
    const app = await openEditor({boundary: buildCircle(5000)});

    const handleCount = app.getAllByLabelText(/^Punto \d/).length;

    expect(handleCount).toBeLessThanOrEqual(80);
  });

  it('keeps the vertices that have no handle', async () => {
    const app = await openEditor({boundary: buildCircle(5000)});
    await app.press('Punto 1');
    await app.press('Quitar punto');

    const boundary = await saveBoundary(app);

    expect(boundary.coordinates[0]).toHaveLength(4999);
  });

  it('refuses another vertex', async () => {
    const app = await openEditor({boundary: buildCircle(5000)});

    await pressMap(app, [CENTER]);

    expect((await app.findDialog()).title).toBe('No caben más puntos');
  });
});
