import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';
import { PREVIEW_URL, environment, isReusingServers } from './e2e/support/environment';
import { PHONES } from './e2e/support/phones';
import serverCommands from './scripts/serverCommands';

const STARTUP_TIMEOUT_MS = 10 * 60_000;

// Playwright starts these in order and waits for each.
const SERVERS = [
  {
    name: 'api',
    command: `${serverCommands.prepareDatabase} --reset && ${serverCommands.api} --port ${environment.API_PORT} --log-level warning`,
    port: Number(environment.API_PORT),
  },
  { name: 'worker', command: serverCommands.worker, wait: { stdout: /\[queues\]/ } },
  {
    name: 'fakes',
    command: serverCommands.fakeServices,
    port: Number(environment.FAKE_SERVICES_PORT),
  },
  {
    name: 'preview',
    command:
      'cd dev && npx expo export --platform web --no-minify && node ../scripts/servePreview.js',
    port: Number(environment.PREVIEW_PORT),
  },
];

export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  // Back office tests change prices and other state that all users share.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: PHONES.regular.viewport,
    deviceScaleFactor: 2,
    locale: 'en-ZW',
    timezoneId: 'Africa/Harare',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        // No page or background service may reach another machine.
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
        // Hinting rounds glyph widths, so text would be spaced and wrapped unlike on a phone.
        '--font-render-hinting=none',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: ['benchmarks/**', 'screenshots/**'] },
    { name: 'benchmarks', testDir: 'e2e/benchmarks' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 300_000 },
    { name: 'accessibility', testDir: 'e2e/screenshots', timeout: 300_000 },
  ],
  webServer: isReusingServers
    ? []
    : SERVERS.map((server) => ({ ...server, env: environment, timeout: STARTUP_TIMEOUT_MS })),
});
