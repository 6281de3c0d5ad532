import { findReleaseConfigurationErrors } from './releaseConfiguration';

const VALID_ENVIRONMENT = { EXPO_PUBLIC_API_URL: 'https://api.example.com' };
const GOOGLE_ENVIRONMENT = {
  ...VALID_ENVIRONMENT,
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '12-ab.apps.googleusercontent.com',
};

test('accepts an https API address alone', () => {
  expect(findReleaseConfigurationErrors('ios', VALID_ENVIRONMENT)).toEqual([]);
});

test.each([undefined, '', 'http://localhost:4000', 'https://', 'api.example.com'])(
  'rejects the API address %p',
  apiUrl => {
    expect(findReleaseConfigurationErrors('android', { EXPO_PUBLIC_API_URL: apiUrl })).toEqual([
      expect.stringContaining('requires an https EXPO_PUBLIC_API_URL'),
    ]);
  },
);

test('names the URL scheme that the Google client id requires on iOS', () => {
  expect(findReleaseConfigurationErrors('ios', GOOGLE_ENVIRONMENT)).toEqual([
    expect.stringContaining('com.googleusercontent.apps.12-ab'),
  ]);
});

test('accepts a matching Google URL scheme', () => {
  const environment = {
    ...GOOGLE_ENVIRONMENT,
    GOOGLE_REVERSED_CLIENT_ID: 'com.googleusercontent.apps.12-ab',
  };

  expect(findReleaseConfigurationErrors('ios', environment)).toEqual([]);
});

test('requires no Google URL scheme on Android', () => {
  expect(findReleaseConfigurationErrors('android', GOOGLE_ENVIRONMENT)).toEqual([]);
});
