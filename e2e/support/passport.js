const { randomUUID } = require('node:crypto');

const { callApi, createBike, createEntry } = require('./api');
const { createOperator } = require('./partners');

/** Earns 10 points for each entry; the monthly cap is 5 entries. */
async function logEntries(account, entryCount) {
  const bike = await createBike(account);
  for (let index = 0; index < entryCount; index += 1) await createEntry(account, bike);
}

async function createReward(fields) {
  const reward = { title: `Brinde ${randomUUID().slice(0, 6)}`, cost: 10, stock: 5, ...fields };
  return callApi(await createOperator(), 'POST /operator/rewards', reward);
}

async function retireReward(reward) {
  const route = `PATCH /operator/rewards/${reward.id}`;
  await callApi(await createOperator(), route, { isRetired: true });
}

module.exports = { createReward, logEntries, retireReward };
