import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { getLoopbackUrl } from '../../../dev/backend/ports.js';
import { waitUntil } from './waitUntil.js';

export function getCommandPath(name) {
  const url = new URL(`../../src/commands/${name}.js`, import.meta.url);
  return fileURLToPath(url);
}

/** Runs the start command in a child process and waits until it is healthy. */
export async function startServerProcess(environment) {
  const child = spawn(process.execPath, [getCommandPath('start')], {
    env: { ...process.env, ...environment },
    stdio: 'inherit',
  });
  const exited = once(child, 'exit');
  const apiUrl = getLoopbackUrl(environment.PORT);

  async function isHealthy() {
    const response = await fetch(`${apiUrl}/health`).catch(() => undefined);
    return response?.ok === true;
  }

  /** Sends `signal` and resolves to the exit code. */
  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    const [exitCode] = await exited;
    return exitCode;
  }

  await waitUntil(() => {
    if (child.exitCode !== null) {
      throw new Error(`The server exited with code ${child.exitCode}`);
    }
    return isHealthy();
  });
  return { apiUrl, isHealthy, stop };
}
