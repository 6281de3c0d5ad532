import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import {
  buildAlbum,
  buildFestival,
  buildFestivalDay,
  buildPerformance,
  buildSlot,
  buildTicket,
} from '../../test/builders';
import { pressControl, renderApp, settleApp, syncApp } from '../../test/renderApp';

const ticketUrl = 'https://tickets.example.com/1';

function renderPerformance(fields, catalog = {}) {
  const performance = buildPerformance(fields);
  return renderApp(`performances/${performance.id}`, {
    catalog: { performances: [performance], ...catalog },
  });
}

const buildLineup = slotCount => range(slotCount).map(index => buildSlot({ id: `slot-${index}` }));

test('shows each act with its set times', async () => {
  await renderPerformance({ lineup: [buildSlot()] });

  expect(screen.getByRole('button', { name: 'Paper Harbor' })).toHaveTextContent(/20:30to 22:00/);
});

test.each([
  ['marks an act whose album is 29 days old', '2027-04-15', 1],
  ['does not mark an act whose album is 30 days old', '2027-04-14', 0],
])('%s', async (_name, releaseDate, expectedCount) => {
  await renderPerformance({ lineup: [buildSlot()] }, { albums: [buildAlbum({ releaseDate })] });

  expect(screen.queryAllByText('New album')).toHaveLength(expectedCount);
});

test.each([
  ['changed', 'Now starts at 19:30.'],
  ['cancelled', 'This show is cancelled'],
])('explains a %s show', async (status, expectedText) => {
  await renderPerformance({ status });

  expect(screen.getByText(expectedText)).toBeVisible();
});

test.each([
  ['an upcoming show', {}, ['Remind me', 'Add ticket', 'Calendar', 'Get tickets']],
  ['a cancelled show', { status: 'cancelled' }, []],
  [
    'a show that has started',
    { startAt: '2027-05-14T18:00:00.000Z' },
    ['Add ticket', 'Calendar', 'Get tickets'],
  ],
  [
    'an ended show with a setlist',
    { startAt: '2027-01-08T19:00:00.000Z', endAt: '2027-01-08T22:00:00.000Z', hasSetlist: true },
    ['Add ticket', 'Setlist'],
  ],
])('offers the actions of %s', async (_name, fields, expectedLabels) => {
  await renderPerformance({ ticketUrl, ...fields });

  const labels = screen.queryAllByText(/^(Remind me|Add ticket|Calendar|Setlist|Get tickets)$/);
  expect(labels.map(label => label.props.children)).toEqual(expectedLabels);
});

test('offers tickets only once the sale opens', async () => {
  const phone = await renderPerformance({ ticketUrl, ticketOpenAt: '2027-05-14T19:00:00.000Z' });
  expect(screen.queryByText('Get tickets')).toBeNull();

  await settleApp(() => phone.setTime('2027-05-14T19:00:00.000Z'));

  expect(screen.getByText('Get tickets')).toBeVisible();
});

test('shows eight sets of a festival day that has 1,300', async () => {
  await renderPerformance(buildFestivalDay({ lineup: buildLineup(1300) }), {
    festivals: [buildFestival()],
  });

  expect(screen.getAllByText('Paper Harbor')).toHaveLength(8);
  expect(screen.getByText('Full timetable')).toBeVisible();
});

test('expands a long lineup that has no festival', async () => {
  await renderPerformance({ lineup: buildLineup(10) });

  await pressControl('Show more sets');

  expect(screen.getAllByText('Paper Harbor')).toHaveLength(10);
});

test('shows the not-found state when an open show is unpublished', async () => {
  const phone = await renderPerformance();
  phone.server.catalog.performances[0].published = false;

  await syncApp(phone);

  expect(screen.getByText('We can’t find this show')).toBeVisible();
});

test('shows the whole price text and the sale time', async () => {
  await renderPerformance({
    priceText: '$18 · $22 at the door',
    ticketOpenAt: '2027-04-02T10:00:00.000Z',
  });

  expect(screen.getByText('$18 · $22 at the door')).toBeVisible();
  expect(screen.getByText('On sale since 2 Apr, 10:00')).toBeVisible();
});

describe('after a cancellation', () => {
  function renderAsMember() {
    return renderApp('performances/performance-1', {
      user: {},
      catalog: { performances: [buildPerformance()] },
    });
  }

  function cancelShow(phone) {
    phone.server.catalog.performances = [buildPerformance({ status: 'cancelled' })];
    return syncApp(phone);
  }

  test('a ticket holder can still open the ticket', async () => {
    const phone = await renderAsMember();
    phone.account.tickets.set('ticket-1', buildTicket());

    await cancelShow(phone);

    expect(screen.getByText('My ticket')).toBeVisible();
  });

  test('the calendar event can be removed', async () => {
    const phone = await renderAsMember();
    await pressControl('Add to calendar');
    await cancelShow(phone);

    await pressControl('Remove from calendar');

    expect(phone.device.getState().calendarEvents).toEqual([]);
  });
});
