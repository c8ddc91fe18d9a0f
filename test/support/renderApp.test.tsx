import {useFormik} from 'formik';
import {DateField} from '../../components/forms/DateField';
import {FormScreen} from '../../components/forms/FormScreen';
import {SelectField} from '../../components/forms/SelectField';
import {TextField} from '../../components/forms/TextField';
import {AppProviders} from '../../helpers/AppProviders';
import {ComponentIdContext} from '../../helpers/navigation';
import {defineScreen} from '../../helpers/screenDefinition';
import {completeWelcome, setAppLockEnabled} from '../../store/settings';
import {buildDocument, buildJpegImage} from './builders';
import {renderApp} from './renderApp';

const SPECIES_OPTIONS = [{value: 'boar', label: 'Jabalí'}];

function SampleForm({onSubmit}) {
  const form = useFormik({
    initialValues: {name: '', date: null, species: null},
    onSubmit: async values => onSubmit(values),
  });
  return (
    <FormScreen title="Formulario" form={form}>
      <TextField name="name" label="Nombre" />
      <DateField name="date" label="Fecha (opcional)" />
      <SelectField name="species" label="Especie" options={SPECIES_OPTIONS} />
    </FormScreen>
  );
}

async function renderSampleForm(presentation = 'modal') {
  const app = await renderApp();
  const onSubmit = jest.fn();
  const screen = defineScreen({
    name: 'SampleForm',
    presentation,
    importComponent: async () => SampleForm,
  });
  app.services.navigation.registerScreen(screen.name, ({componentId}) => (
    <AppProviders services={app.services} store={app.store}>
      <ComponentIdContext value={componentId}>
        <SampleForm onSubmit={onSubmit} />
      </ComponentIdContext>
    </AppProviders>
  ));
  await app.openScreen(screen);
  return {app, onSubmit};
}

function getDocumentIds(app) {
  return app.store.getState().documents.ids;
}

it('starts on Welcome when skipWelcome is false', async () => {
  const app = await renderApp({skipWelcome: false});

  expect(app.getScreenName()).toBe('Welcome');
});

it('presses a tab', async () => {
  const app = await renderApp();

  await app.pressTab('Documentos');

  expect(app.getScreenName()).toBe('DocumentList');
});

it.each(['push', 'modal'])('goes back from a %s', async presentation => {
  const {app} = await renderSampleForm(presentation);

  await app.pressBack();

  expect(app.getScreenName()).toBe('Home');
});

it('queries only the front screen', async () => {
  const {app} = await renderSampleForm();

  await app.press(/^Especie/);

  expect(app.queryByText('Formulario')).toBeNull();
});

it('fills text, date and select fields', async () => {
  const {app, onSubmit} = await renderSampleForm();
  await app.fillField('Nombre', 'Antonio');
  await app.pickDate('Fecha (opcional)', '2027-03-05');
  await app.selectOption('Especie', 'Jabalí');

  await app.press('Guardar');

  expect(onSubmit.mock.calls).toEqual([
    [{name: 'Antonio', date: '2027-03-05', species: 'boar'}],
  ]);
});

it('answers a dialog', async () => {
  const {app} = await renderSampleForm();
  await app.fillField('Nombre', 'Antonio');
  await app.pressBack();

  await app.answerDialog('Descartar');

  expect(app.getScreenName()).toBe('Home');
});

it('keeps the seeded records after a restart', async () => {
  const app = await renderApp({
    records: [buildDocument({id: 'licence', photos: [buildJpegImage()]})],
  });

  await app.restartApp();

  expect(getDocumentIds(app)).toEqual(['licence']);
});

it('keeps the settings after a restart', async () => {
  const app = await renderApp({skipWelcome: false});
  await app.run(() => app.store.dispatch(completeWelcome()));

  await app.restartApp();

  expect(app.getScreenName()).toBe('Home');
});

it('treats an overlay as the front screen', async () => {
  const app = await renderApp();
  await app.run(() => app.store.dispatch(setAppLockEnabled(true)));
  app.services.biometrics.outcome = 'failure';

  await app.restartApp();

  expect(app.getScreenName()).toBe('Lock');
});

it('gives a second phone its own storage', async () => {
  await renderApp({records: [buildDocument()]});

  const secondApp = await renderApp();

  expect(getDocumentIds(secondApp)).toEqual([]);
});
