import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { buildPerformance, buildTimeRange } from '../../test/builders';
import { createTestPhone } from '../../test/createTestPhone';
import { launchApp, pressControl, renderApp, restartApp, settleApp } from '../../test/renderApp';

function buildShowOn(date, title, type = 'gig') {
  const times = buildTimeRange(date, '20:00');
  return buildPerformance({ id: title, title, type, ...times });
}

const catalog = {
  performances: [
    buildShowOn('2027-03-03', 'March Gig'),
    buildShowOn('2027-05-14', 'Friday Gig'),
    buildShowOn('2027-05-14', 'Friday Tour', 'tour'),
    buildShowOn('2027-05-16', 'Sunday Gig'),
  ],
};

test('opens on today for a malformed date', async () => {
  await renderApp('calendar?date=2027-02-31', { catalog });

  expect(screen.getByText('Today · 2 shows')).toBeVisible();
});

test('follows the clock past midnight after a link to today', async () => {
  const phone = await renderApp('calendar?date=2027-05-14', { catalog });

  await settleApp(() => phone.setTime('2027-05-15T00:00:00.000Z'));

  expect(screen.getByRole('radio', { name: 'Sat 15 May · today' })).toBeChecked();
});

test('starts the week on the phone’s first weekday', async () => {
  const regionalSettings = { uses24HourClock: null, firstWeekday: 0 };

  await renderApp('calendar', { catalog, deviceState: { regionalSettings } });

  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('Sun 9 May');
});

test('lists only the chosen type', async () => {
  await renderApp('calendar', { catalog });

  await pressControl('Tour', 'radio');

  expect(screen.getByText('Friday Tour')).toBeVisible();
  expect(screen.queryByText('Friday Gig')).toBeNull();
});

test('marks only the days that have a show of the chosen type', async () => {
  await renderApp('calendar', { catalog });

  await pressControl('Tour', 'radio');

  expect(screen.getByLabelText(/has shows/)).toHaveTextContent('Fri14');
});

test('offers all types when the chosen one has no later show', async () => {
  await renderApp('calendar', { catalog });
  await pressControl('Special', 'radio');

  await pressControl('Show all types');

  expect(screen.getByText('Today · 2 shows')).toBeVisible();
});

test('chooses a day of another month', async () => {
  await renderApp('calendar', { catalog });
  await pressControl('May 2027');
  await pressControl('Next month');

  await pressControl('Wed 30 Jun', 'radio');

  expect(screen.getByRole('heading', { name: 'Wed 30 Jun' })).toBeVisible();
});

test('jumps to today', async () => {
  await renderApp('calendar?date=2027-08-01', { catalog });

  await pressControl('Go to today');

  expect(screen.getByText('Today · 2 shows')).toBeVisible();
});

test('requests no shows for a synced week', async () => {
  const phone = await renderApp('calendar', { catalog });

  expect(phone.network.requests.map(request => request.path)).not.toContain('/performances');
});

describe('a date before the sync window', () => {
  const path = 'calendar?date=2027-03-03';

  test('stays available offline once it has loaded', async () => {
    const phone = await renderApp(path, { catalog });
    await settleApp(() => phone.device.setState({ isOnline: false }));

    await restartApp(phone, path);

    expect(screen.getByText('March Gig')).toBeVisible();
  });

  test('asks for a connection when it was never loaded', async () => {
    const phone = await renderApp('calendar', { catalog });
    await settleApp(() => phone.device.setState({ isOnline: false }));

    await restartApp(phone, path);

    expect(screen.getByText('Past shows need a connection')).toBeVisible();
  });

  test('loads on a retry after a server error', async () => {
    const phone = await createTestPhone({ catalog });
    phone.network.handleRequest = request =>
      request.path === '/performances' ? { status: 500 } : phone.server.handleRequest(request);
    await launchApp(phone, path);
    phone.network.handleRequest = phone.server.handleRequest;

    await pressControl('Try again');

    expect(screen.getByText('March Gig')).toBeVisible();
  });

  test('offers the next past day with the chosen type, beyond the first page', async () => {
    const gigs = range(120).map(index => buildShowOn('2027-03-10', `Gig ${index}`));
    const performances = [...gigs, buildShowOn('2027-04-01', 'April Special', 'special')];
    await renderApp(path, { catalog: { performances } });

    await pressControl('Special', 'radio');

    expect(screen.getByRole('button', { name: 'Go to Thu 1 Apr' })).toBeVisible();
  });
});
