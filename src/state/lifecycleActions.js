import { createAction } from '@reduxjs/toolkit';

/** Dispatched once, after the stored state is loaded. */
export const appStarted = createAction('app/started');

/** Dispatched when the root component unmounts; listeners with timers stop on it. */
export const appStopped = createAction('app/stopped');

export const appForegrounded = createAction('app/foregrounded');
export const appBackgrounded = createAction('app/backgrounded');
