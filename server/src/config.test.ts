import { expect, test } from 'vitest';
import { APPLE_ENVIRONMENT } from '../test/appleFixtures.ts';
import { parseConfig } from './config.ts';

function parseVariables(variables) {
  return parseConfig({ DATABASE_URL: 'postgres://localhost/sidestage', ...variables });
}

test('names a missing DATABASE_URL', () => {
  expect(() => parseConfig({})).toThrow('DATABASE_URL: expected postgres://');
});

test.each([
  [{ SMTP_URL: 'smtps://mail.invalid' }, 'SMTP_URL: also requires MAIL_FROM'],
  [{ MAIL_FROM: 'hello@example.com' }, 'MAIL_FROM: also requires SMTP_URL'],
  [
    { APNS_KEY_ID: 'KEY1234567', APNS_PRIVATE_KEY: APPLE_ENVIRONMENT.APPLE_SIGN_IN_PRIVATE_KEY },
    'APNS_KEY_ID: also requires APPLE_TEAM_ID, APPLE_BUNDLE_ID',
  ],
  [
    { ...APPLE_ENVIRONMENT, APPLE_SIGN_IN_PRIVATE_KEY: undefined },
    'APPLE_SIGN_IN_KEY_ID: also requires APPLE_SIGN_IN_PRIVATE_KEY',
  ],
])('names the missing variables of incomplete group %#', (variables, expectedMessage) => {
  expect(() => parseVariables(variables)).toThrow(expectedMessage);
});

test('refuses a private key that is not PEM text', () => {
  const variables = { ...APPLE_ENVIRONMENT, APPLE_SIGN_IN_PRIVATE_KEY: 'AuthKey.p8' };

  expect(() => parseVariables(variables)).toThrow('expected the contents of a .p8 key file');
});

test('refuses an SMTP_URL with another protocol', () => {
  const variables = { SMTP_URL: 'https://mail.invalid', MAIL_FROM: 'hello@example.com' };

  expect(() => parseVariables(variables)).toThrow('SMTP_URL: expected smtp[s]://');
});

test('treats an empty variable as unset', () => {
  expect(parseVariables({ PORT: '' }).PORT).toBe(4000);
});

test('splits GOOGLE_CLIENT_IDS at commas', () => {
  const config = parseVariables({ GOOGLE_CLIENT_IDS: 'web-client, ios-client' });

  expect(config.GOOGLE_CLIENT_IDS).toEqual(['web-client', 'ios-client']);
});
