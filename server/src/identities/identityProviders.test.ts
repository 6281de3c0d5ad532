import { expect, test } from 'vitest';
import { APPLE_ENVIRONMENT } from '../../test/appleFixtures.ts';
import { createIdentityProviders } from './identityProviders.ts';

test('enables no provider by default', () => {
  expect(createIdentityProviders({})).toEqual({});
});

test('uses the Google client ids as audiences', () => {
  const { google } = createIdentityProviders({ GOOGLE_CLIENT_IDS: ['web-client', 'ios-client'] });

  expect(google.audiences).toEqual(['web-client', 'ios-client']);
});

test('enables Apple without a token client from the bundle id alone', () => {
  const { apple } = createIdentityProviders({ APPLE_BUNDLE_ID: 'com.example.sidestage' });

  expect(apple).toMatchObject({ audiences: ['com.example.sidestage'], tokenClient: undefined });
});

test('adds the Apple token client when a sign-in key is set', () => {
  expect(createIdentityProviders(APPLE_ENVIRONMENT).apple.tokenClient).toBeDefined();
});
