import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { buildAlbum, buildPerformance } from '../../test/builders';
import { pressControl, renderApp } from '../../test/renderApp';
import { MediaRow } from '../lists/MediaRow';

jest.mock('../lists/MediaRow', () => ({
  MediaRow: jest.fn(jest.requireActual('../lists/MediaRow').MediaRow),
}));

const catalog = {
  albums: range(100).map(index => buildAlbum({ id: `album-${index}`, title: `Title ${index}` })),
  performances: range(100).map(index =>
    buildPerformance({ id: `show-${index}`, title: `Title ${index}` }),
  ),
};

test.each(['calendar', 'albums'])('a star re-renders no row of %s', async path => {
  await renderApp(path, { catalog, user: {}, slices: { albumFeed: { layout: 'list' } } });
  expect(MediaRow).toHaveBeenCalled();
  MediaRow.mockClear();

  await pressControl('Add Title 0 to favorites');

  expect(screen.getByRole('button', { name: 'Remove Title 0 from favorites' })).toBeVisible();
  expect(MediaRow.mock.calls.length).toBe(0);
});
