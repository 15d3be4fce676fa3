import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { importRegister } from '../../server/src/importer/importRegister.js';
import { SAMPLE_CHARITIES } from './sampleCharities.js';

/** Loads the sample charities through the importer, as an operator's csv. */
export async function seedCharities(pool) {
  const lines = SAMPLE_CHARITIES.map(
    ({ country, registrationNo, name }) =>
      `${country},${registrationNo},"${name}"\n`,
  );
  const directory = await mkdtemp(join(tmpdir(), 'dawnate-seed-'));
  try {
    const path = join(directory, 'charities.csv');
    await writeFile(path, `country,registration_no,name\n${lines.join('')}`);
    return await importRegister(pool, { registerName: 'csv', paths: [path] });
  } finally {
    await rm(directory, { recursive: true });
  }
}
