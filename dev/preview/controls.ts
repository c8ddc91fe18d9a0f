import type {registerApp} from '../../views/app/registerApp';
import type {CameraSubject} from '../samples/cameraSamples';
import type {Observable} from './observable';
import type {PreviewServices} from './services/createPreviewServices';
import type {PreviewSettings} from './settings';

/** What the side panel and the browser tests drive, as `window.morral`. */
export interface PreviewControls {
  services: PreviewServices;
  store: ReturnType<typeof registerApp>['store'];
  settings: Observable<PreviewSettings>;
  /** Applies `changes`, as on returning from the system settings. */
  updateSettings(changes: Partial<PreviewSettings>): void;
  setCameraFile(bytes: Uint8Array): Promise<void>;
  getSampleJpeg(subject: CameraSubject): Promise<Uint8Array>;
}

declare global {
  interface Window {
    morral?: PreviewControls;
  }
}

/** Dispatched on the top window once `window.morral` is set. */
export const READY_EVENT = 'morral-ready';
