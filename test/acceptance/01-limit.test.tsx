import {buildDocument} from '../support/builders';
import {renderApp} from '../support/renderApp';

it('opens the Paywall and creates no document when "+" is pressed with 6 documents', async () => {
  const app = await renderApp({
    records: Array.from({length: 6}, () => buildDocument()),
  });
  await app.pressTab('Documentos');

  await app.press('Añadir documento');

  expect(app.getScreenName()).toBe('Paywall');
  expect(app.store.getState().documents.ids).toHaveLength(6);
});
