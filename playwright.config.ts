import { defineConfig } from '@playwright/test';

import { loadEnvironment } from './dev/scripts/script';
import { findChromium } from './tests/browser/support/chromium';
import type { AppOptions } from './tests/browser/support/test';

const TEST_PORT = '8181';

loadEnvironment();

// PREVIEW_URL runs the tests against a running `npm run dev` instead of a static build.
const previewUrl = process.env.PREVIEW_URL;
const screenshotFiles = { testDir: 'tests/screenshots', testMatch: '*.capture.ts' };

export default defineConfig<AppOptions>({
  outputDir: '.cache/playwright',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Without a GPU, drawing the map can stall a page for longer than an action's timeout.
  retries: process.env.CI ? 2 : 0,
  reporter: [['list'], ['./tests/support/skippedTestReporter.js']],
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${TEST_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Headless Chromium emulates the GPU, which is slower than drawing the page in software.
      args: ['--disable-gpu-rasterization', '--disable-gpu-compositing', '--disable-quic'],
    },
  },
  projects: [
    { name: 'flows', testDir: 'tests/browser', testMatch: '*.spec.ts' },
    { name: 'light', ...screenshotFiles },
    { name: 'dark', ...screenshotFiles, use: { colorScheme: 'dark' } },
    {
      name: 'small',
      ...screenshotFiles,
      use: { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } },
    },
    { name: 'large', ...screenshotFiles, use: { viewport: { width: 430, height: 932 } } },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: 'npx tsx dev/scripts/startTestPreview.ts',
        env: { PORT: TEST_PORT },
        url: `http://127.0.0.1:${TEST_PORT}`,
        timeout: 900_000,
      },
});
