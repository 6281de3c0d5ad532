import { togglePick } from '../store/member/memberThunks';
import { selectNotices } from '../store/noticesSlice';
import { requestSync } from '../store/sync/syncSlice';
import { flushPromises } from './createTestPhone';
import { createFestivalPhone } from './timetableFixtures';

/** Launches the store on a festival phone and picks every slot of `lineup`. */
export async function launchWithPicks(lineup, options) {
  const phone = await createFestivalPhone(lineup, options);
  let store = await phone.launchStore();

  async function dispatch(action) {
    const result = store.dispatch(action);
    await flushPromises();
    return result;
  }

  for (const slot of lineup) {
    await dispatch(togglePick(slot, 'festival-1'));
  }
  return {
    ...phone,
    dispatch,
    getState: () => store.getState(),
    getNotices: () => selectNotices(store.getState()),
    getNoticeTitles: () => selectNotices(store.getState()).map(notice => notice.title),
    syncStore: () => dispatch(requestSync()),
    async restartStore() {
      store = await phone.launchStore();
    },
    async enterForeground() {
      phone.device.foregroundEvents.emit();
      await flushPromises();
    },
  };
}
