const { randomUUID } = require('node:crypto');

const { callApi, createAccount } = require('./api');
const { openApp, tap } = require('./app');
const { createOperator } = require('./partners');

/** Club names are unique per city, and the tests share one database. */
function createClubName() {
  return `Turma ${randomUUID().slice(0, 6)}`;
}

function requestClub(account, fields) {
  return callApi(account, 'POST /me/club-request', {
    name: createClubName(),
    description: 'Passeios aos domingos.',
    cityCode: account.user.cityCode,
    ...fields,
  });
}

/** Resolves to an approved club of admin. */
async function createClub(admin, fields) {
  const club = await requestClub(admin, fields);
  await callApi(await createOperator(), `POST /operator/club-requests/${club.id}/approve`);
  return club;
}

/** Resolves to a new account that is a member of club. */
async function addMember(admin, club, fields) {
  const member = await createAccount(fields);
  await callApi(member, `PUT /clubs/${club.id}/membership`);
  await callApi(admin, `POST /clubs/${club.id}/members/${member.user.id}/approve`);
  return member;
}

function createPost(account, club, text) {
  return callApi(account, `POST /clubs/${club.id}/posts`, { text });
}

async function openCommunity(page, account) {
  await openApp(page, account);
  await tap(page, 'Comunidade', 'tab');
}

/** `queueName` matches a tile of the operator console. */
async function openOperatorQueue(page, queueName) {
  await openApp(page, await createOperator());
  await tap(page, /^Painel de operação/);
  await tap(page, queueName);
}

module.exports = {
  addMember,
  createClub,
  createClubName,
  createPost,
  openCommunity,
  openOperatorQueue,
  requestClub,
};
