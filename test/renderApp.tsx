import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../App';
import { DEEP_LINK_PREFIX } from '../domain/deepLinks';
import { createTestPhone } from './createTestPhone';

const SETTLE_STEP_MS = 250;
const SETTLE_STEP_COUNT = 4;

/** Runs `action`, then advances one second so that requests, debounces and animations finish. */
export async function settleApp(action = () => undefined) {
  await act(async () => action());
  for (let step = 0; step < SETTLE_STEP_COUNT; step++) {
    await act(() => jest.advanceTimersByTimeAsync(SETTLE_STEP_MS));
  }
}

/** Launches the whole app on `phone` at the deep link `path`. */
export async function launchApp(phone, path) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(DEEP_LINK_PREFIX + path);
  render(<App services={phone.services} />);
  await settleApp();
}

export async function restartApp(phone, path) {
  await settleApp(screen.unmount);
  await launchApp(phone, path);
}

/** Creates a phone from `options` (see `createTestPhone`) and launches the app on it. */
export async function renderApp(path, options) {
  const phone = await createTestPhone(options);
  await launchApp(phone, path);
  return phone;
}

/** Brings the app to the foreground, which syncs what a test changed on `phone.server`. */
export function syncApp(phone) {
  return settleApp(phone.device.foregroundEvents.emit);
}

export function pressControl(name, role = 'button') {
  const control = screen.getByRole(role, { name });
  return settleApp(() => fireEvent.press(control));
}

export function enterText(label, text) {
  const input = screen.getByLabelText(label);
  return settleApp(() => fireEvent.changeText(input, text));
}
