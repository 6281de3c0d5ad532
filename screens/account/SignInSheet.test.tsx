import { screen } from '@testing-library/react-native';
import { buildAlbum } from '../../test/builders';
import { createTestPhone, MEMBER_LOGIN } from '../../test/createTestPhone';
import {
  enterText,
  launchApp,
  pressControl,
  renderApp,
  settleApp,
  syncApp,
} from '../../test/renderApp';

const catalog = { albums: [buildAlbum()] };
const STAR_LABEL = 'Add Slow Ferry to favorites';

/** Opens the sheet as a guest. The server has `serverProviders`, and the build `buildProviders`. */
async function openSheet(serverProviders = [], buildProviders = {}) {
  const phone = await createTestPhone({ catalog });
  phone.services.identityProviders = buildProviders;
  phone.network.handleRequest = request => {
    const body = {
      '/auth/options': { identityProviders: serverProviders, isPasswordResetAvailable: false },
      '/auth/nonce': { nonce: 'nonce-1' },
    }[request.path];
    return body ? { status: 200, body } : phone.server.handleRequest(request);
  };
  await launchApp(phone, 'albums/album-1');
  await pressControl(STAR_LABEL);
  return phone;
}

async function submitLogin({ email, password }) {
  await enterText('E-mail', email);
  await enterText('Password', password);
  await pressControl('Sign in');
}

test('completes the pending action after sign-in', async () => {
  const phone = await openSheet();

  await submitLogin(MEMBER_LOGIN);

  expect([...phone.account.favorites.keys()]).toEqual(['album-1']);
});

test('shows a refused login inline', async () => {
  await openSheet();

  await submitLogin({ ...MEMBER_LOGIN, password: 'incorrect' });

  expect(screen.getByText('That e-mail and password don’t match.')).toBeVisible();
});

test('shows a toast when the server is unreachable', async () => {
  const phone = await openSheet();
  await settleApp(() => phone.device.setState({ isOnline: false }));

  await submitLogin(MEMBER_LOGIN);

  expect(screen.getByText('Can’t reach Sidestage. Check your connection.')).toBeOnTheScreen();
});

test('refuses a malformed address', async () => {
  await openSheet();

  await submitLogin({ ...MEMBER_LOGIN, email: 'member' });

  expect(screen.getByText('Enter an e-mail address, like name@example.com')).toBeVisible();
});

test('ignores spaces around the address', async () => {
  const phone = await openSheet();

  await submitLogin({ ...MEMBER_LOGIN, email: ` ${MEMBER_LOGIN.email} ` });

  expect(phone.device.getState().sessionToken).not.toBeNull();
});

test('reveals the password on request', async () => {
  await openSheet();

  await pressControl('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('discards the password when the sheet closes', async () => {
  await openSheet();
  await enterText('Password', MEMBER_LOGIN.password);

  await pressControl('Close');
  await pressControl(STAR_LABEL);

  expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
});

test('carries the address over to registration', async () => {
  await openSheet();
  await enterText('E-mail', 'new@example.com');

  await pressControl('Create an account');

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('new@example.com');
});

test('shows the server’s error for an address that is taken', async () => {
  await openSheet();
  await pressControl('Create an account');
  await enterText('Name', 'Robin');
  await enterText('E-mail', MEMBER_LOGIN.email);
  await enterText('Password', 'another password');

  await pressControl('Create account');

  expect(screen.getByText(/already has an account/)).toBeVisible();
});

test('prefills the address after the session expires', async () => {
  const phone = await renderApp('albums/album-1', { catalog, user: {} });

  phone.server.sessions.clear();
  await syncApp(phone);

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(MEMBER_LOGIN.email);
});

test('omits password reset when the server cannot send mail', async () => {
  await openSheet();

  expect(screen.queryByText('Forgot password?')).toBeNull();
});

test('omits a provider that the server lacks', async () => {
  await openSheet([], { google: { requestCredential: jest.fn() } });

  expect(screen.queryByText('Continue with Google')).toBeNull();
});

test('omits a provider that the build lacks', async () => {
  await openSheet(['apple']);

  expect(screen.queryByText('Continue with Apple')).toBeNull();
});

test('sends no credential when the provider’s sign-in is cancelled', async () => {
  const phone = await openSheet(['apple'], { apple: { requestCredential: async () => null } });

  await pressControl('Continue with Apple');

  expect(phone.network.requests.map(request => request.path)).not.toContain('/auth/oauth');
});

test('names the provider whose sign-in failed', async () => {
  const requestCredential = jest.fn().mockRejectedValue(new Error('Play services are missing'));
  await openSheet(['google'], { google: { requestCredential } });

  await pressControl('Continue with Google');

  expect(screen.getByText(/Signing in with Google didn’t work/)).toBeVisible();
});
