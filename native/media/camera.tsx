import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  usePhotoOutput,
  VisionCamera,
  type CameraPhotoOutput,
  type CameraRef,
} from 'react-native-vision-camera';
import type {JpegImage} from '../../domain/photos/photo';
import type {CameraService, CameraViewProps} from '../../services/media';
import {encodeJpeg} from './encodeJpeg';

/** High, because the frame is encoded again after cropping. */
const FRAME_QUALITY = 95;

/** Captures in memory: `capturePhotoToFile` would leave an unencrypted file. */
async function captureFrame(output: CameraPhotoOutput): Promise<JpegImage> {
  const photo = await output.capturePhoto({flashMode: 'off'}, {});
  try {
    return await encodeJpeg(
      await photo.toImageAsync(),
      // iOS stores rotation as a flag that crop ignores; resizing applies it.
      [image => image.resizeAsync(image.width, image.height)],
      FRAME_QUALITY,
    );
  } finally {
    photo.dispose();
  }
}

function CameraView({
  ref,
  isActive,
  isTorchOn,
  onError,
}: CameraViewProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  const output = usePhotoOutput({containerFormat: 'jpeg'});

  useImperativeHandle(ref, () => ({capture: () => captureFrame(output)}), [
    output,
  ]);

  // The torchMode prop would report a missing torch or a stopped session
  // through onError, although the camera can still take the photo.
  useEffect(() => {
    if (isRunning) {
      cameraRef.current?.controller
        ?.setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(() => undefined);
    }
  }, [isRunning, isTorchOn]);

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device="back"
      isActive={isActive}
      outputs={[output]}
      // The device's orientation is unreliable when it lies flat over a table.
      orientationSource="interface"
      resizeMode="cover"
      enableNativeTapToFocusGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={() => onError()}
    />
  );
}

export const camera: CameraService = {
  async requestPermission() {
    const status = VisionCamera.cameraPermissionStatus;
    return status === 'not-determined'
      ? VisionCamera.requestCameraPermission()
      : status === 'authorized';
  },
  View: CameraView,
};
