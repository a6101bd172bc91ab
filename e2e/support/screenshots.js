const path = require('node:path');

const { callApi } = require('./api');
const { expect, test } = require('./app');
const { SEED_PASSWORD } = require('../../dev/logins');

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'output', 'screenshots');
const VARIANTS = {
  light: { colorScheme: 'light' },
  dark: { colorScheme: 'dark' },
  narrow: { colorScheme: 'light', viewport: { width: 320, height: 640 } },
};

/** Signs in to a seeded account, such as "piloto". Leave its data unchanged: tours share it. */
function signInToSeed(login) {
  return callApi(null, 'POST /auth/login', {
    email: `${login}@example.com`,
    password: SEED_PASSWORD,
  });
}

/**
 * Runs visitScreens({ page, capture }) once per variant. capture(name) waits until nothing is
 * loading, unless `isLoading`, and writes output/screenshots/<variant>/<name>.png.
 */
function defineTour(title, visitScreens, variants = VARIANTS) {
  for (const [variant, options] of Object.entries(variants)) {
    test.describe(variant, () => {
      test.use(options);
      test(title, async ({ page, browser }) => {
        async function capture(name, { isLoading = false } = {}) {
          if (!isLoading) await expect(page.getByRole('progressbar')).toHaveCount(0);
          // Images fade in and the list measures its rows.
          await page.waitForTimeout(400);
          await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variant, `${name}.png`) });
        }
        await visitScreens({ page, browser, capture });
      });
    });
  }
}

module.exports = { defineTour, signInToSeed };
