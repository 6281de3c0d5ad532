import { addHours } from 'date-fns';
import { buildFestival, buildPerformance } from '../../test/builders';
import { buildSnapshot, findWidgetContent } from '../../test/widgetSnapshots';

/** Returns a snapshot with a two-hour show at each of `startTimes`, such as `14T19:30` in May. */
function buildShowSnapshot(...startTimes) {
  const shows = startTimes.map(startTime => {
    const startAt = `2027-05-${startTime}:00.000Z`;
    return buildPerformance({ startAt, endAt: addHours(startAt, 2).toISOString() });
  });
  return buildSnapshot({ shows });
}

function listLabels(snapshot, kind, instant) {
  return findWidgetContent(snapshot, kind, instant).rows.map(row => row.label);
}

describe('today', () => {
  test('gives a show’s time, title, venue and link', () => {
    expect(findWidgetContent(buildSnapshot({ shows: [buildPerformance()] }), 'today')).toEqual({
      heading: 'Today · 1 show',
      url: 'sidestage://calendar?date=2027-05-14',
      rows: [
        {
          label: '19:30',
          title: 'Friday Session',
          detail: 'Club Meridian',
          url: 'sidestage://performances/performance-1',
        },
      ],
    });
  });

  test('lists three shows', () => {
    const snapshot = buildShowSnapshot('14T19:00', '14T19:30', '14T20:00', '14T21:00');

    expect(listLabels(snapshot, 'today')).toEqual(['19:00', '19:30', '20:00']);
  });

  test('counts the shows that it does not list', () => {
    const snapshot = buildShowSnapshot('14T19:00', '14T19:30', '14T20:00', '14T21:00');

    expect(findWidgetContent(snapshot, 'today').heading).toBe('Today · 4 shows');
  });

  test('replaces a show when it ends', () => {
    const snapshot = buildShowSnapshot('14T19:00', '14T19:30', '14T20:00', '14T21:00');

    expect(listLabels(snapshot, 'today', '2027-05-14T21:00Z')).toEqual(['19:30', '20:00', '21:00']);
  });

  test('says that there are no more shows after the last ends', () => {
    const content = findWidgetContent(buildShowSnapshot('14T19:00'), 'today', '2027-05-14T21:00Z');

    expect(content).toMatchObject({ rows: [], message: expect.stringMatching(/^No more shows/) });
  });

  test('omits a cancelled show', () => {
    const snapshot = buildSnapshot({ shows: [buildPerformance({ status: 'cancelled' })] });

    expect(findWidgetContent(snapshot, 'today').message).toMatch(/^No shows today/);
  });

  test('uses the device’s date and clock', () => {
    setTimeZone('America/Los_Angeles');

    expect(listLabels(buildShowSnapshot('15T03:00'), 'today')).toEqual(['20:00']);
  });
});

describe('this week', () => {
  test('covers the six days after today', () => {
    const snapshot = buildShowSnapshot('14T20:00', '15T20:00', '20T20:00', '21T20:00');

    expect(listLabels(snapshot, 'week')).toEqual(['Sat', 'Thu']);
  });

  test('takes a show from each day before a second from any', () => {
    const snapshot = buildShowSnapshot('15T18:00', '15T19:00', '15T20:00', '18T20:00');

    expect(listLabels(snapshot, 'week')).toEqual(['Sat', 'Sat', 'Tue']);
  });

  test('looks six days ahead on the snapshot’s last day', () => {
    expect(listLabels(buildShowSnapshot('26T20:00'), 'week', '2027-05-20T12:00Z')).toEqual(['Wed']);
  });

  test('links to the first day that has a show', () => {
    expect(findWidgetContent(buildShowSnapshot('18T20:00'), 'week').url).toBe(
      'sidestage://calendar?date=2027-05-18',
    );
  });

  test('has a message for an empty week', () => {
    expect(findWidgetContent(buildSnapshot(), 'week').message).toMatch(/^No shows in the next six/);
  });
});

describe('festivals', () => {
  const earlyFestival = buildFestival({ startDate: '2027-05-16', endDate: '2027-05-17' });

  test('gives a festival’s dates, countdown and link', () => {
    const snapshot = buildSnapshot({ festivals: [buildFestival()] });

    expect(findWidgetContent(snapshot, 'festivals').rows).toEqual([
      {
        label: '7 days',
        title: 'Low Sun Festival',
        detail: '21–23 May',
        url: 'sidestage://festivals/festival-1',
        tileMonth: 'May',
        tileDay: '21',
      },
    ]);
  });

  test.each([
    ['2027-05-15', ['1 day']],
    ['2027-05-16', ['Today']],
    ['2027-05-17', ['Today']],
    ['2027-05-18T00:30:00.000Z', ['Today']],
    ['2027-05-18T06:00:00.000Z', []],
  ])('on %s labels a festival of 16–17 May as %j', (date, expectedLabels) => {
    const snapshot = buildSnapshot({ festivals: [earlyFestival] });

    expect(listLabels(snapshot, 'festivals', date)).toEqual(expectedLabels);
  });

  test('lists the next two festivals', () => {
    const lateFestival = buildFestival({ startDate: '2027-07-01', endDate: '2027-07-02' });
    const snapshot = buildSnapshot({ festivals: [earlyFestival, buildFestival(), lateFestival] });

    expect(listLabels(snapshot, 'festivals')).toEqual(['2 days', '7 days']);
  });

  test('has a message when no festival is announced', () => {
    expect(findWidgetContent(buildSnapshot(), 'festivals').message).toMatch(/^No festivals/);
  });
});
