import { createContext, useContext } from 'react';

// A context, so that every piece of text does not subscribe to the store.
export const LocaleContext = createContext(null);

/** Returns `t` and the formatters of createLocale. */
export function useLocale() {
  return useContext(LocaleContext);
}
