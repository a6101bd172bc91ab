const { randomInt } = require('node:crypto');

const { callApi } = require('./api');
const { expect, tap } = require('./app');

function createPhone() {
  return `+55119${randomInt(70_000_000, 99_999_999)}`;
}

/** Returns the code in the latest SMS or e-mail that the fake gateways sent to recipient. */
async function readCode(recipient) {
  const route = `GET /dev/latest-message?recipient=${encodeURIComponent(recipient)}`;
  await expect.poll(() => callApi(null, route)).not.toBeNull();
  return (await callApi(null, route)).match(/\d{6}/)[0];
}

/** Waits for the code step. */
async function findFirstCodeCell(page) {
  const cell = page.getByRole('textbox', { name: 'Código', exact: true }).first();
  await cell.waitFor();
  return cell;
}

async function openSettings(page) {
  await tap(page, 'Passaporte', 'tab');
  await tap(page, 'Ajustes');
}

module.exports = { createPhone, findFirstCodeCell, openSettings, readCode };
