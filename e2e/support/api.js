const { randomUUID } = require('node:crypto');

const { API_URL } = require('../ports');

const PASSWORD = 'correct horse';
const SAO_PAULO_CODE = 3550308;

/** Sends a request such as callApi(account, 'POST /bikes', body); account may be null. */
async function callApi(account, route, body) {
  const [method, path] = route.split(' ');
  const isForm = body instanceof FormData;
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      ...(account && { Authorization: `Bearer ${account.token}` }),
      ...(!isForm && { 'Content-Type': 'application/json' }),
    },
    body: isForm ? body : JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${route} returned status=${response.status}: ${text}`);
  return text ? JSON.parse(text) : null;
}

function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** Resolves to `{ token, user }`. */
function createAccount(fields) {
  return callApi(null, 'POST /auth/register', {
    email: createEmail(),
    password: PASSWORD,
    name: 'Piloto de Teste',
    cityCode: SAO_PAULO_CODE,
    ...fields,
  });
}

function createBike(account, fields) {
  const bike = { brand: 'Honda', model: 'CG 160', year: 2021, currentKm: 5000, ...fields };
  return callApi(account, 'POST /bikes', bike);
}

/** Returns the calendar date in São Paulo, dayCount days ago. */
function getDateBefore(dayCount) {
  const instant = new Date(Date.now() - dayCount * 24 * 60 * 60 * 1000);
  return instant.toLocaleDateString('sv', { timeZone: 'America/Sao_Paulo' });
}

function createEntry(account, bike, fields) {
  const entry = { type: 'oil', date: getDateBefore(0), km: bike.currentKm, ...fields };
  return callApi(account, `POST /bikes/${bike.id}/maintenance`, entry);
}

module.exports = {
  callApi,
  createAccount,
  createBike,
  createEmail,
  createEntry,
  getDateBefore,
  PASSWORD,
};
