import {toBase64} from '@exodus/bytes/base64.js';
import {fireEvent} from '@testing-library/react-native';
import {buildDocument, buildJpegImage} from '../support/builders';
import {renderApp} from '../support/renderApp';

const DOCUMENTS = [
  buildDocument({photos: [buildJpegImage(), buildJpegImage()]}),
  buildDocument({
    type: 'insurance',
    expiryDate: '2026-12-31',
    photos: [buildJpegImage()],
  }),
  buildDocument({type: 'idCard', photos: [buildJpegImage()]}),
];

async function showPageOffline(pageIndex) {
  const app = await renderApp({records: DOCUMENTS});
  app.services.network.setAirplaneMode(true);
  await app.restartApp();
  await app.press(/Inspección/);
  await app.run(() => fireEvent(app.getByTestId('pager'), 'swipe', pageIndex));
  return app;
}

it.each([0, 1, 2])(
  'shows every photo of document %d in airplane mode',
  async pageIndex => {
    const app = await showPageOffline(pageIndex);

    expect(
      app.getAllByRole('img').map(image => image.props.source.uri),
    ).toEqual(
      DOCUMENTS[pageIndex].photos.map(
        ({bytes}) => `data:image/jpeg;base64,${toBase64(bytes)}`,
      ),
    );
  },
);

it('shows a red banner on the expired document', async () => {
  const app = await showPageOffline(1);

  expect(app.getByRole('alert', {name: 'CADUCADO el 31/12/2026'})).toHaveStyle({
    backgroundColor: '#B3261E',
  });
});
