import { test as base, expect } from '@playwright/test';
import { createDriver } from './driver.js';
import { startStack } from './stack.js';

// Chromium logs this itself for each refused or aborted request.
const NETWORK_LOG = /^Failed to load resource/;

export { expect };

export const test = base.extend({
  language: ['en', { option: true }],

  stack: [
    // Playwright requires the destructuring pattern even when it is empty.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const stack = await startStack('development');
      await provide(stack);
      await stack.stop();
    },
    { scope: 'worker' },
  ],

  async partner({ stack }, provide) {
    await provide(stack.partner);
    stack.partner.reset();
  },

  /** The app, not yet launched. A warning or an error in its console fails the test. */
  async app({ page, stack, language }, provide) {
    const messages = [];
    page.on('pageerror', error => messages.push(error.stack));
    page.on('console', message => {
      const isProblem = ['warning', 'error'].includes(message.type());
      if (isProblem && !NETWORK_LOG.test(message.text())) {
        messages.push(message.text());
      }
    });
    const app = createDriver(page, { ...stack, language });
    await provide({ ...app, takeConsoleMessages: () => messages.splice(0) });
    expect(messages).toEqual([]);
  },
});
