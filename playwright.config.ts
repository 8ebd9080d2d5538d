import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

const port = Number(process.env.PREVIEW_PORT ?? 4173);
const previewDirectory = `${__dirname}/artifacts/preview`;
const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium || command -v chromium-browser', { encoding: 'utf8' }).trim();

export default defineConfig({
  outputDir: 'artifacts/test-results',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  workers: 2,
  // A stalled machine can outlast a toast or split a gesture. A real fault fails every attempt.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 60_000,
    launchOptions: { executablePath: chromiumPath },
  },
  projects: [
    {
      name: 'benchmark',
      testDir: 'scripts/benchmark',
      testMatch: 'screenBenchmark.ts',
      timeout: 0,
      workers: 1,
    },
    { name: 'e2e', testDir: 'test/e2e' },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: {
    command: `npm run -s expo -- export --platform web --output-dir "${previewDirectory}" dev && sirv "${previewDirectory}" --single --quiet --port ${port}`,
    port,
    timeout: 900_000,
    reuseExistingServer: !process.env.CI,
  },
});
