import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController } from 'fastify';

import { charityRoutes } from './charities/routes.js';
import { createPool } from './database/pool.js';
import { createPartnerClient } from './donations/partnerClient.js';
import { createReconciler } from './donations/reconciler.js';
import { donationRoutes } from './donations/routes.js';
import { checkoutSweep } from './donations/sweep.js';
import { webhookRoutes } from './donations/webhookRoutes.js';
import { drainConnectionsOnClose } from './http/drain.js';
import { sendError, sendNotFound } from './http/errors.js';
import { healthRoutes } from './http/health.js';
import { requireInstallId } from './http/installId.js';
import { createLoggerOptions } from './http/logging.js';
import { pageRoutes } from './pages/routes.js';

const BODY_LIMIT_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;
const DATABASE_TIMEOUTS_MS = {
  statement_timeout: 10_000,
  // Releases the row locks of a server copy that froze in a transaction.
  idle_in_transaction_session_timeout: 10_000,
  // Client-side, for a database host that vanishes without closing its sockets.
  query_timeout: 12_000,
};

/**
 * Builds the API from the result of `readConfig`. The app owns its connection
 * pool, which `app.close()` ends. Logs go to `logStream`, or standard output.
 */
export async function buildApp(config, { logStream } = {}) {
  const app = Fastify({
    logger: createLoggerOptions(config.LOG_LEVEL, logStream),
    logController: new LogController({
      disableRequestLogging: request => request.url === '/health',
    }),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES || false,
    frameworkErrors: sendError,
    // Requests on open connections are served until the server has drained.
    return503OnClosing: false,
  });
  const pool = createPool(config.DATABASE_URL, DATABASE_TIMEOUTS_MS);
  app.addHook('onClose', () => pool.end());
  const partner = createPartnerClient(config);
  const reconciler = createReconciler({ pool, partner, log: app.log });

  await app.register(rateLimit, {
    max: config.RATE_LIMIT_PER_MINUTE,
    timeWindow: '1 minute',
  });
  drainConnectionsOnClose(app);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler({ preHandler: app.rateLimit() }, sendNotFound);

  app.register(healthRoutes, { pool });
  app.register(async api => {
    requireInstallId(api);
    api.register(charityRoutes, { pool });
    api.register(donationRoutes, {
      pool,
      reconciler,
      publicUrl: config.PUBLIC_URL,
      writeRateLimit: config.WRITE_RATE_LIMIT_PER_MINUTE,
    });
  });
  app.register(webhookRoutes, { pool, partner, reconciler });
  app.register(pageRoutes, { pool, reconciler });
  app.register(checkoutSweep, {
    pool,
    reconciler,
    intervalMs: config.SWEEP_INTERVAL_MS,
  });
  return app;
}
