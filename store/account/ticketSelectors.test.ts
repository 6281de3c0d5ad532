import {
  buildFestival,
  buildFestivalDay,
  buildPerformance,
  buildTicket,
} from '../../test/builders';
import { createTestPhone, flushPromises } from '../../test/createTestPhone';
import { toggleFavorite } from '../member/memberThunks';
import { enqueueWrite } from '../writeQueue/writeQueueSlice';
import {
  selectCurrentTickets,
  selectIsTicketPending,
  selectNextShow,
  selectTicketsByPeriod,
} from './ticketSelectors';

const tomorrowShow = buildPerformance({
  id: 'performance-2',
  startAt: '2027-05-15T19:00:00.000Z',
  endAt: '2027-05-15T22:00:00.000Z',
});

/** Syncs `performances`, then goes offline and queues `tickets`. */
async function launchWithTickets(performances, tickets = [buildTicket()]) {
  const phone = await createTestPhone({
    user: {},
    catalog: { performances, festivals: [buildFestival()] },
  });
  const store = await phone.launchStore();
  phone.device.setState({ isOnline: false });
  tickets.forEach(ticket => store.dispatch(enqueueWrite({ kind: 'saveTicket', ticket })));
  await flushPromises();
  return { phone, store };
}

test('prefers the synced show to the embedded copy', async () => {
  const { store } = await launchWithTickets([buildPerformance({ title: 'Renamed' })]);

  expect(selectCurrentTickets(store.getState())[0].performance.title).toBe('Renamed');
});

test('keeps the embedded copy of a show that is not in the catalog', async () => {
  const { store } = await launchWithTickets([]);

  expect(selectCurrentTickets(store.getState())).toEqual([buildTicket()]);
});

test.each([
  ['upcoming', '2027-05-14T21:59:00Z'],
  ['past', '2027-05-14T22:00:00Z'],
])('lists a ticket for a show that ends at 22:00 as %s at %s', async (period, now) => {
  const { phone, store } = await launchWithTickets([buildPerformance()]);

  phone.setTime(now);

  expect(selectTicketsByPeriod(store.getState())[period]).toHaveLength(1);
});

test('sorts past tickets most recent first', async () => {
  const { phone, store } = await launchWithTickets(
    [buildPerformance(), tomorrowShow],
    [buildTicket(), buildTicket({ id: 'ticket-2', performanceId: tomorrowShow.id })],
  );

  phone.setTime('2027-05-16T12:00:00Z');

  const { past } = selectTicketsByPeriod(store.getState());
  expect(past.map(ticket => ticket.id)).toEqual(['ticket-2', 'ticket-1']);
});

test('marks a ticket pending until the server has it', async () => {
  const { phone, store } = await launchWithTickets([buildPerformance()]);
  expect(selectIsTicketPending(store.getState(), 'ticket-1')).toBe(true);

  phone.device.setState({ isOnline: true });
  await flushPromises();

  expect(selectIsTicketPending(store.getState(), 'ticket-1')).toBe(false);
});

describe('selectNextShow', () => {
  test('prefers a ticket to an earlier favorite', async () => {
    const { store } = await launchWithTickets(
      [buildPerformance(), tomorrowShow],
      [buildTicket({ performanceId: tomorrowShow.id })],
    );

    store.dispatch(toggleFavorite({ targetType: 'performance', target: buildPerformance() }));

    expect(selectNextShow(store.getState()).performanceId).toBe(tomorrowShow.id);
  });

  test('falls back to a favorite', async () => {
    const { store } = await launchWithTickets([tomorrowShow], []);

    store.dispatch(toggleFavorite({ targetType: 'performance', target: tomorrowShow }));

    expect(selectNextShow(store.getState()).performanceId).toBe(tomorrowShow.id);
  });

  test('skips a cancelled show', async () => {
    const { store } = await launchWithTickets([buildPerformance({ status: 'cancelled' })]);

    expect(selectNextShow(store.getState())).toBeUndefined();
  });
});

describe('a ticket for Friday of a festival that runs until Sunday night', () => {
  async function getStateAt(now) {
    const friday = buildFestivalDay();
    const { phone, store } = await launchWithTickets(
      [friday],
      [buildTicket({ performanceId: friday.id })],
    );
    phone.setTime(now);
    return store.getState();
  }

  test.each([
    ['upcoming', '2027-05-24T05:59:00Z'],
    ['past', '2027-05-24T06:00:00Z'],
  ])('is %s at %s', async (period, now) => {
    expect(selectTicketsByPeriod(await getStateAt(now))[period]).toHaveLength(1);
  });

  test('is not the next show once Friday has ended', async () => {
    expect(selectNextShow(await getStateAt('2027-05-22T12:00:00Z'))).toBeUndefined();
  });
});
