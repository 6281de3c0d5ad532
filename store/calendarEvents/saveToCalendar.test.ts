import { buildSlotTarget, findTarget } from '../../domain/scheduleTargets';
import { buildNamedSlot } from '../../test/festivalBuilders';
import { launchWithPicks } from '../../test/festivalPhone';
import { selectTargetCatalog } from '../catalog/catalogSelectors';
import { selectPickedSlots } from '../member/memberSelectors';
import { togglePick } from '../member/memberThunks';
import { saveToCalendar } from './saveToCalendar';

const lineup = [...'ABCDE'].map((name, index) => buildNamedSlot(name, `1${index}:00-1${index}:40`));

function savePicks(phone) {
  const catalog = selectTargetCatalog(phone.getState());
  const targets = selectPickedSlots(phone.getState()).map(slot => buildSlotTarget(slot, catalog));
  return phone.dispatchAction(saveToCalendar(targets));
}

function listEventTitles(phone) {
  return phone.device.getState().calendarEvents.map(event => event.title);
}

test('an event has the act, times, stage and address', async () => {
  const phone = await launchWithPicks([lineup[0]]);

  await savePicks(phone);

  expect(phone.device.getState().calendarEvents).toMatchObject([
    {
      title: 'A',
      startAt: '2027-05-21T10:00:00.000Z',
      endAt: '2027-05-21T10:40:00.000Z',
      location: 'Stage A, Club Meridian, 48 Canal Street',
    },
  ]);
});

test('saving again after a set has moved updates the same five events', async () => {
  const phone = await launchWithPicks(lineup);
  await savePicks(phone);
  const changedLineup = [...lineup.slice(0, 4), buildNamedSlot('E', '18:00-18:40')];
  phone.updateFriday({ lineup: changedLineup });
  await phone.restartStore();

  await savePicks(phone);

  expect(phone.device.getState().calendarEvents.map(event => event.startAt)).toEqual(
    changedLineup.map(slot => slot.startAt),
  );
});

test('saving again removes the event of a removed pick', async () => {
  const phone = await launchWithPicks(lineup);
  await savePicks(phone);
  await phone.dispatchAction(togglePick(lineup[1], 'festival-1'));

  await savePicks(phone);

  expect(listEventTitles(phone)).toEqual(['A', 'C', 'D', 'E']);
});

test('the event of a festival day and those of its picks do not remove each other', async () => {
  const phone = await launchWithPicks([lineup[0]]);
  const dayTarget = findTarget('festival-day-1', selectTargetCatalog(phone.getState()));
  const removeEvent = jest.spyOn(phone.services.calendar, 'removeEvent');

  await savePicks(phone);
  await phone.dispatchAction(saveToCalendar([dayTarget]));
  await savePicks(phone);

  expect(removeEvent).not.toHaveBeenCalled();
});

test('concurrent saves create no duplicates', async () => {
  const phone = await launchWithPicks(lineup);

  await Promise.all([savePicks(phone), savePicks(phone)]);

  expect(listEventTitles(phone)).toHaveLength(5);
});

test('a denied permission writes nothing', async () => {
  const phone = await launchWithPicks(lineup, { deviceState: { isCalendarAllowed: false } });

  expect(await savePicks(phone)).toBe('permissionDenied');
  expect(listEventTitles(phone)).toEqual([]);
});

test('retrying a partly failed save creates no duplicates', async () => {
  const phone = await launchWithPicks(lineup);
  const { saveEvent } = phone.services.calendar;
  jest
    .spyOn(phone.services.calendar, 'saveEvent')
    .mockImplementationOnce(saveEvent)
    .mockRejectedValueOnce(new Error('Unable to save event'));

  const results = [await savePicks(phone), await savePicks(phone)];

  expect(results).toEqual(['failed', 'saved']);
  expect(listEventTitles(phone)).toHaveLength(5);
});
