import {selectPlan} from '../../store/plan';
import {buildDocument} from '../support/builders';
import {renderApp} from '../support/renderApp';

async function startYearlyTrial() {
  const app = await renderApp({
    records: Array.from({length: 6}, () => buildDocument()),
  });
  await app.pressTab('Documentos');
  await app.press('Añadir documento');
  await app.press(/Anual/);
  await app.press('Probar 7 días gratis');
  await app.press('Continuar');
  return app;
}

it('changes the plan to trial', async () => {
  const app = await startYearlyTrial();

  expect(selectPlan(app.store.getState())).toBe('trial');
});

it('lets a seventh document be added', async () => {
  const app = await startYearlyTrial();

  await app.press('Añadir documento');
  await app.press(/a mano/);
  await app.selectOption('Tipo', 'Guía de pertenencia');
  await app.press('Guardar');

  expect(app.store.getState().documents.ids).toHaveLength(7);
});
