import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { E2E_API_PORT, E2E_WEB_PORT } from './dev/ports';

function findChromium(): string {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = directories.flatMap((directory) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH.');
  return executablePath;
}

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${E2E_WEB_PORT}`,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${path.resolve('e2e/support/selfie.mjpeg')}`,
        '--disable-background-networking',
        '--font-render-hinting=none',
      ],
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'demo-logins', testDir: 'e2e/screenshots', testMatch: 'demoLogins.setup.ts' },
    { name: 'screenshots', testDir: 'e2e/screenshots', dependencies: ['demo-logins'] },
  ],
  webServer: [
    {
      command: './.data/dev-server -scratch kurinji_e2e',
      cwd: 'server',
      url: `http://127.0.0.1:${E2E_API_PORT}/readyz`,
      // Every test comes from one address.
      env: { LISTEN_ADDRESS: `127.0.0.1:${E2E_API_PORT}`, REQUESTS_PER_SECOND: '1000' },
    },
    {
      command: `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${E2E_WEB_PORT}`,
      url: `http://127.0.0.1:${E2E_WEB_PORT}`,
    },
  ],
});
