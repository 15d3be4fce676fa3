import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { inspect } from 'node:util';

import { createApiClient } from '../support/apiClient.js';
import { loadPage } from '../support/pages.js';

const MAX_ATTEMPT_COUNT = 200;
const RETRY_DELAY_MS = 20;

async function retryRequest(sendRequest) {
  const failures = [];
  while (failures.length < MAX_ATTEMPT_COUNT) {
    const response = await sendRequest().catch(error => ({ error }));
    if (!response.error && response.status !== 502) {
      assert.ok([200, 422].includes(response.status), inspect(response));
      return response;
    }
    failures.push(response);
    await sleep(RETRY_DELAY_MS);
  }
  // The last two failures cover both server processes.
  throw new Error(`Every attempt failed: ${inspect(failures.slice(-2))}`);
}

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
