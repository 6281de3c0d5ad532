import { findTimeErrors, getDefaultShowTimes, getDefaultSlotTimes } from './showTimes';

function buildRange(startTime, endTime) {
  return { startAt: `2027-05-15T${startTime}:00.000Z`, endAt: `2027-05-15T${endTime}:00.000Z` };
}

const show = buildRange('19:00', '22:00');

test('ends a new show three hours after its start', () => {
  expect(getDefaultShowTimes(show.startAt)).toEqual(show);
});

test('fits a new slot between the previous one and the end of the show', () => {
  expect(getDefaultSlotTimes(show, buildRange('21:00', '21:30'))).toEqual(
    buildRange('21:30', '22:00'),
  );
});

test('refuses a show that ends when it starts', () => {
  expect(findTimeErrors({ ...buildRange('19:00', '19:00'), lineup: [] }, false)).toMatchObject([
    { path: ['endAt'] },
  ]);
});

test.each([
  ['18:59', '20:00', 'startAt'],
  ['21:00', '22:01', 'endAt'],
  ['21:00', '20:00', 'endAt'],
])('refuses a slot from %s to %s on its %s', (startTime, endTime, expectedField) => {
  const errors = findTimeErrors({ ...show, lineup: [buildRange(startTime, endTime)] }, false);

  expect(errors).toMatchObject([{ path: ['lineup', 0, expectedField] }]);
});

test('accepts a slot that fills the show', () => {
  expect(findTimeErrors({ ...show, lineup: [show] }, false)).toEqual([]);
});

test('accepts a slot outside the times of a festival day', () => {
  expect(findTimeErrors({ ...show, lineup: [buildRange('12:00', '13:00')] }, true)).toEqual([]);
});
