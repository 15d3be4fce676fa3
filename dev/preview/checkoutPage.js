const params = new URLSearchParams(location.search);
const checkoutId = params.get('checkout');

if (checkoutId) {
  new BroadcastChannel('paidCheckouts').postMessage(checkoutId);
}
document.getElementById('result').textContent = checkoutId
  ? 'Paid. Close this tab to return to Dawnate.'
  : `Receipt ${params.get('receipt')}`;
