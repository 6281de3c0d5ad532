import { createSlice } from '@reduxjs/toolkit';

export const pushRegistrationSlice = createSlice({
  name: 'pushRegistration',
  initialState: {},
  reducers: {},
});
