import { findFreePort, getLoopbackUrl } from '../../../dev/backend/ports.js';
import { startPartner } from '../../../dev/partner/startPartner.js';
import { createTestEnvironment } from './app.js';
import { createTestDatabase } from './database.js';
import { startServerProcess } from './serverProcess.js';

/** Starts the local partner and `processCount` servers on one new database. */
export async function startCluster(processCount, overrides) {
  const { databaseUrl, pool, drop } = await createTestDatabase();
  const partnerUrl = getLoopbackUrl(await findFreePort());
  const servers = [];
  let partner;

  async function stop() {
    await Promise.all(servers.map(server => server.stop('SIGKILL')));
    await partner?.stop();
    await drop();
  }

  try {
    while (servers.length < processCount) {
      const port = await findFreePort();
      const environment = createTestEnvironment(databaseUrl, {
        PORT: port,
        PUBLIC_URL: getLoopbackUrl(port),
        PARTNER_URL: partnerUrl,
        ...overrides,
      });
      servers.push(await startServerProcess(environment));
    }
    const apiUrls = servers.map(server => server.apiUrl);
    partner = await startPartner({ databaseUrl, partnerUrl, apiUrls });
    return { pool, partner, servers, apiUrls, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
