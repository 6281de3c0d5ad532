/// <reference lib="dom" />
import '@expo/metro-runtime';
import axios from 'axios';
import { registerRootComponent } from 'expo';
import { App } from '../App';
import { createFakeServices } from './fakes/createFakeServices';
import { createFakeDevice, type FakeDevice, type FakeDeviceState } from './fakes/fakeDevice';
import { Workbench } from './Workbench';

const DEVICE_STORAGE_KEY = 'fakeDevice';
const MIN_WORKBENCH_WIDTH = 800;

declare global {
  interface Window {
    /** For the workbench's panel and the browser tests. */
    fakeDevice?: FakeDevice;
  }
}

function startApp(): void {
  const savedState = JSON.parse(
    localStorage.getItem(DEVICE_STORAGE_KEY) ?? '{}',
  ) as Partial<FakeDeviceState>;
  const device = createFakeDevice(savedState);
  device.stateChanges.subscribe(() =>
    localStorage.setItem(DEVICE_STORAGE_KEY, JSON.stringify(device.getState())),
  );
  window.fakeDevice = device;

  const services = createFakeServices({
    device,
    // Each browser test worker has its own server.
    apiUrl:
      localStorage.getItem('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:4000',
    adapter: axios.getAdapter('xhr'),
    storageEntries: localStorage,
  });
  registerRootComponent(() => <App services={services} />);
}

// A wide window shows the workbench, whose phone-sized frame loads this page again.
if (window.innerWidth >= MIN_WORKBENCH_WIDTH) {
  registerRootComponent(Workbench);
} else {
  startApp();
}
