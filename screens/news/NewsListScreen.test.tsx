import { screen } from '@testing-library/react-native';
import { buildNewsItem } from '../../test/builders';
import { pressControl, renderApp, settleApp } from '../../test/renderApp';

test('lists synced and older news once each, newest first', async () => {
  const news = [
    buildNewsItem({ id: 'news-2', title: 'Old story', publishedAt: '2019-03-01T09:00:00.000Z' }),
    buildNewsItem({ title: 'New story' }),
  ];

  await renderApp('news', { catalog: { news } });

  const titles = screen.getAllByText(/ story$/).map(element => element.props.children);
  expect(titles).toEqual(['New story', 'Old story']);
});

test('opens the body of a listed story offline', async () => {
  const phone = await renderApp('news', { catalog: { news: [buildNewsItem()] } });
  await settleApp(() => phone.device.setState({ isOnline: false }));

  await pressControl('Low Sun adds a stage');

  expect(screen.getByText('The Boathouse opens on Friday.')).toBeVisible();
});
