import {toGeoJson} from '../../support/geometry';
import type {PreviewApp} from './PreviewApp';

export function pressButton(app: PreviewApp, name: string | RegExp) {
  return app.screen.getByRole('button', {name, exact: true}).click();
}

/** From the Map tab: a new ground, or the one with that name. */
export async function openGroundForm(app: PreviewApp, groundName?: string) {
  await app.selectTab('Mapa');
  if (groundName) {
    await pressButton(app, new RegExp(`^${groundName}`));
  }
  await pressButton(app, groundName ? 'Editar este coto' : 'Añadir un coto');
}

export async function drawVertices(app: PreviewApp, points: number[][]) {
  for (const [x, y] of points) {
    await app.screen.getByTestId('map-view').click({position: {x, y}});
  }
}

export function buildGeoJsonFile(geometries: object[]) {
  return {
    name: 'coto',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(toGeoJson(geometries)),
  };
}

export function pickGroundFile(
  app: PreviewApp,
  file: Parameters<PreviewApp['pickFiles']>[1],
) {
  return app.pickFiles(
    app.screen.getByRole('button', {name: /^Elegir (un|otro) archivo/}),
    file,
  );
}
