import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { buildAlbum } from '../../test/builders';
import { pressControl, renderApp, restartApp } from '../../test/renderApp';

function renderAlbums(fontScale) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
  return renderApp('albums', { catalog: { albums: [buildAlbum()] } });
}

/** A list row has a favorite button, and a grid tile has none. */
function getShownLayout() {
  return screen.queryByRole('button', { name: 'Add Slow Ferry to favorites' }) ? 'list' : 'grid';
}

test.each([
  ['grid', 1],
  ['list', 2],
])('starts as a %s at fontScale %d', async (expectedLayout, fontScale) => {
  await renderAlbums(fontScale);

  expect(getShownLayout()).toBe(expectedLayout);
});

test('remembers the list layout after a restart', async () => {
  const phone = await renderAlbums(1);
  await pressControl('Show as a list');

  await restartApp(phone, 'albums');

  expect(getShownLayout()).toBe('list');
});
