import type {Unsubscribe} from './subscription';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** Epoch milliseconds, in the future. */
  fireAt: number;
  documentId: string;
}

export interface NotificationService {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  getScheduledIds(): Promise<string[]>;
  schedule(notification: LocalNotification): Promise<void>;
  cancel(ids: string[]): Promise<void>;
  /** Also removes the notifications that are on display. */
  cancelAll(): Promise<void>;
  /** Also reports the notification that launched the app. */
  addOpenListener(listener: (documentId: string) => void): Unsubscribe;
}
