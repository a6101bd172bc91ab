const { createHmac } = require('node:crypto');

const jsQR = require('jsqr');
const { PNG } = require('pngjs');

const { callApi } = require('./api');
const { tap } = require('./app');

/** Resolves to the text that a camera would read from the QR code on the page. */
async function decodeDisplayedCode(page) {
  await page.getByRole('img', { name: 'Seu QR de identificação' }).waitFor();
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

async function signIdentityCode(account, bike, ageSeconds = 0) {
  const { seed } = await callApi(account, 'POST /me/qr-seed');
  const timestamp = Math.floor(Date.now() / 1000) - ageSeconds;
  const message = `guidao:1:${account.user.id}:${bike.id}:${timestamp}`;
  return `${message}:${createHmac('sha256', seed).update(message).digest('hex')}`;
}

async function openScanner(page) {
  await tap(page, /Painel da oficina/);
  await tap(page, 'Ler QR do piloto');
}

/** Passes text to the open scanner as one camera frame. */
async function scanCode(page, text) {
  await page.waitForFunction(() => Boolean(globalThis.scanCode));
  await page.evaluate((frameText) => globalThis.scanCode(frameText), text);
}

function subscribeRider(account) {
  const receipt = `${account.user.id}:active`;
  return callApi(account, 'POST /billing/verify', { store: 'fake', receipt });
}

module.exports = { decodeDisplayedCode, openScanner, scanCode, signIdentityCode, subscribeRider };
