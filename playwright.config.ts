import { defineConfig } from '@playwright/test';

import { launchOptions } from '@/scripts/chromium';

const ADDRESS = '127.0.0.1:8099';

export default defineConfig({
  testDir: 'test/browser',
  // Holds and flicks are real time, so the tests must not compete for the processor.
  workers: 1,
  timeout: 60_000,
  reporter: 'list',
  use: {
    baseURL: `http://${ADDRESS}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    launchOptions,
  },
  webServer: {
    command: `esbuild --serve=${ADDRESS} --servedir=dev/dist --watch=forever --log-level=error`,
    url: `http://${ADDRESS}`,
  },
});
