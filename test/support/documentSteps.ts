import type {CalendarDate} from '../../domain/calendarDate';
import type {Draft} from '../../domain/records';
import {formatInstant} from '../../i18n/dates';
import {selectDocuments} from '../../store/documents';
import {documentDetailScreen} from '../../views/documents/screens';
import {type RenderedApp, renderApp} from './renderApp';

export function getDocuments(app: RenderedApp) {
  return selectDocuments(app.store.getState());
}

/** The scheduled times, as `2027-03-16 09:00`. */
export function getReminderTimes(app: RenderedApp) {
  return app.services.notifications
    .getScheduled()
    .map(({fireAt}) => formatInstant(fireAt, 'yyyy-MM-dd HH:mm'));
}

export function getTemporaryFileNames(app: RenderedApp) {
  return [...app.services.fileSystem.temporaryFiles.entries.keys()];
}

/** Presses "+" in Documentos, and then `source`. */
export async function startAddingDocument(
  app: RenderedApp,
  source: string | RegExp,
) {
  await app.pressTab('Documentos');
  await app.press('Añadir documento');
  await app.press(source);
}

export async function openManualForm(app: RenderedApp) {
  await startAddingDocument(app, 'Escribir los datos a mano');
}

export async function saveLicence(app: RenderedApp, expiryDate: CalendarDate) {
  await openManualForm(app);
  await app.selectOption('Tipo', 'Licencia de caza');
  await app.pickDate('Caducidad', expiryDate);
  await app.press('Guardar');
}

/** From the camera, photographs a front that shows `lines`, and opens the form. */
export async function photographFront(app: RenderedApp, lines: string[]) {
  app.services.textRecognition.setLines(app.services.camera.nextImage, lines);
  await app.press('Hacer la foto');
  await app.press('Continuar');
}

export async function scanDocument(app: RenderedApp, lines: string[]) {
  await startAddingDocument(app, /^Escanear documento/);
  await photographFront(app, lines);
}

/** Launches the app on the detail of the first of `records`. */
export async function renderDocumentDetail(...records: Draft[]) {
  const app = await renderApp({records});
  await app.openScreen(documentDetailScreen, {documentId: records[0].id});
  return app;
}
