import {within} from '@testing-library/react-native';
import {buildDocument} from '../../test/support/builders';
import {renderApp} from '../../test/support/renderApp';
import {documentsByStatusScreen} from './screens';

async function renderList(...records) {
  const app = await renderApp({records});
  await app.pressTab('Documentos');
  return app;
}

it('groups the documents by type', async () => {
  const app = await renderList(
    buildDocument({type: 'weaponGuide'}),
    buildDocument(),
    buildDocument(),
  );

  expect(app.getAllByRole('heading').map(({props}) => props.children)).toEqual([
    'Documentos',
    'Licencias de caza',
    'Guías de pertenencia',
  ]);
});

it.each([
  [{expiryDate: '2031-06-01'}, 'Quedan 4 años', 'En vigor'],
  [{expiryDate: '2027-02-15'}, 'Quedan 31 días', 'En vigor'],
  [{expiryDate: '2027-02-14'}, 'Quedan 30 días', 'Por caducar'],
  [{expiryDate: '2027-01-15'}, 'Caduca hoy', 'Por caducar'],
  [{expiryDate: '2027-01-14'}, 'Caducó ayer', 'Caducado'],
  [{expiryDate: null}, 'Nº CM-000123', 'No caduca'],
  [{issueDate: '2027-02-01'}, 'Empieza el 1 de febrero', 'Próximo'],
])('describes %j as "%s" and "%s"', async (fields, detail, status) => {
  const app = await renderList(buildDocument(fields));

  const row = within(app.getByRole('button', {name: detail}));
  expect(row.getByText(status)).toBeOnTheScreen();
});

it('lists only the documents of the chosen status', async () => {
  const app = await renderApp({
    records: [
      buildDocument({title: 'Vigente'}),
      buildDocument({title: 'Antigua', expiryDate: '2026-12-31'}),
    ],
  });

  await app.openScreen(documentsByStatusScreen, {status: 'expired'});

  expect(app.getByText('Antigua')).toBeOnTheScreen();
  expect(app.queryByText('Vigente')).toBeNull();
});
