import { render } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { FakeSafeAreaProvider } from '../dev/fakes/FakeSafeAreaProvider';
import { darkTheme } from '../theme/themes';

function ThemeWrapper({ children }) {
  return (
    <FakeSafeAreaProvider>
      <ThemeProvider theme={darkTheme}>{children}</ThemeProvider>
    </FakeSafeAreaProvider>
  );
}

/** Renders an `element` that needs no store, in a window with `windowOverrides`. */
export function renderThemed(element, windowOverrides = {}) {
  Dimensions.set({
    window: { width: 390, height: 844, scale: 3, fontScale: 1, ...windowOverrides },
  });
  render(element, { wrapper: ThemeWrapper });
}
