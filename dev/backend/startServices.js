import { buildApp } from '../../server/src/app.js';
import { readConfig } from '../../server/src/config.js';
import { startPartner } from '../partner/startPartner.js';
import { LOCAL_ENVIRONMENT } from './environment.js';
import { getLoopbackUrl, LOOPBACK_HOST } from './ports.js';

/**
 * Starts the API and the local partner on a migrated database, each configured
 * with the other's address. `environment` overrides the API's variables.
 */
export async function startServices({
  databaseUrl,
  apiPort,
  partnerPort,
  environment,
  logStream,
}) {
  const apiUrl = getLoopbackUrl(apiPort);
  const partnerUrl = getLoopbackUrl(partnerPort);
  const config = readConfig({
    ...LOCAL_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: apiUrl,
    PARTNER_URL: partnerUrl,
    ...environment,
  });

  const app = await buildApp(config, { logStream });
  try {
    await app.listen({ host: LOOPBACK_HOST, port: apiPort });
    const apiUrls = [apiUrl];
    const partner = await startPartner({ databaseUrl, partnerUrl, apiUrls });
    const stop = async () => {
      await partner.stop();
      // A browser's preconnected sockets would otherwise delay `close()`.
      app.server.closeAllConnections();
      await app.close();
    };
    return { apiUrl, partnerUrl, partner, stop };
  } catch (error) {
    await app.close();
    throw error;
  }
}
