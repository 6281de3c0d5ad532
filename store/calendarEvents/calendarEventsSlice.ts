import { createSlice } from '@reduxjs/toolkit';

export const calendarEventsSlice = createSlice({
  name: 'calendarEvents',
  initialState: {},
  reducers: {},
});
