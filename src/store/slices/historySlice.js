import { createSlice, original } from '@reduxjs/toolkit';
import { mergeById } from '../../domain/collections.js';

const EMPTY_ARCHIVE = {
  items: [],
  loadedMonths: [],
  unreadableMonths: [],
  hasMoreMonths: false,
  /** 'loading', 'ready' or 'failed'. */
  status: 'loading',
};

/** The months of the two archives that have been read so far. */
export const historySlice = createSlice({
  name: 'history',
  initialState: { mornings: EMPTY_ARCHIVE, donations: EMPTY_ARCHIVE },
  reducers: {
    itemsArchived(state, action) {
      const archive = state[action.payload.archiveName];
      archive.items = mergeById(original(archive).items, action.payload.items);
    },
    monthsLoaded(state, action) {
      const { archiveName, items, loadedMonths, ...rest } = action.payload;
      const archive = original(state[archiveName]);
      state[archiveName] = {
        ...rest,
        items: mergeById(archive.items, items),
        loadedMonths: [...archive.loadedMonths, ...loadedMonths],
        status: rest.unreadableMonths.length > 0 ? 'failed' : 'ready',
      };
    },
    listingFailed(state, action) {
      state[action.payload].status = 'failed';
    },
  },
});

export const { itemsArchived, monthsLoaded, listingFailed } =
  historySlice.actions;
