import { screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { Linking } from 'react-native';
import { buildAlbum, buildPerformance } from './test/builders';
import { pressControl, renderApp } from './test/renderApp';

describe('after a render error', () => {
  let phone;

  beforeEach(async () => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
    phone = await renderApp('albums/album-1', {
      catalog: { albums: [buildAlbum({ tracks: null })] },
    });
  });

  afterEach(() => console.error.mockRestore());

  test('shows the recovery screen', () => {
    expect(screen.getByText('Something went wrong')).toBeVisible();
  });

  test('starts again with freshly synced data', async () => {
    phone.server.catalog.albums[0].tracks = [];

    await pressControl('Start again');
    await pressControl(/^Albums/);
    await pressControl('Slow Ferry');

    expect(screen.getByText('No track list yet.')).toBeVisible();
  });
});

test('shows the not-found screen for an unknown link', async () => {
  await renderApp('no/such/page');

  expect(screen.getByText('We can’t find that page')).toBeVisible();
});

test('opens a launch link that arrives slowly', async () => {
  jest
    .spyOn(Linking, 'getInitialURL')
    .mockImplementationOnce(() => delay(300).then(() => 'sidestage://settings'));

  await renderApp('');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('applies the chosen appearance to native views', async () => {
  const phone = await renderApp('settings');
  const setAppearance = jest.spyOn(phone.services.system, 'setAppearance');

  await pressControl(/Appearance/);
  await pressControl('Light', 'radio');

  expect(setAppearance).toHaveBeenLastCalledWith('light');
});

test('shows times on the phone’s 12-hour clock', async () => {
  await renderApp('calendar', {
    catalog: { performances: [buildPerformance()] },
    deviceState: { regionalSettings: { uses24HourClock: false, firstWeekday: 1 } },
  });

  expect(screen.getByText('7:30 pm')).toBeVisible();
});
