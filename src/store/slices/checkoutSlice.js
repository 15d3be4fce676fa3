import { createSlice } from '@reduxjs/toolkit';
import { connectivityChanged } from './sessionSlice.js';

export const checkoutSlice = createSlice({
  name: 'checkout',
  initialState: {
    /** The checkout for which a tapped request is in flight. */
    busyCheckoutId: null,
    /** `{type, amountMinor?, currency?}`: the latest result to tell the user. */
    notice: null,
  },
  reducers: {
    requestStarted(state, action) {
      state.busyCheckoutId = action.payload;
      state.notice = null;
    },
    requestFinished(state) {
      state.busyCheckoutId = null;
    },
    noticeChanged(state, action) {
      state.notice = action.payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(connectivityChanged, (state, { payload: isOnline }) => {
      if (isOnline && state.notice?.type === 'offline') {
        state.notice = null;
      }
    }),
});

export const { requestStarted, requestFinished, noticeChanged } =
  checkoutSlice.actions;
