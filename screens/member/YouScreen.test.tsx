import { screen } from '@testing-library/react-native';
import { buildArtist } from '../../test/builders';
import { pressControl, renderApp, syncApp } from '../../test/renderApp';

test('counts favorites by type', async () => {
  const artists = [buildArtist(), buildArtist({ id: 'artist-2' })];
  const phone = await renderApp('you', { user: {}, catalog: { artists } });
  for (const target of ['artist/artist-1', 'artist/artist-2', 'venue/venue-1']) {
    await phone.services.api.sendRequest({ method: 'PUT', url: `/favorites/${target}` });
  }

  await syncApp(phone);

  expect(screen.getByText('2 artists, 1 venue')).toBeVisible();
});

test('offers to sign in again while the session is expired', async () => {
  const phone = await renderApp('you', { user: {} });
  phone.server.sessions.clear();
  await syncApp(phone);
  await pressControl('Close');

  await pressControl('Sign in again');

  expect(screen.getByLabelText('Password')).toBeVisible();
});

test('lets a guest open Settings', async () => {
  await renderApp('you');

  await pressControl('Settings');

  expect(screen.getByRole('button', { name: /Appearance/ })).toBeVisible();
});
