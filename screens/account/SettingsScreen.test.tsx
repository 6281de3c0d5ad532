import { screen } from '@testing-library/react-native';
import { enterText, pressControl, renderApp, restartApp, syncApp } from '../../test/renderApp';
import { lightTheme } from '../../theme/themes';

function renderSettings(deviceState) {
  return renderApp('settings', { user: { pushOptIn: true, newsOptIn: true }, deviceState });
}

test.each([
  ['Favorite updates', { pushOptIn: false, newsOptIn: true }],
  ['News', { pushOptIn: true, newsOptIn: false }],
])('turns off %s alone', async (label, expectedSettings) => {
  const phone = await renderSettings();

  await pressControl(label, 'switch');

  expect(phone.account.user).toMatchObject(expectedSettings);
});

test('saves the default lead time', async () => {
  const phone = await renderSettings();

  await pressControl(/Default reminder/);
  await pressControl('30 minutes before', 'radio');

  expect(phone.account.user.defaultLeadMin).toBe(30);
});

test('saves a new name', async () => {
  const phone = await renderSettings();
  await pressControl('Change your name');
  await enterText('Name', 'Robin');

  await pressControl('Save name');

  expect(phone.account.user.displayName).toBe('Robin');
});

test('keeps the appearance after a restart', async () => {
  const phone = await renderApp('settings');
  await pressControl(/Appearance/);
  await pressControl('Light', 'radio');

  await restartApp(phone, 'settings');

  expect(screen.getByText('Settings')).toHaveStyle({ color: lightTheme.colors.textPrimary });
});

test('links to system settings when notifications are denied', async () => {
  const phone = await renderSettings({ reminderPermission: 'notificationsDenied' });

  await pressControl('Open settings');

  expect(phone.device.getState().openedUrls).toEqual([expect.stringContaining('settings')]);
});

test('removes the warning once notifications are allowed', async () => {
  const phone = await renderSettings({ reminderPermission: 'notificationsDenied' });

  phone.device.setState({ reminderPermission: 'granted' });
  await syncApp(phone);

  expect(screen.queryByText('Open settings')).toBeNull();
});

test('signs out at once when no write is queued', async () => {
  const phone = await renderSettings();

  await pressControl('Sign out');

  expect(phone.device.getState().sessionToken).toBeNull();
});

test('signs out only after confirmation when a write is queued', async () => {
  const phone = await renderSettings({ isOnline: false });
  await pressControl('News', 'switch');

  await pressControl('Sign out');
  expect(phone.device.getState().sessionToken).not.toBeNull();

  await pressControl('Sign out anyway');
  expect(phone.device.getState().sessionToken).toBeNull();
});
