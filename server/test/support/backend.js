import { after, afterEach } from 'node:test';

import { findFreePort } from '../../../dev/backend/ports.js';
import { startServices } from '../../../dev/backend/startServices.js';
import { createApiClient, createCheckoutLines } from './apiClient.js';
import { insertCharity } from './charityRows.js';
import { createTestDatabase } from './database.js';

/**
 * Starts a database, the API and the local partner for one test file. The
 * partner sends no webhook unless a test asks, so only the test changes state.
 */
export async function startTestBackend(environment) {
  const { databaseUrl, pool, drop } = await createTestDatabase();
  const logLines = [];
  const { apiUrl, partnerUrl, partner, stop } = await startServices({
    databaseUrl,
    apiPort: await findFreePort(),
    partnerPort: await findFreePort(),
    environment: {
      LOG_LEVEL: 'info',
      SWEEP_INTERVAL_MS: 3_600_000,
      ...environment,
    },
    logStream: { write: line => logLines.push(line) },
  });
  const client = createApiClient(apiUrl);

  partner.setWebhooksEnabled(false);
  afterEach(() => {
    partner.reset();
    partner.setWebhooksEnabled(false);
    logLines.length = 0;
  });
  after(async () => {
    await stop();
    await drop();
  });

  /** One checkout's request bodies, with a new charity for each amount. */
  async function createLines(amounts = [150], overrides = {}) {
    const pledges = [];
    for (const amountMinor of amounts) {
      pledges.push({ charityId: (await insertCharity(pool)).id, amountMinor });
    }
    return createCheckoutLines(pledges, overrides);
  }

  /** Reads the database directly, because GET /donations/:id also syncs. */
  async function getStoredCheckout(checkoutId) {
    const { rows } = await pool.query(
      'SELECT * FROM checkouts WHERE install_id = $1 AND client_checkout_id = $2',
      [client.installId, checkoutId],
    );
    return rows[0];
  }

  async function getStoredStatus(checkoutId) {
    return (await getStoredCheckout(checkoutId))?.status;
  }

  /** Every checkout at the partner that would pay the charity of `line`. */
  async function listPartnerCheckouts({ charityId }) {
    const { rows } = await pool.query(
      'SELECT partner_account_id FROM charities WHERE id = $1',
      [charityId],
    );
    return (await partner.listCheckouts()).filter(({ lines }) =>
      lines.some(line => line.partnerAccountId === rows[0].partner_account_id),
    );
  }

  /** Posts every line. `partnerId` is the partner's id for the checkout. */
  async function openCheckout(lines) {
    lines ??= await createLines();
    const donationIds = [];
    for (const line of lines) {
      donationIds.push((await client.postDonation(line)).body.donationId);
    }
    const [{ id, ...partnerCheckout }] = await listPartnerCheckouts(lines[0]);
    return {
      ...partnerCheckout,
      partnerId: id,
      line: lines[0],
      checkoutId: lines[0].checkoutId,
      donationId: donationIds[0],
      donationIds,
    };
  }

  return {
    databaseUrl,
    apiUrl,
    partnerUrl,
    pool,
    partner,
    client,
    logLines,
    createLines,
    openCheckout,
    getStoredCheckout,
    getStoredStatus,
    listPartnerCheckouts,
  };
}
