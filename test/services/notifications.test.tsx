import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifier } from '@/services/notifications.service';

// Spelled out, because the package itself does not load under the Android preset.
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/src/NotificationChannelManager.types'),
  ...jest.requireActual('expo-notifications/src/NotificationPermissions.types'),
  ...jest.requireActual('expo-notifications/src/Notifications.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(async () => {}),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

jest.mock('expo-intent-launcher', () => ({}));

const expo = jest.mocked(Notifications);
const TARGET = { projectId: 'Kitchen', taskId: 'Paint' };
const FIRE_AT = Date.parse('2027-05-09T09:00Z');

const aRequest = (data: object) =>
  ({ identifier: 'Kitchen:1', content: { data } }) as Notifications.NotificationRequest;
const aTap = (data: object, actionIdentifier = 'expo.modules.notifications.actions.DEFAULT') =>
  ({
    actionIdentifier,
    notification: { request: aRequest(data) },
  }) as Notifications.NotificationResponse;

beforeEach(() => void jest.clearAllMocks());

test('a reminder is scheduled for a date on the channel, under its own id', async () => {
  const text = { title: 'Paint', body: 'Starts tomorrow · Kitchen' };

  await createNotifier().schedule({
    id: 'Kitchen:1',
    fireAt: FIRE_AT,
    isAnswerable: false,
    ...text,
    ...TARGET,
  });

  expect(expo.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'Kitchen:1',
    content: { ...text, sound: true, data: { ...TARGET, fireAt: FIRE_AT } },
    trigger: { type: 'date', date: FIRE_AT, channelId: 'reminders' },
  });
});

test('pending notifications give the time kept in their data', async () => {
  expo.getAllScheduledNotificationsAsync.mockResolvedValueOnce([aRequest({ fireAt: FIRE_AT })]);

  expect(await createNotifier().pending()).toEqual([{ id: 'Kitchen:1', fireAt: FIRE_AT }]);
});

test('a notification is cancelled by its id', async () => {
  await createNotifier().cancel('Kitchen:1');

  expect(expo.cancelScheduledNotificationAsync).toHaveBeenCalledWith('Kitchen:1');
});

test('Android alone has a channel by the time of the prompt', async () => {
  let channels: string[] | undefined;
  expo.requestPermissionsAsync.mockImplementationOnce(() => {
    channels = expo.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return expo.getPermissionsAsync();
  });

  await createNotifier().requestPermission();

  expect(channels).toEqual(Platform.OS === 'android' ? ['reminders'] : []);
});

test.each([
  [{ status: 'undetermined', canAskAgain: true }, 'askable'],
  [{ status: 'denied', canAskAgain: true }, 'askable'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
  [{ status: 'undetermined', ios: { status: 3 } }, 'granted'],
  [{ status: 'denied', granted: true }, 'denied'],
])('the permission %j reads as %s', async (reply, permission) => {
  expo.getPermissionsAsync.mockResolvedValueOnce(
    reply as Notifications.NotificationPermissionsStatus,
  );

  expect(await createNotifier().permission()).toBe(permission);
});

test('making a notifier sets no handler yet', () => {
  createNotifier();

  expect(expo.setNotificationHandler).not.toHaveBeenCalled();
});

test('notifications show over the open app once it is prepared', async () => {
  const notifier = createNotifier();

  await notifier.prepare();

  const [[handler]] = expo.setNotificationHandler.mock.calls;

  expect(await handler?.handleNotification(aTap(TARGET).notification)).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

test('the tap that launched the app is reported and then forgotten', () => {
  expo.getLastNotificationResponse.mockReturnValueOnce(aTap({ ...TARGET, fireAt: FIRE_AT }));
  const open = jest.fn();

  createNotifier().watchTaps(open);

  expect(open.mock.calls).toEqual([[TARGET]]);
  expect(expo.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a later tap is reported when it names a task', () => {
  const open = jest.fn();
  createNotifier().watchTaps(open);
  const [[deliver]] = expo.addNotificationResponseReceivedListener.mock.calls;

  deliver(aTap({}));
  deliver(aTap(TARGET));

  expect(open.mock.calls).toEqual([[TARGET]]);
});

test('an answerable reminder gets two buttons that open the app', async () => {
  const notifier = createNotifier();
  await notifier.prepare();

  await notifier.schedule({
    id: '1',
    fireAt: FIRE_AT,
    title: '',
    body: '',
    isAnswerable: true,
    ...TARGET,
  });

  const [[{ content }]] = expo.scheduleNotificationAsync.mock.calls;
  const options = { opensAppToForeground: true };
  expect(expo.setNotificationCategoryAsync).toHaveBeenCalledWith(content.categoryIdentifier, [
    { identifier: 'done', buttonTitle: 'Done', options },
    { identifier: 'oneMoreDay', buttonTitle: 'One more day', options },
  ]);
});

function afterPressingDone() {
  expo.getLastNotificationResponse.mockReturnValueOnce(aTap({ ...TARGET, fireAt: 7 }, 'done'));
  const hear = jest.fn();

  createNotifier().watchTaps(hear);
  return hear;
}

test('a button is reported with its ring', () => {
  const hear = afterPressingDone();

  expect(hear.mock.calls).toEqual([
    [{ ...TARGET, button: { answer: 'done', ringId: 'Kitchen:1@7' } }],
  ]);
});

test('a button takes its notification away', () => {
  afterPressingDone();

  expect(expo.dismissNotificationAsync).toHaveBeenCalledWith('Kitchen:1');
});
