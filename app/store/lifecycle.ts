import { createAction } from '@reduxjs/toolkit';

/** The persisted slices have been read from storage. */
export const appStarted = createAction('app/started');

/** The app has returned to the foreground. */
export const appResumed = createAction('app/resumed');

/** The app was offline and is online again. */
export const connectionRestored = createAction('app/connectionRestored');
