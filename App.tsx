import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { Provider } from 'react-redux';
import { ThemeProvider } from 'styled-components/native';
import { ErrorBoundary } from './components/states/ErrorBoundary';
import { ToastHost } from './components/states/ToastHost';
import { showErrorToast } from './components/states/toasts';
import { configureTimeFormat } from './formatters/dates';
import { ServicesContext, useServices } from './hooks/useServices';
import { useAppDispatch, useAppSelector } from './hooks/useStore';
import { AppNavigation } from './navigation/AppNavigation';
import type { AppServices } from './services/AppServices';
import { discardSyncCursor } from './store/catalog/catalogSlice';
import { createStore, type AppStore } from './store/createStore';
import { selectAppearance } from './store/preferencesSlice';
import { requestSync } from './store/sync/syncSlice';
import { FONT_SOURCES } from './theme/fonts';
import { darkTheme, lightTheme } from './theme/themes';

function ThemedApp(): ReactElement {
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const appearance = useAppSelector(selectAppearance);
  const systemAppearance = useColorScheme();
  const isLight = (appearance === 'system' ? systemAppearance : appearance) === 'light';
  const [isRestart, setIsRestart] = useState(false);

  useEffect(() => system.setAppearance(appearance), [appearance, system]);
  useEffect(() => void system.hideLaunchScreen(), [system]);

  /** Damaged cached data can be what failed to render, so the catalog is fetched again. */
  function restartApp(): void {
    setIsRestart(true);
    dispatch(discardSyncCursor());
    dispatch(requestSync());
  }

  return (
    <ThemeProvider theme={isLight ? lightTheme : darkTheme}>
      <StatusBar barStyle={isLight ? 'dark-content' : 'light-content'} />
      <ErrorBoundary onRestart={restartApp}>
        <AppNavigation isRestart={isRestart} />
      </ErrorBoundary>
      <ToastHost position="bottom" />
    </ThemeProvider>
  );
}

/** The launch screen stays up until the fonts and the persisted state are loaded. */
export function App({ services }: { services: AppServices }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [store, setStore] = useState<AppStore | null>(null);

  useEffect(() => {
    configureTimeFormat(services.regionalSettings.uses24HourClock);
    const pendingStore = createStore(services, showErrorToast);
    void pendingStore.then(setStore);
    return () => void pendingStore.then(createdStore => createdStore.closeStore());
  }, [services]);

  if (!store || !(areFontsLoaded || fontError)) {
    return null;
  }
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <services.SafeAreaProvider>
          <ThemedApp />
        </services.SafeAreaProvider>
      </Provider>
    </ServicesContext>
  );
}
