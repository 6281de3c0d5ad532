import { createAction } from '@reduxjs/toolkit';

/** Dispatched once, when the persisted state is in the store. */
export const launchApp = createAction('app/launch');

/** Every slice that holds a member's data resets on this: at sign-out, or when the member changes. */
export const clearMemberData = createAction('app/clearMemberData');

/** Lets store code, which cannot import components, show an error toast. */
export const reportError = createAction<string>('app/reportError');
