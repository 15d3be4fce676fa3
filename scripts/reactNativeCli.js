import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.dirname(import.meta.dirname);

/** Returns the command's standard output. Throws if it fails. */
export function runReactNative(args, environment = {}) {
  return execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...args],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, ...environment },
      encoding: 'utf8',
    },
  );
}
