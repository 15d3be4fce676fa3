import { randomUUID } from 'node:crypto';

/** Calls the API as one install. Each method resolves to `{status, body}`. */
export function createApiClient(apiUrl, installId = randomUUID()) {
  async function sendRequest(method, path, body, signal) {
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        'x-install-id': installId,
        ...(body && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
      signal,
    });
    return { status: response.status, body: await response.json() };
  }

  return {
    installId,
    postDonation: (line, signal) =>
      sendRequest('POST', '/donations', line, signal),
    getDonation: id => sendRequest('GET', `/donations/${id}`),
    cancelCheckout: id => sendRequest('POST', `/checkouts/${id}/cancel`),
  };
}

/** The POST /donations bodies for `pledges`, as one new checkout. */
export function createCheckoutLines(pledges, overrides) {
  const checkoutId = randomUUID();
  return pledges.map(({ charityId, amountMinor }) => ({
    charityId,
    amountMinor,
    currency: 'EUR',
    checkoutId,
    checkoutSize: pledges.length,
    ...overrides,
  }));
}
