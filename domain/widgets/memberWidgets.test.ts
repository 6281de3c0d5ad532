import { buildFestivalDay, buildTicket } from '../../test/builders';
import { buildPickedSlot, buildSnapshot, findWidgetContent } from '../../test/widgetSnapshots';

test.each([
  ['tickets', 'Sign in to see your tickets.'],
  ['timetable', 'Sign in to see your timetable.'],
])('the %s widget asks a guest to sign in', (kind, message) => {
  expect(findWidgetContent(buildSnapshot({ isSignedIn: false }), kind).message).toBe(message);
});

describe('my tickets', () => {
  function findTicketContent(ticket, instant) {
    const snapshot = buildSnapshot({ tickets: [ticket] }, '2027-05-12T00:00:00.000Z');
    return findWidgetContent(snapshot, 'tickets', instant);
  }

  test('gives the show, its time and the seat', () => {
    expect(findTicketContent(buildTicket()).rows).toMatchObject([
      { title: 'Friday Session', detail: '19:30 · Standing' },
    ]);
  });

  test('gives the venue when there is no seat', () => {
    const [row] = findTicketContent(buildTicket({ seatText: '' })).rows;

    expect(row.detail).toBe('19:30 · Club Meridian');
  });

  test.each([
    ['2027-05-12T12:00Z', '14 May'],
    ['2027-05-13T12:00Z', 'Tomorrow'],
    ['2027-05-14T12:00Z', 'Tonight'],
    ['2027-05-14T19:30Z', 'Now'],
  ])('at %s labels the show "%s"', (instant, expectedLabel) => {
    expect(findTicketContent(buildTicket(), instant).rows[0].label).toBe(expectedLabel);
  });

  test('drops the ticket when its show ends', () => {
    const { message } = findTicketContent(buildTicket(), '2027-05-14T22:00Z');

    expect(message).toMatch(/^No upcoming tickets/);
  });

  test.each([{ status: 'cancelled' }, { isListed: false }])('omits a show with %j', fields => {
    const ticket = buildTicket({ performance: { ...buildTicket().performance, ...fields } });

    expect(findTicketContent(ticket).rows).toEqual([]);
  });
});

describe('my timetable', () => {
  const FRIDAY_PICKS = [
    buildPickedSlot(),
    buildPickedSlot({
      stage: 'Stage B',
      startAt: '2027-05-21T20:05:00.000Z',
      endAt: '2027-05-21T21:00:00.000Z',
    }),
    buildPickedSlot({ startAt: '2027-05-22T00:15:00.000Z', endAt: '2027-05-22T01:15:00.000Z' }),
  ];

  function findTimetableContent(pickedSlots, instant = '2027-05-21T12:00Z') {
    const snapshot = buildSnapshot({ pickedSlots }, '2027-05-19T00:00:00.000Z');
    return findWidgetContent(snapshot, 'timetable', instant);
  }

  test.each([
    ['the date of a distant set', '19T12:00', '21 May', '19:00 · Stage A'],
    ['the time of today’s first set', '21T08:00', '19:00', 'Stage A'],
    ['the running set', '21T19:49', 'Now', 'Stage A'],
    ['the next set 15 minutes before it starts', '21T19:50', '20:05', 'Stage B'],
    ['the time of a set just after midnight', '21T21:00', '00:15', 'Stage A'],
  ])('shows %s', (_description, time, label, detail) => {
    expect(findTimetableContent(FRIDAY_PICKS, `2027-05-${time}Z`).rows).toMatchObject([
      { label, title: 'Paper Harbor', detail },
    ]);
  });

  test('links a set after midnight to its festival day', () => {
    expect(findTimetableContent(FRIDAY_PICKS, '2027-05-22T00:40Z').url).toBe(
      'sidestage://timetable?festivalId=festival-1&date=2027-05-21',
    );
  });

  test('has a message after the last set', () => {
    expect(findTimetableContent(FRIDAY_PICKS, '2027-05-22T01:15Z').message).toMatch(/^Pick/);
  });

  test.each([
    ['Stage B', 1],
    ['Unlisted Stage', undefined],
  ])('gives %s the color index %s', (stage, expectedIndex) => {
    const [row] = findTimetableContent([buildPickedSlot({ stage })]).rows;

    expect(row.stageIndex).toBe(expectedIndex);
  });

  test('omits the sets of a cancelled day', () => {
    const slot = buildPickedSlot({ performance: buildFestivalDay({ status: 'cancelled' }) });

    expect(findTimetableContent([slot]).rows).toEqual([]);
  });
});
