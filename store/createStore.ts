import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import type { AppServices } from '../services/AppServices';
import { catalogApi } from './api/catalogApi';
import { transientApi } from './api/transientApi';
import { launchApp, reportError } from './appActions';
import { addCatalogListeners } from './catalog/catalogListeners';
import { openDeepLink } from './deepLinkSlice';
import { enterForeground, selectIsOnline, setConnectivity, setCurrentTime } from './deviceSlice';
import { loadPersistedState } from './persistence/loadPersistedState';
import { startPersistence } from './persistence/startPersistence';
import { addPushListeners } from './pushes/pushListeners';
import { addReminderListeners } from './reminders/reminderListeners';
import { rootReducer } from './rootReducer';
import { addSessionListeners } from './session/sessionListeners';
import { addSyncListeners } from './sync/syncListeners';
import { requestSync } from './sync/syncSlice';
import type { AppDispatch, RootState } from './types';
import { addUpdateListeners } from './updates/updateListeners';
import { addWidgetListeners } from './widgets/widgetListeners';
import { addWriteQueueListeners } from './writeQueue/writeQueueListeners';

export type AppStore = Store<RootState> & {
  dispatch: AppDispatch;
  /** Ends the store's subscriptions and listeners. */
  closeStore: () => void;
};

const LISTENER_GROUPS = [
  addSessionListeners,
  addWriteQueueListeners,
  addSyncListeners,
  addCatalogListeners,
  addReminderListeners,
  addPushListeners,
  addUpdateListeners,
  addWidgetListeners,
];

/** Resolves to a running store that holds the persisted state. It awaits no request. */
export async function createStore(
  services: AppServices,
  showError: (message: string) => void,
): Promise<AppStore> {
  const { preloadedState, cachedQueries } = await loadPersistedState(services.storage);
  const listeners = createListenerMiddleware<RootState, AppDispatch, AppServices>({
    extra: services,
  });
  const store = configureStore({
    reducer: rootReducer,
    preloadedState,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks would traverse the whole catalog on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(catalogApi.middleware, transientApi.middleware),
  });
  const { dispatch } = store;
  const updateTime = (): unknown => dispatch(setCurrentTime(services.clock.getNow()));

  updateTime();
  dispatch(catalogApi.util.upsertQueryEntries(cachedQueries));
  LISTENER_GROUPS.forEach(addListeners => addListeners(listeners.startListening));
  listeners.startListening({
    actionCreator: reportError,
    effect: action => showError(action.payload),
  });
  const subscriptions = [
    listeners.clearListeners,
    startPersistence(store, services.storage),
    services.clock.onTick(updateTime),
    setupListeners(dispatch, (_dispatch, { onOnline, onOffline }) =>
      services.onConnectivityChange(isOnline => {
        if (isOnline !== selectIsOnline(store.getState())) {
          dispatch(setConnectivity(isOnline));
          dispatch(isOnline ? onOnline() : onOffline());
        }
      }),
    ),
    services.onForeground(() => {
      updateTime();
      dispatch(enterForeground());
    }),
    services.pushGateway.onMessage(() => dispatch(requestSync())),
    services.reminderScheduler.onNotificationPress(url => dispatch(openDeepLink(url))),
  ];
  dispatch(launchApp());

  return { ...store, closeStore: () => subscriptions.forEach(unsubscribe => unsubscribe()) };
}
