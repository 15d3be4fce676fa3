import { createSlice } from '@reduxjs/toolkit';

/** The live record, null until it has loaded. Change it with commitRecord. */
export const recordSlice = createSlice({
  name: 'record',
  initialState: null,
  reducers: {
    recordChanged: (state, action) => action.payload,
  },
});

export const { recordChanged } = recordSlice.actions;
