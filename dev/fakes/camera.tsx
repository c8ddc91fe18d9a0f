import {useEffect, useImperativeHandle, type ReactElement} from 'react';
import {View} from 'react-native';
import type {JpegImage} from '../../domain/photos/photo';
import type {CameraService, CameraViewProps} from '../../services/media';
import {encodeFakeJpeg} from './jpeg';
import {createFakePermission, type FakePermission} from './permission';

export interface FakeCameraService extends CameraService {
  permission: FakePermission;
  /** What `capture` resolves. */
  nextImage: JpegImage;
  /** `failure` rejects `capture`; `unavailable` makes the view call `onError`. */
  outcome: 'success' | 'failure' | 'unavailable';
  isActive: boolean;
  isTorchOn: boolean;
}

export function createFakeCameraService(): FakeCameraService {
  const permission = createFakePermission();

  async function capture(): Promise<JpegImage> {
    if (service.outcome !== 'success') {
      throw new Error('Injected capture failure');
    }
    return service.nextImage;
  }

  function FakeCameraView({
    ref,
    isActive,
    isTorchOn,
    onError,
  }: CameraViewProps): ReactElement {
    useImperativeHandle(ref, () => ({capture}));
    useEffect(() => {
      Object.assign(service, {isActive, isTorchOn});
      return () => {
        Object.assign(service, {isActive: false, isTorchOn: false});
      };
    }, [isActive, isTorchOn]);
    useEffect(() => {
      if (service.outcome === 'unavailable') {
        onError();
      }
    }, [onError]);
    return <View testID="camera-view" />;
  }

  const service: FakeCameraService = {
    permission,
    nextImage: encodeFakeJpeg({width: 3000, height: 4000, content: 'camera'}),
    outcome: 'success',
    isActive: false,
    isTorchOn: false,
    requestPermission: permission.request,
    View: FakeCameraView,
  };
  return service;
}
