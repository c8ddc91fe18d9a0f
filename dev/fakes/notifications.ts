import type {Clock} from '../../services/device';
import type {
  LocalNotification,
  NotificationService,
} from '../../services/notifications';
import type {Unsubscribe} from '../../services/subscription';
import {createEmitter} from '../../services/emitter';
import {createFakePermission, type FakePermission} from './permission';

export interface FakeNotificationService extends NotificationService {
  permission: FakePermission;
  /** Those that have not fired yet, earliest first. */
  getScheduled(): LocalNotification[];
  addScheduleListener(listener: () => void): Unsubscribe;
  /** While the app is not running, this is the notification that launches it. */
  pressNotification(documentId: string): void;
}

export function createFakeNotificationService(
  clock: Clock,
): FakeNotificationService {
  const permission = createFakePermission();
  const notifications = new Map<string, LocalNotification>();
  const scheduleEmitter = createEmitter();
  const openEmitter = createEmitter<string>();
  let launchDocumentId: string | null = null;

  function getScheduled(): LocalNotification[] {
    return [...notifications.values()]
      .filter(({fireAt}) => fireAt > clock.now())
      .sort((first, second) => first.fireAt - second.fireAt);
  }

  async function cancel(ids: string[]): Promise<void> {
    ids.forEach(id => notifications.delete(id));
    scheduleEmitter.emit();
  }

  return {
    permission,
    getScheduled,
    addScheduleListener: scheduleEmitter.addListener,
    pressNotification(documentId) {
      launchDocumentId = openEmitter.hasListeners() ? null : documentId;
      openEmitter.emit(documentId);
    },
    hasPermission: async () => permission.status === 'granted',
    requestPermission: permission.request,
    getScheduledIds: async () => getScheduled().map(({id}) => id),
    async schedule(notification) {
      if (notification.fireAt <= clock.now()) {
        throw new RangeError(
          `fireAt ${notification.fireAt} is not after now ${clock.now()}`,
        );
      }
      notifications.set(notification.id, notification);
      scheduleEmitter.emit();
    },
    cancel,
    cancelAll: () => cancel([...notifications.keys()]),
    addOpenListener(listener) {
      const documentId = launchDocumentId;
      launchDocumentId = null;
      if (documentId !== null) {
        Promise.resolve(documentId).then(listener);
      }
      return openEmitter.addListener(listener);
    },
  };
}
