const DELIVERY_INTERVAL_MS = 250;

/** Plays the operating system's part for the stand-ins. */
export function connectBrowserEvents({ scheduler, lifecycle, apiStandIn }) {
  setInterval(scheduler.deliverDueTriggers, DELIVERY_INTERVAL_MS);
  document.addEventListener('visibilitychange', () =>
    lifecycle.setForeground(!document.hidden),
  );
  new BroadcastChannel('paidCheckouts').onmessage = ({ data: checkoutId }) =>
    apiStandIn.closeCheckout(checkoutId, 'paid');
}
