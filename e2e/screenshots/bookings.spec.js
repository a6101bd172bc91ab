const { createAccount, createBike, createEntry, getDateBefore } = require('../support/api');
const { fillField, findText, openApp, tap, test } = require('../support/app');
const { defineTour, signInToSeed } = require('../support/screenshots');

test.use({
  permissions: ['geolocation'],
  geolocation: { latitude: -23.5614, longitude: -46.6559 },
});

defineTour('rider bookings', async ({ page, capture }) => {
  await openApp(page, await signInToSeed('piloto'));
  await findText(page, 'Em serviço').waitFor();
  await capture('garage-open-booking');
  await tap(page, /Troca de óleo e filtro/);
  await capture('booking-in-progress');
  await tap(page, 'Voltar');
  await tap(page, 'Histórico de serviços');
  await capture('history');
  await tap(page, /Cancelado/);
  await capture('booking-declined');
  await tap(page, 'Voltar');
  await tap(page, /^CB 300F/, 'radio');
  await tap(page, /Avaliar/);
  await capture('booking-completed');
  await tap(page, '4 estrelas', 'radio');
  await capture('review-form');
});

defineTour('new booking', async ({ page, capture }) => {
  const rider = await createAccount();
  const bike = await createBike(rider, { bodyStyle: 'scooter', model: 'PCX 160', colour: 'blue' });
  await createEntry(rider, bike, { date: getDateBefore(30), km: 1000 });
  await openApp(page, rider);
  await tap(page, 'Agendar');
  await tap(page, /Quinta Marcha/);
  await page
    .getByRole('radio', { name: /^\d\d:\d\d$/ })
    .last()
    .click();
  await capture('booking-form');
  await tap(page, /Trocar/);
  await capture('booking-form-services');
  await tap(page, /^Agendar ·/);
  await page.getByRole('heading', { name: 'Solicitado' }).waitFor();
  await capture('booking-requested');
});

defineTour('partner console', async ({ page, capture }) => {
  await openApp(page, await signInToSeed('mecanico'));
  await tap(page, /Painel da oficina/);
  await findText(page, 'Marcar como pronta').waitFor();
  await capture('console-today');
  await tap(page, 'Concluir serviço');
  await capture('console-completion');
  await tap(page, 'Voltar');
  await tap(page, /Piloto Demo/);
  await capture('console-booking');
  await tap(page, 'Voltar');
  await tap(page, /^Avaliações/);
  await capture('console-reviews');
  await tap(page, 'Voltar');
  await tap(page, /^Pedidos/, 'tab');
  await capture('console-requests');
  await page.getByRole('button', { name: 'Recusar' }).first().click();
  await tap(page, 'Sem a peça', 'radio');
  await capture('console-decline');
  await tap(page, 'Voltar');
  await tap(page, 'Agenda', 'tab');
  await tap(page, /^Amanhã/, 'radio');
  await capture('console-agenda');
  await tap(page, 'Bloquear horário');
  await fillField(page, 'Início', '1430');
  await capture('console-time-block');
});
