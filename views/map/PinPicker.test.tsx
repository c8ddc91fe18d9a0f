import {fireEvent} from '@testing-library/react-native';
import {renderApp} from '../../test/support/renderApp';
import {pinPickerScreen} from './screens';

async function openPicker(
  position = null,
  initialPosition = {lat: 40, lng: -4},
) {
  const app = await renderApp();
  const onPick = jest.fn();
  app.services.location.setPosition(position);
  await app.openScreen(pinPickerScreen, {
    title: 'Tu puesto',
    groundId: null,
    initialPosition,
    onPick,
  });
  return {app, onPick};
}

it('picks the centre of the map', async () => {
  const {app, onPick} = await openPicker();
  const camera = {center: {lat: 39.5, lng: -4.2}, zoom: 16};
  await app.run(() =>
    fireEvent(app.getByTestId('map-view'), 'cameraChange', camera),
  );

  await app.press('Usar este punto');

  expect(onPick.mock.calls).toEqual([[{lat: 39.5, lng: -4.2}]]);
});

it('picks the GPS position with "Marcar aquí"', async () => {
  const {app, onPick} = await openPicker({
    lat: 39.41,
    lng: -4.31,
    accuracyMeters: 6,
  });

  await app.press('Marcar aquí');

  expect(onPick.mock.calls).toEqual([[{lat: 39.41, lng: -4.31}]]);
});

it('centres on the first fix when it has no position or ground', async () => {
  const {app} = await openPicker(
    {lat: 39.41, lng: -4.31, accuracyMeters: 6},
    null,
  );

  expect(app.getByTestId('map-view').props.camera).toMatchObject({
    center: {lat: 39.41, lng: -4.31},
    zoom: 15,
  });
});

it('disables "Marcar aquí" before the first fix', async () => {
  const {app} = await openPicker();

  expect(app.getByRole('button', {name: 'Marcar aquí'})).toBeDisabled();
});
