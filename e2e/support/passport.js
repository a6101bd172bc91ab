const { randomUUID } = require('node:crypto');

const { callApi, createBike } = require('./api');
const { fillField, openApp, tap, test: appTest } = require('./app');
const { createOperator, createPartner } = require('./partners');

/** Earns 50 points for each booking. */
async function completeBookings(account, bookingCount) {
  const bike = await createBike(account);
  const owner = await createPartner();
  const serviceId = owner.service.id;
  for (let index = 0; index < bookingCount; index += 1) {
    const { days } = await callApi(account, `GET /services/${serviceId}/slots`);
    const slotStart = days.flatMap((day) => day.slots)[1];
    const booking = await callApi(account, 'POST /bookings', {
      bikeId: bike.id,
      serviceId,
      slotStart,
    });
    const path = `/queue/bookings/${booking.id}`;
    for (const status of ['confirmed', 'in_progress', 'ready']) {
      await callApi(owner, `POST ${path}/status`, { status });
    }
    await callApi(owner, `POST ${path}/complete`, { finalPriceBRL: '120.00', km: bike.currentKm });
  }
}

async function openRewardAdmin(page) {
  await openApp(page, await createOperator());
  await tap(page, /^Painel de operação/);
  await tap(page, /^Recompensas/);
}

async function openCodeValidation(page, staff) {
  await openApp(page, staff);
  await tap(page, /^Painel da oficina/);
  await tap(page, 'Ler QR do piloto');
  await tap(page, 'Validar recompensa');
}

async function checkRewardCode(page, code) {
  await fillField(page, 'Código da recompensa', code);
  await tap(page, 'Conferir código');
}

const test = appTest.extend({
  /** createReward(fields) adds a reward to the shared catalogue until the test ends. */
  createReward: async ({}, use) => {
    const operator = await createOperator();
    const rewards = [];
    await use(async (fields) => {
      const body = { title: `Brinde ${randomUUID().slice(0, 6)}`, cost: 50, stock: 5, ...fields };
      rewards.push(await callApi(operator, 'POST /operator/rewards', body));
      return rewards.at(-1);
    });
    for (const { id } of rewards) {
      await callApi(operator, `PATCH /operator/rewards/${id}`, { isRetired: true });
    }
  },
});

module.exports = { checkRewardCode, completeBookings, openCodeValidation, openRewardAdmin, test };
