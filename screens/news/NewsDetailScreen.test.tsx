import { screen } from '@testing-library/react-native';
import { buildNewsItem, buildPerformance, buildSetlist } from '../../test/builders';
import { pressControl, renderApp, restartApp, settleApp, syncApp } from '../../test/renderApp';

const STORY_PATH = 'news/news-1';

function renderStoryAbout(reference, catalog = {}) {
  const newsItem = buildNewsItem({ related: [{ imageUrl: null, ...reference }] });
  return renderApp(STORY_PATH, { catalog: { news: [newsItem], ...catalog } });
}

test('opens a linked venue', async () => {
  await renderStoryAbout({ entityType: 'venue', id: 'venue-1', title: 'Club Meridian' });

  await pressControl('Club Meridian');

  expect(screen.getByText('48 Canal Street')).toBeVisible();
});

test('opens a linked setlist', async () => {
  await renderStoryAbout(
    { entityType: 'setlist', id: 'setlist-1', title: 'Paper Harbor setlist' },
    { performances: [buildPerformance()], setlists: [buildSetlist()] },
  );

  await pressControl('Paper Harbor setlist');

  expect(screen.getByText('14 May 2027 · 0 songs')).toBeVisible();
});

test('shows the summary offline when the body was never loaded', async () => {
  const phone = await renderApp('search', { catalog: { news: [buildNewsItem()] } });
  await settleApp(() => phone.device.setState({ isOnline: false }));

  await restartApp(phone, STORY_PATH);

  expect(screen.getByText('Sixteen more acts join the bill.')).toBeVisible();
  expect(screen.getByText('Can’t load the full story')).toBeVisible();
});

test('shows the not-found state when an open story is unpublished', async () => {
  const phone = await renderApp(STORY_PATH, { catalog: { news: [buildNewsItem()] } });
  phone.server.catalog.news[0].published = false;

  await syncApp(phone);

  expect(screen.getByText('We can’t find this story')).toBeVisible();
});
