import { createSlice } from '@reduxjs/toolkit';

export const reminderChooserSlice = createSlice({
  name: 'reminderChooser',
  initialState: {},
  reducers: {},
});
