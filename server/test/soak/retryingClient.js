import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { createApiClient } from '../support/apiClient.js';
import { loadPage } from '../support/pages.js';
import { waitUntil } from '../support/waitUntil.js';

/**
 * One install's client. It alternates between `apiUrls`, and repeats a request
 * after a network error or a 502. `onReply` receives each accepted API body.
 */
export function createRetryingClient(apiUrls, onReply) {
  const installId = randomUUID();
  let requestCount = 0;

  function getNextUrl() {
    requestCount += 1;
    return apiUrls[requestCount % apiUrls.length];
  }
  const getNextClient = () => createApiClient(getNextUrl(), installId);

  async function retryRequest(sendRequest) {
    let response;
    await waitUntil(async () => {
      response = await sendRequest().catch(() => undefined);
      return response && response.status !== 502;
    });
    assert.ok([200, 422].includes(response.status), JSON.stringify(response));
    return response;
  }

  async function callApi(method, argument) {
    const { body } = await retryRequest(() =>
      getNextClient()[method](argument),
    );
    onReply(body);
    return body;
  }

  return {
    postDonation: line => callApi('postDonation', line),
    getDonation: id => callApi('getDonation', id),
    cancelCheckout: id => callApi('cancelCheckout', id),
    visitPage: url =>
      retryRequest(() => loadPage(getNextUrl() + new URL(url).pathname)),

    /** Posts `line` and never reads the reply, as an app that is killed. */
    postAndAbort: (line, delayMs) =>
      getNextClient()
        .postDonation(line, AbortSignal.timeout(delayMs))
        .catch(() => {}),
  };
}
