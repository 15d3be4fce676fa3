import assert from 'node:assert/strict';

/** Asserts an error reply's status and every body field except `message`. */
export function assertError(response, expectedStatus, expectedFields) {
  const { message, ...fields } = response.body;
  assert.deepEqual(
    { status: response.status, ...fields },
    { status: expectedStatus, ...expectedFields },
  );
  assert.equal(typeof message, 'string');
}
