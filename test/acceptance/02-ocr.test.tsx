import {getDocuments, scanDocument} from '../support/documentSteps';
import {renderApp} from '../support/renderApp';

const LICENCE_LINES = [
  'LICENCIA DE CAZA',
  'Junta de Castilla-La Mancha',
  'Titular: Antonio Ejemplo Ruiz',
  'Nº CM-0458213',
  'Válida hasta 12/05/2027',
];

it('prefills the expiry date and marks it for review', async () => {
  const app = await renderApp();

  await scanDocument(app, LICENCE_LINES);

  expect(
    await app.findByRole('button', {name: 'Caducidad: 12/05/2027'}),
  ).toHaveProp('accessibilityHint', 'Revisar');
});

it('saves the recognised fields as checked, without any typing', async () => {
  const app = await renderApp();
  await scanDocument(app, LICENCE_LINES);

  await app.press('Guardar');

  expect(getDocuments(app)).toMatchObject([
    {
      type: 'licence',
      holderName: 'Antonio Ejemplo Ruiz',
      number: 'CM-0458213',
      authority: 'Junta de Castilla-La Mancha',
      expiryDate: '2027-05-12',
      region: 'ES-CM',
      ocrChecked: true,
    },
  ]);
});
