import { build, preview } from 'vite';
import { createTemporaryDatabase } from '../../../dev/backend/database.js';
import { startBackend } from '../../../dev/backend/startBackend.js';
import { createViteConfig } from '../../../dev/preview/viteConfig.js';

export async function buildPreview(mode) {
  // Vite selects the JSX runtime from NODE_ENV, not from its mode.
  process.env.NODE_ENV = mode;
  await build(createViteConfig({ mode }));
}

/** Serves the built preview over its own API, partner and database. */
export async function startStack(mode) {
  const database = await createTemporaryDatabase();
  const backend = await startBackend(database);
  const server = await preview(
    createViteConfig({ apiUrl: backend.apiUrl, port: 0, mode }),
  );
  return {
    ...backend,
    previewUrl: server.resolvedUrls.local[0],
    async stop() {
      await server.close();
      await backend.stop();
      await database.drop();
    },
  };
}
