import {act, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {Camera, usePhotoOutput} from 'react-native-vision-camera';
import {createMockImage} from '../../test/native/nitroImage';
import {camera} from './camera';

const mockSetTorchMode = jest.fn();

jest.mock('react-native-vision-camera', () => ({
  usePhotoOutput: jest.fn(),
  Camera({ref}) {
    ref.current = {controller: {setTorchMode: mockSetTorchMode}};
    return null;
  },
}));

function renderCamera(props = {}) {
  render(<camera.View isActive isTorchOn onError={jest.fn()} {...props} />);
}

function startSession() {
  return act(async () => screen.UNSAFE_getByType(Camera).props.onStarted());
}

beforeEach(() => mockSetTorchMode.mockReset().mockResolvedValue(undefined));

it('redraws the captured frame upright and disposes of it', async () => {
  const calls = [];
  const photo = {
    toImageAsync: async () => createMockImage(calls, 3024, 4032),
    dispose: () => calls.push('dispose photo'),
  };
  jest
    .mocked(usePhotoOutput)
    .mockReturnValue({capturePhoto: async () => photo});
  const ref = createRef();
  renderCamera({ref});

  await ref.current.capture();

  expect(calls).toEqual([
    'resize 3024x4032',
    'encode jpg 95',
    'dispose',
    'dispose',
    'dispose photo',
  ]);
});

it('turns the torch on once the session runs', async () => {
  renderCamera();

  await startSession();

  expect(mockSetTorchMode.mock.calls).toEqual([['on']]);
});

it('does not report a missing torch as a camera failure', async () => {
  const onError = jest.fn();
  mockSetTorchMode.mockRejectedValue(new Error('No flash unit'));
  renderCamera({onError});

  await startSession();

  expect(onError).not.toHaveBeenCalled();
});
