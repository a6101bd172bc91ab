const { createBike, createEntry, getDateBefore } = require('./api');
const { tap } = require('./app');

/** Resolves to a bike that rides 50 km a day, and whose chain is due in 8 days. */
async function createRiddenBike(account) {
  const bike = await createBike(account, { currentKm: 5000 });
  await createEntry(account, bike, { type: 'chain', km: 4400, date: getDateBefore(12) });
  return bike;
}

function allowNotifications(page) {
  return page.addInitScript(() => localStorage.setItem('permission:notifications', 'granted'));
}

async function openReminders(page, model = /CG 160/) {
  await tap(page, model);
  await tap(page, /^Lembretes/);
}

/** Returns the date dayCount days from today, as the app shows it. */
function formatDateAfter(dayCount) {
  return getDateBefore(-dayCount).split('-').reverse().join('/');
}

/** Advances the installed page.clock to a São Paulo time dayCount days from today. */
function advanceClockTo(page, dayCount, time) {
  const instant = Date.parse(`${getDateBefore(-dayCount)}T${time}-03:00`);
  return page.clock.fastForward(instant - Date.now());
}

module.exports = {
  advanceClockTo,
  allowNotifications,
  createRiddenBike,
  formatDateAfter,
  openReminders,
};
