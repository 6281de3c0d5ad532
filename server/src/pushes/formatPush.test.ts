import { expect, test } from 'vitest';
import { formatSubjectPush, formatSummaryPush } from './formatPush.ts';

const NOTIFICATION = {
  kind: 'time_changed',
  title: 'Low Sun',
  body: 'Changed.',
  subjectType: 'festival',
  subjectId: 'ID',
  startAt: '2027-05-22T19:00:00.000Z',
  previousStartAt: null,
  timeZone: 'UTC',
};

test('gives only the start when it did not change', () => {
  expect(formatSubjectPush(NOTIFICATION, 0, null).body).toBe('Changed. Starts Sat 22 May 19:00.');
});

test('gives the previous date when the day changed', () => {
  const notification = { ...NOTIFICATION, previousStartAt: '2027-05-21T19:00:00.000Z' };

  expect(formatSubjectPush(notification, 0, null).body).toBe(
    'Changed. Now Sat 22 May 19:00, was Fri 21 May 19:00.',
  );
});

test.each([
  ['festival', 'sidestage://festivals/ID'],
  ['album', 'sidestage://albums/ID'],
])('links a subject of type %s to %s', (subjectType, url) => {
  expect(formatSubjectPush({ ...NOTIFICATION, subjectType }, 0, null).url).toBe(url);
});

test('names shows and releases in a summary of both', () => {
  const notifications = [{ kind: 'new_show' }, { kind: 'new_show' }, { kind: 'release' }];

  expect(formatSummaryPush(notifications, 'Paper Harbor').body).toBe('3 new shows and releases.');
});
