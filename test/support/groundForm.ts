import {utf8fromString} from '@exodus/bytes/utf8.js';
import type {Ground} from '../../domain/grounds/ground';
import {selectGrounds} from '../../store/grounds';
import {groundEditScreen} from '../../views/grounds/screens';
import {buildGround} from './builders';
import {renderApp, type RenderedApp} from './renderApp';

/** Launches with one stored ground, and opens its form. */
export async function editGround(overrides: Partial<Ground> = {}) {
  const ground = buildGround(overrides);
  const app = await renderApp({records: [ground]});
  await app.openScreen(groundEditScreen, {groundId: ground.id});
  return app;
}

export function getStoredGrounds(app: RenderedApp) {
  return selectGrounds(app.store.getState());
}

/** Submits the ground form, and resolves the stored ground. */
export async function saveGround(app: RenderedApp) {
  await app.press('Guardar');
  return getStoredGrounds(app)[0];
}

/** From the ground form. Resolves once the preview or the failure shows. */
export async function importFile(app: RenderedApp, file: string | Uint8Array) {
  app.services.pickers.queueFile(
    typeof file === 'string' ? utf8fromString(file) : file,
  );
  await app.press(/^Importar un archivo/);
  await app.press('Elegir un archivo');
  await app.findByRole('button', {name: /^(Importar|Elegir otro archivo)$/});
}
