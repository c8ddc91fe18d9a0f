import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform} from 'react-native';
import {KeyboardAvoidingArea} from './KeyboardAvoidingArea';

async function renderArea(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  render(<KeyboardAvoidingArea testID="area" />);
  const area = screen.getByTestId('area');
  await act(async () =>
    fireEvent(area, 'layout', {
      persist() {},
      nativeEvent: {layout: {x: 0, y: 0, width: 360, height: 800}},
    }),
  );
  return area;
}

function emitKeyboardEvent(eventName, screenY) {
  return act(async () =>
    DeviceEventEmitter.emit(eventName, {endCoordinates: {screenY}}),
  );
}

it('pads its content above the keyboard on iOS', async () => {
  const area = await renderArea('ios');

  await emitKeyboardEvent('keyboardWillShow', 500);

  expect(area).toHaveStyle({paddingBottom: 300});
});

it('keeps no padding after the keyboard closes on Android', async () => {
  const area = await renderArea('android');

  // Android's screenY is then the window's height without the status bar.
  await emitKeyboardEvent('keyboardDidHide', 776);

  expect(area).toHaveStyle({paddingBottom: 0});
});
