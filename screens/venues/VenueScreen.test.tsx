import { screen } from '@testing-library/react-native';
import { buildPerformance } from '../../test/builders';
import { pressControl, renderApp } from '../../test/renderApp';

const VENUE_PATH = 'venues/venue-1';

test('shows the capacity', async () => {
  await renderApp(VENUE_PATH);

  expect(screen.getByText('Capacity 350')).toBeVisible();
});

test('opens the map app at the venue', async () => {
  const phone = await renderApp(VENUE_PATH);

  await pressControl('Open in Maps');

  expect(phone.device.getState().openedUrls).toEqual([
    'https://maps.apple.com/?ll=53.480000,-2.240000&q=Club%20Meridian',
  ]);
});

test('copies the address with its city', async () => {
  const phone = await renderApp(VENUE_PATH);

  await pressControl('Copy address');

  expect(phone.device.getState().clipboardText).toBe('48 Canal Street, Port Ellery');
});

test('lists only the venue’s shows that have not ended', async () => {
  const performances = [
    buildPerformance({ title: 'Show here' }),
    buildPerformance({ id: 'elsewhere', title: 'Show elsewhere', venueId: 'venue-2' }),
    buildPerformance({
      id: 'ended',
      title: 'Show ended',
      startAt: '2027-05-14T12:00:00.000Z',
      endAt: '2027-05-14T14:00:00.000Z',
    }),
  ];

  await renderApp(VENUE_PATH, { catalog: { performances } });

  expect(screen.getByText(/^Show /)).toHaveTextContent('Show here');
});
