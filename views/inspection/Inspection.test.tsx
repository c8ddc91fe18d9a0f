import {fireEvent} from '@testing-library/react-native';
import {buildDocument, buildJpegImage} from '../../test/support/builders';
import {leaveAppFor} from '../../test/support/lifecycle';
import {renderApp} from '../../test/support/renderApp';

async function openInspection(records = [buildDocument()]) {
  const app = await renderApp({records});
  await app.press(/Inspección/);
  return app;
}

describe('brightness and keep-awake', () => {
  const getDisplay = ({services: {screen}}) => [
    screen.isFullBrightness,
    screen.isKeptAwake,
  ];

  it('are on during Inspection', async () => {
    expect(getDisplay(await openInspection())).toEqual([true, true]);
  });

  it('are restored on exit', async () => {
    const app = await openInspection();

    await app.pressBack();

    expect(getDisplay(app)).toEqual([false, false]);
  });

  it.each(['inactive', 'background'])(
    'are restored when the app is %s',
    async status => {
      const app = await openInspection();

      await app.run(() => app.services.appState.setStatus(status));

      expect(getDisplay(app)).toEqual([false, false]);
    },
  );

  it('are on again after returning from the background', async () => {
    const app = await openInspection();

    await leaveAppFor(app, 1000);

    expect(getDisplay(app)).toEqual([true, true]);
  });
});

it.each([
  [{expiryDate: '2027-01-15'}, 'En vigor hasta el 15/01/2027'],
  [{expiryDate: '2027-01-14'}, 'CADUCADO el 14/01/2027'],
  [{expiryDate: null}, 'No caduca'],
  [{issueDate: '2027-02-01'}, 'Entra en vigor el 01/02/2027'],
])('on 15 January, describes %j as "%s"', async (dates, expectedText) => {
  const app = await openInspection([buildDocument(dates)]);

  expect(app.getByText(expectedText)).toBeVisible();
});

it('jumps to a document from the strip', async () => {
  const app = await openInspection([
    buildDocument(),
    buildDocument({type: 'insurance'}),
    buildDocument({type: 'idCard', number: '12345678Z'}),
  ]);

  await app.press(/^DNI/);

  expect(app.getByText('12345678Z')).toBeVisible();
});

it('holds the photos of the current page and its two neighbours', async () => {
  const app = await openInspection(
    Array.from({length: 6}, () => buildDocument({photos: [buildJpegImage()]})),
  );

  await app.run(() => fireEvent(app.getByTestId('pager'), 'swipe', 3));

  expect(app.getAllByRole('img', {includeHiddenElements: true})).toHaveLength(
    3,
  );
});

it('leads to Documentos when there is nothing to show', async () => {
  const app = await openInspection([]);

  await app.press('Ir a Documentos');

  expect(app.getScreenName()).toBe('DocumentList');
});
