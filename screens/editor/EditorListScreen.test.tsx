import { screen } from '@testing-library/react-native';
import { buildAlbum } from '../../test/builders';
import { enterText, pressControl, renderApp } from '../../test/renderApp';

const catalog = {
  albums: [
    buildAlbum({ title: 'Slow Ferry' }),
    buildAlbum({ id: 'album-2', title: 'Demos', published: false }),
  ],
};

function renderAsEditor(path) {
  return renderApp(path, { user: { isEditor: true }, catalog });
}

test('lists only drafts under Drafts', async () => {
  await renderAsEditor('editor/album');

  await pressControl('Drafts', 'radio');

  expect(screen.getByRole('switch')).toHaveAccessibleName('Published: Demos');
});

test('lists only what matches the search', async () => {
  await renderAsEditor('editor/album');

  await enterText('Search albums', 'ferry');

  expect(screen.getByRole('switch')).toHaveAccessibleName('Published: Slow Ferry');
});

test('shows an album on Home once its toggle publishes it', async () => {
  await renderAsEditor('editor/album');

  await pressControl('Published: Demos', 'switch');
  await pressControl('Back');

  expect(screen.getByText('Demos')).toBeVisible();
});

test('leaves an album published when the question is cancelled', async () => {
  const phone = await renderAsEditor('editor/album');

  await pressControl('Published: Slow Ferry', 'switch');
  await pressControl('Keep it published');

  expect(phone.server.catalog.albums[0].published).toBe(true);
});

test.each([
  ['a guest', undefined],
  ['a member', {}],
])('tells %s that the list is for editors', async (_visitor, user) => {
  await renderApp('editor/album', { user, catalog });

  expect(screen.getByText('For editors only')).toBeVisible();
});
