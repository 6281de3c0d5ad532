import { screen } from '@testing-library/react-native';
import { buildAlbum, buildNewsItem } from '../../test/builders';
import { renderApp } from '../../test/renderApp';

test('counts the drafts of every type', async () => {
  const catalog = {
    albums: [buildAlbum({ published: false })],
    news: [buildNewsItem({ published: false })],
  };

  await renderApp('you', { user: { isEditor: true }, catalog });

  expect(screen.getByText('2 drafts')).toBeVisible();
});

test('is absent for a member', async () => {
  await renderApp('you', { user: {} });

  expect(screen.queryByText('Editor console')).toBeNull();
});
