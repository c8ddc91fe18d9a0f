import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import type {
  LocalNotification,
  NotificationService,
} from '../services/notifications';

const CHANNEL = {
  id: 'expiry-reminders',
  name: 'Avisos de caducidad',
  importance: AndroidImportance.DEFAULT,
  sound: 'default',
};

function isAuthorized({authorizationStatus}: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function scheduleNotification(
  notification: LocalNotification,
): Promise<void> {
  const {id, title, body, fireAt, documentId} = notification;
  await notifee.createChannel(CHANNEL);
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data: {documentId},
      android: {
        channelId: CHANNEL.id,
        smallIcon: 'ic_notification',
        pressAction: {id: 'default'},
      },
      ios: {sound: 'default'},
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: fireAt,
      // Android silently drops an exact alarm without a special permission.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  );
}

/** Call it at launch: Android delivers a press before any screen exists. */
export function createNotificationService(): NotificationService {
  const listeners = new Set<(documentId: string) => void>();
  let pendingDocumentId: string | null = null;
  let lastOpenedId: string | undefined;

  function flushPendingOpen(): void {
    const documentId = pendingDocumentId;
    if (documentId !== null && listeners.size > 0) {
      pendingDocumentId = null;
      listeners.forEach(listener => listener(documentId));
    }
  }

  function handleOpen(notification?: Notification): void {
    const documentId = notification?.data?.documentId;
    // The launching press arrives both as an event and as the initial one.
    if (typeof documentId === 'string' && notification?.id !== lastOpenedId) {
      lastOpenedId = notification?.id;
      pendingDocumentId = documentId;
      flushPendingOpen();
    }
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handleOpen(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    hasPermission: () => notifee.getNotificationSettings().then(isAuthorized),
    requestPermission: () => notifee.requestPermission().then(isAuthorized),
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    schedule: scheduleNotification,
    async cancel(ids) {
      await Promise.all(ids.map(id => notifee.cancelTriggerNotification(id)));
    },
    cancelAll: () => notifee.cancelAllNotifications(),
    addOpenListener(listener) {
      listeners.add(listener);
      flushPendingOpen();
      notifee
        .getInitialNotification()
        .then(initial => handleOpen(initial?.notification));
      return () => listeners.delete(listener);
    },
  };
}
