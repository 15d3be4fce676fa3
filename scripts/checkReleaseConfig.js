// Gradle and Xcode run this before they bundle a release.
import { loadEnvironment } from './loadEnvironment.cjs';

loadEnvironment();

const apiUrl = process.env.DAWNATE_API_URL ?? '';

if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
  console.error(
    `error: DAWNATE_API_URL must be an https URL in a release build, got "${apiUrl}". Set it in .env or the environment.`,
  );
  process.exitCode = 1;
}
