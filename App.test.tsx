import { screen } from '@testing-library/react-native';
import { buildAlbum } from './test/builders';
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
