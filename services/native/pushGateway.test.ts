import { AppState, Platform } from 'react-native';
import { createPushGateway } from './pushGateway';
import NativeSidestagePush from './specs/NativeSidestagePush';

jest.mock('./specs/NativeSidestagePush', () => ({
  getDeviceToken: jest.fn(async () => 'device-token'),
  startPolling: jest.fn(),
  stopPolling: jest.fn(),
  pollNow: jest.fn(async () => undefined),
  onMessage: jest.fn(() => ({ remove: jest.fn() })),
}));

const api = { baseUrl: 'https://api.example.com', sendRequest: jest.fn(async () => undefined) };

function createGateway(platform = 'android', appState = 'active') {
  jest.replaceProperty(Platform, 'OS', platform);
  AppState.currentState = appState;
  return createPushGateway(api);
}

test('registers the native token with the platform and time zone', async () => {
  setTimeZone('Asia/Seoul');
  const gateway = createGateway('ios');

  await gateway.registerToken(await gateway.getDeviceToken(), gateway.platform);

  expect(api.sendRequest).toHaveBeenCalledWith({
    method: 'POST',
    url: '/devices',
    data: { deviceToken: 'device-token', platform: 'ios', timeZone: 'Asia/Seoul' },
  });
});

test('starts polling after registration', async () => {
  await createGateway().registerToken('device-token', 'android');

  expect(NativeSidestagePush.startPolling).toHaveBeenCalledWith(api.baseUrl);
});

test('does not start polling when registration fails', async () => {
  api.sendRequest.mockRejectedValueOnce(new Error('Network Error'));

  await expect(createGateway().registerToken('device-token', 'android')).rejects.toThrow();

  expect(NativeSidestagePush.startPolling).not.toHaveBeenCalled();
});

test('unregisters with the device token as the bearer token', async () => {
  await createGateway().unregisterToken('device-token');

  expect(api.sendRequest).toHaveBeenCalledWith({
    method: 'DELETE',
    url: '/devices',
    headers: { Authorization: 'Bearer device-token' },
  });
});

test('stops polling even when unregistration fails', async () => {
  api.sendRequest.mockRejectedValueOnce(new Error('Network Error'));

  await expect(createGateway().unregisterToken('device-token')).rejects.toThrow();

  expect(NativeSidestagePush.stopPolling).toHaveBeenCalled();
});

test('subscribes the listener to native messages', () => {
  const listener = jest.fn();

  createGateway().onMessage(listener);

  expect(NativeSidestagePush.onMessage).toHaveBeenCalledWith(listener);
});

test.each([
  ['android', 'active', 2],
  ['android', 'background', 0],
  ['ios', 'active', 0],
])('on %s in the %s state, polls %i times in two minutes', (platform, appState, expectedCount) => {
  createGateway(platform, appState).onMessage(jest.fn());

  jest.advanceTimersByTime(120_000);

  expect(NativeSidestagePush.pollNow).toHaveBeenCalledTimes(expectedCount);
});

test('keeps polling after a failed poll', async () => {
  NativeSidestagePush.pollNow.mockRejectedValueOnce(new Error('poll_failed'));
  createGateway().onMessage(jest.fn());

  await jest.advanceTimersByTimeAsync(120_000);

  expect(NativeSidestagePush.pollNow).toHaveBeenCalledTimes(2);
});

test('stops foreground polling when the listener unsubscribes', () => {
  const unsubscribe = createGateway().onMessage(jest.fn());

  unsubscribe();
  jest.advanceTimersByTime(120_000);

  expect(NativeSidestagePush.pollNow).not.toHaveBeenCalled();
});
