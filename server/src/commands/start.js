import closeWithGrace from 'close-with-grace';

import { buildApp } from '../app.js';
import { readConfig } from '../config.js';
import { runCommand } from './runCommand.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;

await runCommand(async () => {
  const config = readConfig(process.env);
  const app = await buildApp(config);
  await app.listen({ host: config.HOST, port: config.PORT });

  closeWithGrace(
    { delay: SHUTDOWN_TIMEOUT_MS, logger: app.log },
    async ({ err, signal }) => {
      app.log[err ? 'error' : 'info']({ err, signal }, 'shutting down');
      await app.close();
    },
  );
});
