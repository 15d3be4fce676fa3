import { useEffect } from 'react';
import { useServices } from './useServices.js';

// A ring that ends over bedside mode must leave the screen on.
let holderCount = 0;

export function useKeepAwake() {
  const { display } = useServices();
  useEffect(() => {
    holderCount += 1;
    display.setKeepAwake(true);
    return () => {
      holderCount -= 1;
      display.setKeepAwake(holderCount > 0);
    };
  }, [display]);
}
