import { range } from 'es-toolkit';
import { buildNamedSlot, getFestivalInstant } from '../../test/festivalBuilders';
import { addServerPicks, launchWithPicks } from '../../test/festivalPhone';
import { selectPickedSlots } from '../member/memberSelectors';
import { togglePick } from '../member/memberThunks';
import { signOut } from '../session/sessionThunks';
import { selectPendingReminders } from './reminderSelectors';
import { setReminders } from './remindersSlice';

const gulls = buildNamedSlot('Gulls', '19:00-19:40');
const terns = buildNamedSlot('Terns', '19:45-20:30', 'Stage B');

/** Returns a phone that has picked Gulls, with `otherSlots` in the lineup too. */
async function launchWithUnpickedSlots(otherSlots) {
  const phone = await launchWithPicks([gulls]);
  phone.updateFriday({ lineup: [gulls, ...otherSlots] });
  await phone.syncStore();
  return phone;
}

describe('picking', () => {
  test('sets a reminder at the default lead', async () => {
    const phone = await launchWithPicks([gulls], { user: { defaultLeadMin: 30 } });

    expect(phone.listScheduledNotifications()).toEqual(['Gulls 18:30']);
  });

  test('uses a shorter lead when the default has passed', async () => {
    const phone = await launchWithUnpickedSlots([terns]);
    phone.setTime(getFestivalInstant('19:38'));

    await phone.dispatchAction(togglePick(terns, 'festival-1'));

    expect(phone.listScheduledNotifications()).toEqual(['Terns 19:40']);
  });

  test('one of three slots of an artist sets one reminder', async () => {
    const phone = await launchWithUnpickedSlots([
      { ...buildNamedSlot('second', '21:00-21:30'), artistId: 'Gulls' },
      { ...buildNamedSlot('third', '23:00-23:30'), artistId: 'Gulls' },
    ]);

    expect(selectPickedSlots(phone.getState())).toHaveLength(1);
    expect(phone.listScheduledNotifications()).toEqual(['Gulls 18:50']);
  });

  test('requests the permission only the first time', async () => {
    const phone = await launchWithPicks([]);
    const requestPermission = jest.spyOn(phone.services.reminderScheduler, 'requestPermission');
    phone.updateFriday({ lineup: [gulls, terns] });
    await phone.syncStore();

    await phone.dispatchAction(togglePick(gulls, 'festival-1'));
    await phone.dispatchAction(togglePick(terns, 'festival-1'));

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  test('saves the pick when notifications are denied', async () => {
    const phone = await launchWithPicks([gulls], {
      deviceState: { reminderPermission: 'notificationsDenied' },
    });

    expect([...phone.account.picks.keys()]).toEqual(['Gulls']);
  });

  test('on another phone sets no reminder on this one', async () => {
    const phone = await launchWithUnpickedSlots([terns]);
    addServerPicks(phone, [terns]);

    await phone.syncStore();

    expect(phone.listScheduledNotifications()).toEqual(['Gulls 18:50']);
  });
});

describe('a reminder is removed', () => {
  test('with its pick', async () => {
    const phone = await launchWithPicks([gulls, terns]);

    await phone.dispatchAction(togglePick(gulls, 'festival-1'));

    expect(phone.listScheduledNotifications()).toEqual(['Terns 19:35']);
  });

  test('without a notice when another phone removes its pick', async () => {
    const phone = await launchWithPicks([gulls]);
    phone.account.picks.clear();

    await phone.syncStore();

    expect(phone.listScheduledNotifications()).toEqual([]);
    expect(phone.getNotices()).toEqual([]);
  });

  test('when the server refuses its pick', async () => {
    const phone = await launchWithUnpickedSlots([terns]);
    phone.updateFriday({ lineup: [gulls] });

    await phone.dispatchAction(togglePick(terns, 'festival-1'));

    expect(phone.listScheduledNotifications()).toEqual(['Gulls 18:50']);
  });

  test('at sign-out', async () => {
    const phone = await launchWithPicks([gulls]);

    await phone.dispatchAction(signOut());

    expect(phone.listScheduledNotifications()).toEqual([]);
  });
});

test('a notification gives the act, clock time, stage and stage move', async () => {
  const phone = await launchWithPicks([terns, gulls]);

  expect(phone.device.getState().scheduledNotifications).toMatchObject([
    { title: 'Gulls starts at 19:00', body: 'Stage A · Low Sun Festival' },
    { title: 'Terns starts at 19:45', body: 'Move to Stage B, 5 min gap · Low Sun Festival' },
  ]);
});

test('a new reminder replaces the one of the same target', async () => {
  const phone = await launchWithPicks([gulls]);
  const [target] = selectPendingReminders(phone.getState());

  await phone.dispatchAction(setReminders([{ target, leadMin: 5 }]));

  expect(phone.listScheduledNotifications()).toEqual(['Gulls 18:55']);
});

describe('with 70 reminders', () => {
  const lineup = range(10, 80).map(index => buildNamedSlot(`${index}`, `12:${index}-14:00`));
  const listScheduledIds = phone => phone.listScheduledNotifications().map(line => parseInt(line));

  test('the system holds the earliest 50', async () => {
    const phone = await launchWithPicks(lineup);

    expect(listScheduledIds(phone)).toEqual(range(10, 60));
  });

  test('the rest are scheduled offline once earlier ones have fired', async () => {
    const phone = await launchWithPicks(lineup);
    phone.device.setState({ isOnline: false });
    phone.setTime(getFestivalInstant('12:29'));

    await phone.enterForeground();

    expect(listScheduledIds(phone)).toEqual(range(40, 80));
  });
});
