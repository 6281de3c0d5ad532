import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { createTokenStore } from './tokenStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
  getGenericPassword: jest.fn().mockResolvedValue({ password: 'stored-token' }),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test('reads the keychain once', async () => {
  const tokenStore = createTokenStore();
  await tokenStore.getToken();

  expect(await tokenStore.getToken()).toBe('stored-token');
  expect(getGenericPassword).toHaveBeenCalledTimes(1);
});

test('reads again after a keychain error', async () => {
  const tokenStore = createTokenStore();
  getGenericPassword.mockRejectedValueOnce(new Error('Keystore is locked'));
  await expect(tokenStore.getToken()).rejects.toThrow('Keystore is locked');

  expect(await tokenStore.getToken()).toBe('stored-token');
});

test('keeps the token out of backups', async () => {
  await createTokenStore().setToken('new-token');

  expect(setGenericPassword).toHaveBeenCalledWith(
    'session',
    'new-token',
    expect.objectContaining({ accessible: 'thisDeviceOnly' }),
  );
});

test('returns no token that was cleared during the first read', async () => {
  const tokenStore = createTokenStore();

  const [token] = await Promise.all([tokenStore.getToken(), tokenStore.clearToken()]);

  expect(token).toBeNull();
  expect(resetGenericPassword).toHaveBeenCalled();
});
