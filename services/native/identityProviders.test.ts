import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import { createIdentityProviders } from './identityProviders';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    performRequest: jest.fn(),
    Error: { CANCELED: '1001' },
    Operation: { LOGIN: 1 },
    Scope: { EMAIL: 0, FULL_NAME: 1 },
  },
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

const CLIENT_IDS = { googleWebClientId: 'web-id', googleIosClientId: 'ios-id' };

function createProviders(platform, clientIds = CLIENT_IDS) {
  jest.replaceProperty(Platform, 'OS', platform);
  appleAuth.isSupported = platform === 'ios';
  return createIdentityProviders(clientIds);
}

test.each([
  ['both providers on iOS', 'ios', CLIENT_IDS, ['apple', 'google']],
  ['only Google on Android', 'android', { googleWebClientId: 'web-id' }, ['google']],
  ['no Google on iOS without its client id', 'ios', { googleWebClientId: 'web-id' }, ['apple']],
  ['no Google with an empty web client id', 'android', { googleWebClientId: '' }, []],
])('offers %s', (_title, platform, clientIds, expectedNames) => {
  expect(Object.keys(createProviders(platform, clientIds))).toEqual(expectedNames);
});

describe('Apple', () => {
  const requestCredential = () => createProviders('ios').apple.requestCredential('nonce-1');

  test('requests the name and address with the raw nonce', async () => {
    appleAuth.performRequest.mockResolvedValueOnce({ identityToken: 'token-1' });

    await requestCredential();

    expect(appleAuth.performRequest).toHaveBeenCalledWith({
      nonce: 'nonce-1',
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
    });
  });

  test('returns the credential of a first sign-in', async () => {
    appleAuth.performRequest.mockResolvedValueOnce({
      identityToken: 'token-1',
      authorizationCode: 'code-1',
      fullName: { givenName: 'Robin', familyName: 'Ellery' },
    });

    expect(await requestCredential()).toEqual({
      identityToken: 'token-1',
      nonce: 'nonce-1',
      authorizationCode: 'code-1',
      displayName: 'Robin Ellery',
    });
  });

  test('omits the fields that are null', async () => {
    appleAuth.performRequest.mockResolvedValueOnce({
      identityToken: 'token-1',
      authorizationCode: null,
      fullName: { givenName: null, familyName: null },
    });

    expect(await requestCredential()).toEqual({ identityToken: 'token-1', nonce: 'nonce-1' });
  });

  test('returns null when the user cancels', async () => {
    appleAuth.performRequest.mockRejectedValueOnce({ code: appleAuth.Error.CANCELED });

    expect(await requestCredential()).toBeNull();
  });

  test('rejects on any other error', async () => {
    appleAuth.performRequest.mockRejectedValueOnce({ code: '1004' });

    await expect(requestCredential()).rejects.toEqual({ code: '1004' });
  });

  test('rejects a response without a token', async () => {
    appleAuth.performRequest.mockResolvedValueOnce({ identityToken: null });

    await expect(requestCredential()).rejects.toThrow('no identityToken');
  });
});

describe('Google', () => {
  const requestCredential = () => createProviders('android').google.requestCredential('nonce-1');

  beforeEach(() => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'token-1' } });
  });

  test('configures the library with the client ids', () => {
    createProviders('ios');

    expect(GoogleSignin.configure).toHaveBeenCalledWith({
      webClientId: 'web-id',
      iosClientId: 'ios-id',
    });
  });

  test('returns the identity token', async () => {
    expect(await requestCredential()).toEqual({ identityToken: 'token-1' });
  });

  test('signs the previous Google account out first', async () => {
    await requestCredential();

    expect(GoogleSignin.signOut.mock.invocationCallOrder[0]).toBeLessThan(
      GoogleSignin.signIn.mock.invocationCallOrder[0],
    );
  });

  test('returns null when the user cancels', async () => {
    GoogleSignin.signIn.mockResolvedValueOnce({ type: 'cancelled', data: null });

    expect(await requestCredential()).toBeNull();
  });

  test('rejects without Play services', async () => {
    GoogleSignin.hasPlayServices.mockRejectedValueOnce(new Error('Play services not available'));

    await expect(requestCredential()).rejects.toThrow('Play services not available');
  });

  test('rejects a response without a token', async () => {
    GoogleSignin.signIn.mockResolvedValueOnce({ type: 'success', data: { idToken: null } });

    await expect(requestCredential()).rejects.toThrow('no idToken');
  });
});
