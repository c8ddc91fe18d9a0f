import {renderApp} from '../../test/support/renderApp';
import {photoCameraScreen} from './screens';

const PHOTO = expect.objectContaining({width: 1500, height: 2000});

async function takeTwoPhotos(maxCount) {
  const app = await renderApp();
  const onPicked = jest.fn();
  await app.openScreen(photoCameraScreen, {maxCount, onPicked});
  await app.press('Hacer la foto');
  await app.press('Hacer la foto');
  return {app, onPicked};
}

it('delivers whole frames within 2000 px on "Listo"', async () => {
  const {app, onPicked} = await takeTwoPhotos(5);

  await app.press('Listo');

  expect(onPicked.mock.calls).toEqual([[[PHOTO, PHOTO]]]);
});

it('finishes by itself at maxCount', async () => {
  const {onPicked} = await takeTwoPhotos(2);

  expect(onPicked.mock.calls).toEqual([[[PHOTO, PHOTO]]]);
});
