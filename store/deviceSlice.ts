import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getLocalDate } from '../domain/dates';

interface DeviceTime {
  /** The current instant, updated each minute and on foreground. */
  now: string;
  today: string;
  /** An input for selectors whose result depends on the device's time zone. */
  utcOffsetMinutes: number;
}

interface DeviceState extends DeviceTime {
  isOnline: boolean;
}

function getDeviceTime(timestamp: number): DeviceTime {
  const time = new Date(timestamp);
  return {
    now: time.toISOString(),
    today: getLocalDate(time),
    utcOffsetMinutes: -time.getTimezoneOffset(),
  };
}

const initialState: DeviceState = { ...getDeviceTime(0), isOnline: true };

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    setCurrentTime: {
      prepare: (timestamp: number) => ({ payload: getDeviceTime(timestamp) }),
      reducer: (state, { payload }: PayloadAction<DeviceTime>) => ({ ...state, ...payload }),
    },
    setConnectivity(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
  },
  selectors: {
    selectNow: state => state.now,
    selectToday: state => state.today,
    selectUtcOffsetMinutes: state => state.utcOffsetMinutes,
    selectIsOnline: state => state.isOnline,
  },
});

export const enterForeground = createAction('device/enterForeground');
export const { setCurrentTime, setConnectivity } = deviceSlice.actions;
export const { selectNow, selectToday, selectUtcOffsetMinutes, selectIsOnline } =
  deviceSlice.selectors;
