import {get, set} from 'idb-keyval';
import {createBlob} from '../../samples/canvas';

const KEY = 'cameraFile';

/** Stores the image that the camera shows while `cameraSubject` is `file`. */
export function saveCameraFile(bytes: Uint8Array): Promise<void> {
  return set(KEY, bytes);
}

export async function loadCameraFile(): Promise<Blob> {
  return createBlob((await get<Uint8Array>(KEY)) ?? new Uint8Array());
}
