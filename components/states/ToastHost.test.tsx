import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { pressControl, renderApp, settleApp } from '../../test/renderApp';
import { lightTheme } from '../../theme/themes';
import { showToast } from './toasts';

async function renderToast(path) {
  await renderApp(path);
  await settleApp(() => showToast('Saved'));
}

function getToastCard() {
  return screen.UNSAFE_root.find(node => node.type === 'View' && node.props.role === 'alert');
}

test('uses light colors in the dark theme', async () => {
  await renderToast('settings');

  expect(screen.getByText('Saved')).toHaveStyle({ color: lightTheme.colors.textPrimary });
});

test('leaves no room for a bar on a screen without one', async () => {
  await renderToast('settings');

  expect(getToastCard()).toHaveStyle({ marginBottom: 0 });
});

test('moves above the tab bar when its screen closes', async () => {
  await renderToast('settings');

  await pressControl('Back');

  expect(getToastCard()).toHaveStyle({ marginBottom: 64 });
});

test('appears at the top while the keyboard is open', async () => {
  const isKeyboardVisible = jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);

  await renderToast('settings');
  isKeyboardVisible.mockRestore();

  expect(screen.getByTestId('toastAnimatedContainer')).toHaveStyle({ top: 0 });
});
