import { findTarget } from '../../domain/scheduleTargets';
import { buildFestival, buildPerformance } from '../../test/builders';
import { buildNamedSlot, getFestivalInstant } from '../../test/festivalBuilders';
import { addServerPicks, launchWithPicks } from '../../test/festivalPhone';
import { selectTargetCatalog } from '../catalog/catalogSelectors';
import { discardSyncCursor } from '../catalog/catalogSlice';
import { selectPickedSlots } from '../member/memberSelectors';
import { dismissNotice } from '../noticesSlice';
import { removeDocuments } from '../persistence/documentStorage';
import { setReminders } from './remindersSlice';

const gulls = buildNamedSlot('Gulls', '13:30-14:30');
const terns = buildNamedSlot('Terns', '20:30-21:30');
const movedGulls = buildNamedSlot('Gulls', '13:40-14:40');

function setLead(phone, targetId, leadMin) {
  const target = findTarget(targetId, selectTargetCatalog(phone.getState()));
  return phone.dispatchAction(setReminders([{ target, leadMin }]));
}

async function syncFriday(phone, fields) {
  phone.updateFriday(fields);
  await phone.syncStore();
}

describe('a moved set', () => {
  test('moves its reminder', async () => {
    const phone = await launchWithPicks([gulls]);

    await syncFriday(phone, { lineup: [movedGulls] });

    expect(phone.listScheduledNotifications()).toEqual(['Gulls 13:30']);
  });

  test.each([
    [movedGulls, '13:40–14:40, Stage A (was 13:30–14:30). Your reminder moved to 13:30.'],
    [{ ...gulls, stage: 'Stage B' }, '13:30–14:30, Stage B (was 13:30–14:30, Stage A).'],
  ])('is announced with its old and new schedule: %#', async (slot, expectedText) => {
    const phone = await launchWithPicks([gulls]);

    await syncFriday(phone, { lineup: [slot] });

    expect(phone.getNotices()).toMatchObject([{ message: `Now Fri 21 May, ${expectedText}` }]);
  });

  test('is announced when its pick has no reminder', async () => {
    const phone = await launchWithPicks([gulls]);
    await setLead(phone, 'Gulls', null);

    await syncFriday(phone, { lineup: [movedGulls] });

    expect(phone.getNoticeTitles()).toEqual(['Gulls has moved']);
  });

  test('is not announced again after its notice is dismissed', async () => {
    const phone = await launchWithPicks([gulls]);
    await syncFriday(phone, { lineup: [movedGulls] });
    await phone.dispatchAction(dismissNotice(phone.getNotices()[0].id));

    await phone.restartStore();

    expect(phone.getNotices()).toEqual([]);
  });

  test('is announced at once when its reminder time has passed', async () => {
    const phone = await launchWithPicks([terns], { user: { defaultLeadMin: 15 } });
    phone.setTime(getFestivalInstant('19:55'));

    await syncFriday(phone, { lineup: [buildNamedSlot('Terns', '20:00-21:00')] });

    expect(phone.getNotices()[0].message).toContain('too soon for your reminder');
    expect(phone.errorMessages).toEqual(['Terns has moved to 20:00']);
  });

  test('links its reminder to its new day', async () => {
    const phone = await launchWithPicks([gulls]);
    const lineup = [buildNamedSlot('Gulls', '37:30-38:30')];

    await syncFriday(phone, { id: 'festival-day-2', festivalDate: '2027-05-22', lineup });

    expect(phone.device.getState().scheduledNotifications).toMatchObject([
      { url: 'sidestage://timetable?festivalId=festival-1&date=2027-05-22' },
    ]);
  });
});

describe('a replaced act', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchWithPicks([terns]);
    phone.account.picks.clear();
    await syncFriday(phone, { lineup: [buildNamedSlot('Skuas', '20:30-21:30')] });
  });

  test('gives one notice', () => {
    expect(phone.getNoticeTitles()).toEqual(['Terns is off the lineup']);
  });

  test('loses its reminder', () => {
    expect(phone.listScheduledNotifications()).toEqual([]);
  });

  test('loses its pick', () => {
    expect(selectPickedSlots(phone.getState())).toEqual([]);
  });
});

describe('a cancelled festival day', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchWithPicks([gulls, terns]);
    await syncFriday(phone, { status: 'cancelled' });
  });

  test('gives one notice', () => {
    expect(phone.getNoticeTitles()).toEqual(['Low Sun Festival on Fri 21 May is cancelled']);
  });

  test('loses its reminders', () => {
    expect(phone.listScheduledNotifications()).toEqual([]);
  });
});

test.each([
  [{ startAt: '2027-05-14T20:00:00.000Z' }, 'has moved', ['performance-1 19:45']],
  [{ status: 'cancelled' }, 'is cancelled', []],
  [{ published: false }, 'is no longer listed', []],
])('the reminder of a show follows the change %j', async (fields, titleSuffix, expectedLines) => {
  const phone = await launchWithPicks([], { catalog: { performances: [buildPerformance()] } });
  await setLead(phone, 'performance-1', 15);
  phone.server.catalog.performances = [buildPerformance(fields)];

  await phone.restartStore();

  expect(phone.getNoticeTitles()).toEqual([`Friday Session ${titleSuffix}`]);
  expect(phone.listScheduledNotifications()).toEqual(expectedLines);
});

describe('an unpublished festival', () => {
  async function syncPublished(phone, published) {
    phone.server.catalog.festivals = [buildFestival({ published })];
    await syncFriday(phone, { published });
  }

  async function launchUnpublished() {
    const phone = await launchWithPicks([gulls, terns]);
    await setLead(phone, 'Terns', 30);
    // The server lists only the picks of visible slots.
    phone.account.picks.clear();
    await syncPublished(phone, false);
    return phone;
  }

  test('gives one notice', async () => {
    const phone = await launchUnpublished();

    expect(phone.getNoticeTitles()).toEqual(['Low Sun Festival is no longer listed']);
  });

  test('suspends its reminders', async () => {
    const phone = await launchUnpublished();

    expect(phone.listScheduledNotifications()).toEqual([]);
  });

  test('replaces its notice when published again', async () => {
    const phone = await launchUnpublished();
    addServerPicks(phone, [gulls, terns]);

    await syncPublished(phone, true);

    expect(phone.getNoticeTitles()).toEqual(['Low Sun Festival is listed again']);
  });

  test('regains its reminders even if its picks return one sync after its slots', async () => {
    const phone = await launchUnpublished();
    await syncPublished(phone, true);
    addServerPicks(phone, [gulls, terns]);

    await phone.restartStore();

    expect(phone.listScheduledNotifications()).toEqual(['Gulls 13:20', 'Terns 20:00']);
  });
});

describe('a resync', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchWithPicks([gulls]);
    await phone.dispatchAction(discardSyncCursor());
    await phone.syncStore();
  });

  test('changes no reminder', () => {
    expect(phone.listScheduledNotifications()).toEqual(['Gulls 13:20']);
  });

  test('announces nothing', () => {
    expect(phone.getNotices()).toEqual([]);
  });
});

describe('a lost catalog cache', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchWithPicks([gulls]);
    phone.device.setState({ isOnline: false });
    await removeDocuments(phone.services.storage, ['performances']);
    await phone.restartStore();
  });

  test('leaves no picked slot', () => {
    expect(selectPickedSlots(phone.getState())).toEqual([]);
  });

  test('changes no reminder', () => {
    expect(phone.listScheduledNotifications()).toEqual(['Gulls 13:20']);
  });

  test('announces nothing', () => {
    expect(phone.getNotices()).toEqual([]);
  });
});

describe('the eviction of a past festival', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchWithPicks([gulls]);
    phone.setTime('2027-06-15T12:00:00.000Z');
    await phone.restartStore();
  });

  test('removes its tracked targets', () => {
    expect(phone.getState().reminders.targetsById).toEqual({});
  });

  test('announces nothing', () => {
    expect(phone.getNotices()).toEqual([]);
  });
});
