import * as Notifications from 'expo-notifications';

import { deviceNotifications } from './deviceNotifications';

jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const onTap = jest.fn();

const createResponse = (data) => ({ notification: { request: { content: { data } } } });
const emitTap = (data) =>
  notifications.addNotificationResponseReceivedListener.mock.lastCall[0](createResponse(data));

beforeEach(() => {
  jest.resetAllMocks();
});

it.each([
  [true, 'undetermined'],
  [false, 'blocked'],
])('reports a denial with canAskAgain %s as %s', async (canAskAgain, expectedStatus) => {
  notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain });
  expect(await deviceNotifications.getPermission()).toBe(expectedStatus);
});

it('reports the refId of a tapped notification', () => {
  deviceNotifications.subscribeToTaps(onTap);
  emitTap({ refId: 'trip-1' });
  expect(onTap).toHaveBeenCalledWith('trip-1');
});

it('reports the tap that launched the app', () => {
  notifications.getLastNotificationResponse.mockReturnValue(createResponse({ refId: 'trip-1' }));
  deviceNotifications.subscribeToTaps(onTap);
  expect(onTap).toHaveBeenCalledWith('trip-1');
});

it('ignores a notification without a refId', () => {
  deviceNotifications.subscribeToTaps(onTap);
  emitTap({});
  expect(onTap).not.toHaveBeenCalled();
});
