const { expect, test: baseTest } = require('@playwright/test');

const { API_URL } = require('../ports');
const { createAccount } = require('./api');

/** Opens the app in page, signed in to account unless it is null. A reload keeps the storage. */
async function openApp(page, account) {
  const session = account && { version: 1, token: account.token, userId: account.user.id };
  await page.addInitScript(
    ([apiUrl, storedSession]) => {
      window.GUIDAO_API_URL = apiUrl;
      if (storedSession && !sessionStorage.getItem('isSignedInOnce')) {
        sessionStorage.setItem('isSignedInOnce', 'true');
        localStorage.setItem('secure:session', JSON.stringify(storedSession));
      }
    },
    [API_URL, session],
  );
  await page.goto('/');
}

/** Taps the visible control with this role whose name is the string, or matches the RegExp. */
function tap(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).click();
}

function fillField(page, label, text) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Earlier screens of the stack stay in the document, so only visible text counts. */
function findText(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}

/** Taps the control that opens the file chooser, and chooses files `{ name, mimeType, buffer }`. */
async function chooseFiles(page, controlName, files) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, controlName);
  await (await chooser).setFiles(files);
}

const test = baseTest.extend({
  /** A new account. */
  rider: async ({}, use) => use(await createAccount()),

  /** Fails the test when the app throws. */
  page: async ({ page }, use) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    await use(page);
    expect(errors).toEqual([]);
  },
});

module.exports = { chooseFiles, expect, fillField, findText, openApp, tap, test };
