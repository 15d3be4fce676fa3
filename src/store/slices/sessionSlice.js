import { createSlice } from '@reduxjs/toolkit';
import { recordChanged } from './recordSlice.js';

/** What is true of this process only, and is never stored. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    zone: null,
    deviceLocale: null,
    isOnline: true,
    readinessChecks: [],
    /** null, 'unreadable' or 'newerFormat'. */
    loadError: null,
    isArmed: true,
    isSaved: true,
    /** The trigger that is ringing while the record is unavailable. */
    fallbackTrigger: null,
    /** A morning that has closed and whose receipt has not been shown. */
    receiptMorningId: null,
  },
  reducers: {
    zoneRead(state, action) {
      state.zone = action.payload;
    },
    deviceLocaleRead(state, action) {
      // A new object would rebuild every formatter and render every screen.
      if (
        JSON.stringify(state.deviceLocale) !== JSON.stringify(action.payload)
      ) {
        state.deviceLocale = action.payload;
      }
    },
    connectivityChanged(state, action) {
      state.isOnline = action.payload;
    },
    readinessChecked(state, action) {
      state.readinessChecks = action.payload;
    },
    loadFailed(state, action) {
      state.loadError = action.payload;
    },
    flushFinished(state, action) {
      state.isArmed = action.payload.isArmed;
      state.isSaved = action.payload.isSaved;
    },
    fallbackTriggerChanged(state, action) {
      state.fallbackTrigger = action.payload;
    },
    receiptRequested(state, action) {
      state.receiptMorningId = action.payload;
    },
    receiptShown(state) {
      state.receiptMorningId = null;
    },
  },
  extraReducers: builder =>
    builder.addCase(recordChanged, state => {
      state.loadError = null;
      state.fallbackTrigger = null;
    }),
});

export const {
  zoneRead,
  deviceLocaleRead,
  connectivityChanged,
  readinessChecked,
  loadFailed,
  flushFinished,
  fallbackTriggerChanged,
  receiptRequested,
  receiptShown,
} = sessionSlice.actions;
