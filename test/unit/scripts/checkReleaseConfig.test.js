import { spawnSync } from 'node:child_process';
import { resolvePath } from '../native/projectFiles.js';

function runCheck(apiUrl) {
  return spawnSync(
    process.execPath,
    [resolvePath('scripts/checkReleaseConfig.js')],
    {
      env: { DAWNATE_API_URL: apiUrl },
      encoding: 'utf8',
    },
  );
}

test('an https address passes', () => {
  expect(runCheck('https://api.example.org').status).toBe(0);
});

test.each(['', 'http://localhost:3000', 'api.example.org', 'https://'])(
  '"%s" fails with an error that names the variable',
  apiUrl => {
    expect(runCheck(apiUrl)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('DAWNATE_API_URL'),
    });
  },
);
