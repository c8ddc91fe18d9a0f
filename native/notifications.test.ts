import notifee from '@notifee/react-native';
import {createNotificationService} from './notifications';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  default: {
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    getNotificationSettings: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
  AlarmType: {SET_AND_ALLOW_WHILE_IDLE: 'inexact'},
  AndroidImportance: {},
  AuthorizationStatus: {AUTHORIZED: 1},
  EventType: {PRESS: 'press'},
  TriggerType: {TIMESTAMP: 'timestamp'},
}));

const notification = {id: 'reminder', data: {documentId: 'document'}};

function emitBackgroundEvent(type) {
  const [handleEvent] = jest.mocked(notifee.onBackgroundEvent).mock.lastCall;
  return handleEvent({type, detail: {notification}});
}

async function collectOpenedIds(service) {
  const documentIds = [];
  service.addOpenListener(documentId => documentIds.push(documentId));
  await new Promise(setImmediate);
  return documentIds;
}

beforeEach(() => {
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
});

it('schedules an alarm that needs no exact-alarm permission', async () => {
  await createNotificationService().schedule({id: 'reminder', fireAt: 5000});

  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining({id: 'reminder'}),
    {type: 'timestamp', timestamp: 5000, alarmManager: {type: 'inexact'}},
  );
});

it.each([
  [-1, false],
  [0, false],
  [1, true],
])('reads authorizationStatus %i as %s', async (status, expected) => {
  jest
    .mocked(notifee.getNotificationSettings)
    .mockResolvedValue({authorizationStatus: status});

  expect(await createNotificationService().hasPermission()).toBe(expected);
});

it('reports the notification that launched the app', async () => {
  jest.mocked(notifee.getInitialNotification).mockResolvedValue({notification});

  expect(await collectOpenedIds(createNotificationService())).toEqual([
    'document',
  ]);
});

it('reports a press that arrived before the listener', async () => {
  const service = createNotificationService();
  await emitBackgroundEvent('press');

  expect(await collectOpenedIds(service)).toEqual(['document']);
});

it('reports a launching press once when it arrives twice', async () => {
  jest.mocked(notifee.getInitialNotification).mockResolvedValue({notification});
  const service = createNotificationService();
  await emitBackgroundEvent('press');

  expect(await collectOpenedIds(service)).toEqual(['document']);
});

it('ignores a delivery', async () => {
  const service = createNotificationService();
  await emitBackgroundEvent('delivered');

  expect(await collectOpenedIds(service)).toEqual([]);
});
