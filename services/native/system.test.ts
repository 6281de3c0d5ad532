import NetInfo from '@react-native-community/netinfo';
import { clock, createConnectivitySubscription } from './system';

jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));
jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));
jest.mock('react-native-bootsplash', () => ({}));

test('probes our own server for reachability', () => {
  createConnectivitySubscription('https://api.example.com');

  expect(NetInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: 'https://api.example.com/health',
  });
});

test.each([
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports %o as online: %s', (netInfoState, isOnline) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation(handleChange => handleChange(netInfoState));

  createConnectivitySubscription('https://api.example.com')(listener);

  expect(listener).toHaveBeenCalledWith(isOnline);
});

test('ticks at the start of each minute', () => {
  jest.setSystemTime(new Date('2027-05-14T18:45:20Z'));
  const tickTimes = [];
  clock.onTick(() => tickTimes.push(new Date().toISOString()));

  jest.advanceTimersByTime(120_000);

  expect(tickTimes).toEqual(['2027-05-14T18:46:00.000Z', '2027-05-14T18:47:00.000Z']);
});
