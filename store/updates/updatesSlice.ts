import { createSlice } from '@reduxjs/toolkit';

export const updatesSlice = createSlice({ name: 'updates', initialState: {}, reducers: {} });
