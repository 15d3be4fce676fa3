import closeWithGrace from 'close-with-grace';
import { createServer } from 'vite';
import { ensureDevelopmentDatabase } from './backend/database.js';
import { startBackend } from './backend/startBackend.js';
import { createViteConfig } from './preview/viteConfig.js';

async function findDatabase() {
  try {
    return await ensureDevelopmentDatabase();
  } catch (error) {
    console.warn(`${error.message}\nUsing the fake API instead.\n`);
    return null;
  }
}

const databaseUrl = await findDatabase();
const backend = databaseUrl && (await startBackend({ databaseUrl }));

const { PREVIEW_PORT } = process.env;
const preview = await createServer(
  createViteConfig({
    apiUrl: backend?.apiUrl ?? null,
    port: PREVIEW_PORT ? Number(PREVIEW_PORT) : undefined,
  }),
);
await preview.listen();
closeWithGrace(() => Promise.all([preview.close(), backend?.stop()]));

console.log(`Dawnate is running at ${preview.resolvedUrls.local[0]}`);
if (backend) {
  console.log(`  API            ${backend.apiUrl}`);
  console.log(`  Local partner  ${backend.partnerUrl}`);
}
