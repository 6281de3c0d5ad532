import NetInfo from '@react-native-community/netinfo';
import { getCalendars, Weekday } from 'expo-localization';
import { Appearance } from 'react-native';
import { clock, createConnectivitySubscription, getRegionalSettings, system } from './system';

jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));
jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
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

test('reads the regional settings, with Sunday as day 0', () => {
  getCalendars.mockReturnValue([{ uses24hourClock: true, firstWeekday: Weekday.SUNDAY }]);

  expect(getRegionalSettings()).toEqual({ uses24HourClock: true, firstWeekday: 0 });
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('sets the appearance %s as the color scheme %s', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  system.setAppearance(appearance);

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});
