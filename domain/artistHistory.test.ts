import { buildPerformance, buildSlot, buildTimeRange, TEST_NOW } from '../test/builders';
import { getPastSlots } from './artistHistory';

function buildSlotOn(date, fields = {}) {
  return buildSlot({ id: date, ...buildTimeRange(date, '15:00', '16:00'), ...fields });
}

function getPastSlotIds(...performanceFields) {
  const performances = performanceFields.map(fields => buildPerformance(fields));
  return getPastSlots(performances, 'artist-1', TEST_NOW).map(slot => slot.id);
}

test('lists the latest show first', () => {
  expect(
    getPastSlotIds(
      { lineup: [buildSlotOn('2027-04-01')] },
      { lineup: [buildSlotOn('2027-05-01')] },
    ),
  ).toEqual(['2027-05-01', '2027-04-01']);
});

test('omits a cancelled show', () => {
  expect(getPastSlotIds({ status: 'cancelled', lineup: [buildSlotOn('2027-05-01')] })).toEqual([]);
});

test('omits a show in which the artist has another set to play', () => {
  expect(getPastSlotIds({ lineup: [buildSlotOn('2027-05-14'), buildSlot()] })).toEqual([]);
});

test('lists a finished set while another artist has yet to play', () => {
  const lineup = [buildSlotOn('2027-05-14'), buildSlot({ artistId: 'artist-2' })];

  expect(getPastSlotIds({ lineup })).toEqual(['2027-05-14']);
});
