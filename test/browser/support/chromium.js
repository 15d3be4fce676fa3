import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const { CHROMIUM_PATH } = process.env;
  const executablePath = (CHROMIUM_PATH ? [CHROMIUM_PATH] : COMMAND_NAMES)
    .map(name => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new Error(
      'Chromium was not found. Put it on PATH or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

export const LAUNCH_OPTIONS = { executablePath: findChromium() };

export const CONTEXT_OPTIONS = {
  viewport: { width: 375, height: 812 },
  locale: 'en-IE',
  timezoneId: 'Europe/Berlin',
  permissions: ['clipboard-read', 'clipboard-write'],
};
