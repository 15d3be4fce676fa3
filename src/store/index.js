import { configureStore } from '@reduxjs/toolkit';
import { createRuntime } from './runtime/index.js';
import { checkoutSlice } from './slices/checkoutSlice.js';
import { historySlice } from './slices/historySlice.js';
import { recordSlice } from './slices/recordSlice.js';
import { sessionSlice } from './slices/sessionSlice.js';

export { refreshSchedule } from './thunks/loadThunks.js';
export { startApp } from './thunks/startupThunks.js';

/** `services` are the real ones from index.js, or their stand-ins. */
export function createStore(services) {
  const getInstallId = () => store.getState().record.installId;
  const store = configureStore({
    reducer: {
      record: recordSlice.reducer,
      session: sessionSlice.reducer,
      history: historySlice.reducer,
      checkout: checkoutSlice.reducer,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: createRuntime(services, getInstallId) },
        // Both checks walk the whole loaded history after every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return store;
}
