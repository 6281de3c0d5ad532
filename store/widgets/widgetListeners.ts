import { isAnyOf } from '@reduxjs/toolkit';
import { buildWidgetSnapshot } from '../../domain/widgets/buildWidgetSnapshot';
import type { WidgetSources } from '../../domain/widgets/widgetSchedule';
import { selectCurrentTickets } from '../account/ticketSelectors';
import { launchApp } from '../appActions';
import {
  selectFestivals,
  selectHasCatalog,
  selectTargetCatalog,
} from '../catalog/catalogSelectors';
import { enterForeground, selectNow, selectToday } from '../deviceSlice';
import {
  selectIsMember,
  selectPickedSlots,
  selectPicksBySlotId,
  selectTicketsById,
} from '../member/memberSelectors';
import { selectCity } from '../preferencesSlice';
import { selectCityShows } from '../shows/citySelectors';
import { completeSync, failSync } from '../sync/syncSlice';
import type { RootState, StartListening } from '../types';

/** Keeps the first snapshot out of the cold start. */
const LAUNCH_DELAY_MS = 1500;

/** Shorter than leaving the app takes, because timers stop in the background. */
const BATCH_DELAY_MS = 250;

// These run on every action, so none of them reads the catalog.
const TRIGGER_SELECTORS = [
  selectIsMember,
  selectTicketsById,
  selectPicksBySlotId,
  selectCity,
  selectToday,
];
const isTriggerAction = isAnyOf(launchApp, enterForeground, completeSync, failSync);

function selectWidgetSources(state: RootState): WidgetSources {
  return {
    catalog: selectTargetCatalog(state),
    hasCatalog: selectHasCatalog(state),
    shows: selectCityShows(state),
    festivals: selectFestivals(state),
    isSignedIn: selectIsMember(state),
    tickets: selectCurrentTickets(state),
    pickedSlots: selectPickedSlots(state),
  };
}

export function addWidgetListeners(startListening: StartListening): void {
  let writtenJson: string | null = null;
  let isUpdatePending = false;

  startListening({
    predicate: (action, state, previousState) =>
      !isUpdatePending &&
      (isTriggerAction(action) ||
        TRIGGER_SELECTORS.some(selectValue => selectValue(state) !== selectValue(previousState))),
    async effect(action, { delay, getState, extra: { widgetWriter } }) {
      isUpdatePending = true;
      await delay(launchApp.match(action) ? LAUNCH_DELAY_MS : BATCH_DELAY_MS);
      isUpdatePending = false;

      const snapshot = buildWidgetSnapshot(selectWidgetSources(getState()), selectNow(getState()));
      const snapshotJson = JSON.stringify(snapshot);
      if (snapshotJson === writtenJson) {
        return;
      }
      writtenJson = snapshotJson;
      try {
        await widgetWriter.writeSnapshot(snapshotJson);
      } catch {
        // The next trigger writes again.
        writtenJson = null;
      }
    },
  });
}
