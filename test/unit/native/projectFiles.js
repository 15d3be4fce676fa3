import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export function resolvePath(relativePath) {
  return path.join(__dirname, '../../..', relativePath);
}

export function readText(relativePath) {
  return readFileSync(resolvePath(relativePath), 'utf8');
}

/** Lists the matching files under `directory`, relative to the repository. */
export function listFiles(directory, pattern) {
  return readdirSync(resolvePath(directory), { recursive: true })
    .filter(name => pattern.test(name))
    .map(name => path.join(directory, name));
}

export function readSources(directory, pattern) {
  return listFiles(directory, pattern).map(readText).join('\n');
}

/** Lists the distinct values of the first capture group, sorted. */
export function listCaptures(text, pattern) {
  const captures = [...text.matchAll(pattern)].map(match => match[1]);
  if (captures.length === 0) {
    throw new Error(`No match for ${pattern}`);
  }
  return [...new Set(captures)].sort();
}
