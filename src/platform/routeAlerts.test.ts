import { type Notification, setNotificationHandler } from 'expo-notifications';

import { routeAlerts } from './routeAlerts';

jest.mock('expo-notifications', () => ({
  scheduleNotificationAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

it('shows and sounds an alert while the app is in the foreground', async () => {
  await routeAlerts.showAlert({ title: 'Off route', body: 'Route is 230 ft north' });
  const [handler] = jest.mocked(setNotificationHandler).mock.lastCall!;

  expect(await handler!.handleNotification({} as Notification)).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});
