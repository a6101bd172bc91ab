const { createAccount } = require('../support/api');
const { findText, openApp, tap } = require('../support/app');
const { createClub } = require('../support/clubs');
const { allowNotifications, openReminders } = require('../support/reminders');
const { openRides } = require('../support/rides');
const { defineTour, signInToSeed } = require('../support/screenshots');

const scrollTo = (page, text) => findText(page, text).scrollIntoViewIfNeeded();

defineTour('reminders', async ({ page, capture }) => {
  await allowNotifications(page);
  await openApp(page, await signInToSeed('piloto'));
  await openReminders(page, /^RTA4F27/);
  await capture('reminders');
  await scrollTo(page, /perto de/);
  await capture('reminders-services');
  await tap(page, /^IPVA/);
  await capture('due-date-form');
});

defineTour('club rides', async ({ page, capture }) => {
  await openRides(page, await signInToSeed('marina'), 'Serra Acima MC');
  await capture('rides');
  await tap(page, /Almoço na praia/);
  await capture('ride-detail');
  await tap(page, 'Voltar');
  await tap(page, /Café em Campos/);
  await scrollTo(page, /\(você\)/);
  await capture('ride-attendees');
});

defineTour('first club ride', async ({ page, capture }) => {
  const admin = await createAccount();
  await openRides(page, admin, (await createClub(admin)).name);
  await capture('rides-empty');
  await tap(page, 'Marcar passeio');
  await capture('ride-form');
});
