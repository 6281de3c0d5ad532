import { togglePick } from '../store/member/memberThunks';
import { selectNotices } from '../store/noticesSlice';
import { requestSync } from '../store/sync/syncSlice';
import { buildArtist, buildFestival, buildFestivalDay, TEST_NOW } from './builders';
import { createTestPhone, flushPromises } from './createTestPhone';

/** Saves picks on the server, as another phone of the member would. */
export function addServerPicks(phone, slots, festivalId = 'festival-1') {
  for (const { id } of slots) {
    phone.account.picks.set(id, { lineupSlotId: id, festivalId, createdAt: TEST_NOW });
  }
}

/** Returns a member's phone whose server has the default festival with `lineup` on Friday. */
export async function createFestivalPhone(lineup, options = {}) {
  const phone = await createTestPhone({
    user: { defaultLeadMin: 10 },
    catalog: {
      artists: lineup.map(({ artistId }) => buildArtist({ id: artistId, name: artistId })),
      festivals: [buildFestival()],
      performances: [buildFestivalDay({ lineup })],
    },
    ...options,
  });
  const { catalog } = phone.server;
  return {
    ...phone,
    updateFriday(fields) {
      catalog.performances = [buildFestivalDay({ ...catalog.performances[0], ...fields })];
    },
    /** Returns `id HH:mm` for each scheduled notification, sorted. */
    listScheduledNotifications: () =>
      phone.device
        .getState()
        .scheduledNotifications.map(({ id, fireAt }) => `${id} ${fireAt.slice(11, 16)}`)
        .sort(),
  };
}

/** Launches the store on a festival phone and picks every slot of `lineup`. */
export async function launchWithPicks(lineup, options) {
  const phone = await createFestivalPhone(lineup, options);
  let store = await phone.launchStore();

  async function dispatchAction(action) {
    const result = store.dispatch(action);
    await flushPromises();
    return result;
  }

  for (const slot of lineup) {
    await dispatchAction(togglePick(slot, 'festival-1'));
  }
  return {
    ...phone,
    dispatchAction,
    getState: () => store.getState(),
    getNotices: () => selectNotices(store.getState()),
    getNoticeTitles: () => selectNotices(store.getState()).map(notice => notice.title),
    syncStore: () => dispatchAction(requestSync()),
    async restartStore() {
      store = await phone.launchStore();
    },
    async enterForeground() {
      phone.device.foregroundEvents.emit();
      await flushPromises();
    },
  };
}
