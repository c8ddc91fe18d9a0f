import type {Unsubscribe} from './subscription';

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

export type AppStateStatus = 'active' | 'inactive' | 'background';

export interface AppStateService {
  addListener(listener: (status: AppStateStatus) => void): Unsubscribe;
}

export interface NetworkService {
  isConnected(): Promise<boolean>;
  addListener(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface ScreenService {
  /** `false` restores the level from before. Repeated calls are harmless. */
  setFullBrightness(isEnabled: boolean): Promise<void>;
  setKeepAwake(isEnabled: boolean): void;
}

/** `unsupported`: the system offers no passcode fallback. */
export type BiometricsAvailability = 'available' | 'noPasscode' | 'unsupported';

export interface BiometricsService {
  getAvailability(): Promise<BiometricsAvailability>;
  /**
   * Asks for biometrics, with the passcode as fallback. Resolves false when
   * cancelled or failed.
   */
  authenticate(prompt: string): Promise<boolean>;
}

export interface SystemService {
  deviceModel: string;
  appVersion: string;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  /** Opens the share sheet for a file of `temporaryFiles`. False if cancelled. */
  shareFile(path: string, mimeType: string): Promise<boolean>;
}
