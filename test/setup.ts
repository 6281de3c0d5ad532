import '@shopify/flash-list/jestSetup';
import { TEST_NOW } from './builders';

// The preset's mock never calls `onDismiss`.
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  default: jest.requireActual('./MockModal').MockModal,
}));

// Every test runs on an en-GB phone in UTC, with fake timers that start at TEST_NOW.

Intl.DateTimeFormat = class extends Intl.DateTimeFormat {
  constructor(locale = 'en-GB', options = undefined) {
    super(locale, options);
  }
};

beforeEach(() => {
  setTimeZone('UTC');
  jest.useFakeTimers({ now: new Date(TEST_NOW) });
});

afterEach(() => {
  jest.clearAllTimers();
  jest.clearAllMocks();
});
