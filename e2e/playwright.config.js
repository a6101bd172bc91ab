const fs = require('node:fs');
const path = require('node:path');

const { defineConfig } = require('@playwright/test');

const { API_PORT, API_URL, APP_PORT } = require('./ports');

/** Returns undefined when there is none, so that Playwright uses its own download. */
function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find((candidate) => fs.existsSync(candidate));
}

const serverOptions = {
  cwd: path.join(__dirname, '..'),
  timeout: 600_000,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 2000 },
};

module.exports = defineConfig({
  outputDir: 'output/results',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  projects: [
    { name: 'tests', testDir: 'tests' },
    {
      name: 'screenshots',
      testDir: 'screenshots',
      timeout: 240_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'pt-BR',
    timezoneId: 'America/Sao_Paulo',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  webServer: [
    {
      ...serverOptions,
      command: `node dev/scripts/python.js -m dev.e2e_server ${API_PORT}`,
      url: `${API_URL}/ready`,
    },
    { ...serverOptions, command: `node dev/scripts/servePreview.js ${APP_PORT}`, port: APP_PORT },
  ],
});
