const {
  callApi,
  createAccount,
  createBike,
  createEntry,
  getDateBefore,
} = require('../support/api');
const { expect, fillField, findText, openApp, tap, test: baseTest } = require('../support/app');
const { createBooking } = require('../support/bookings');
const { createPartner } = require('../support/partners');

const LIVE_TIMEOUT_MS = 5000;

const test = baseTest.extend({
  owner: async ({}, use) => use(await createPartner()),
  bike: async ({ rider }, use) => use(await createBike(rider)),

  /** The owner's console, in a separate browser context. */
  staffPage: async ({ browser, owner }, use) => {
    const context = await browser.newContext();
    const page = await context.newPage();
    await openApp(page, owner);
    await tap(page, /Painel da oficina/);
    await use(page);
    await context.close();
  },
});

test('acceptance 6: a confirmation reaches the timeline within 5 s, with a push', async ({
  page,
  staffPage,
  rider,
  bike,
  owner,
}) => {
  await createBooking(rider, bike, owner);
  await openApp(page, rider);
  await tap(page, /Troca de óleo/);
  await expect(findText(page, 'Ao vivo')).toBeVisible();
  await tap(staffPage, /^Pedidos/, 'tab');
  await tap(staffPage, 'Confirmar');

  const confirmedStep = page.getByRole('listitem', { name: /^Confirmado · Hoje/ });
  await expect(confirmedStep).toBeVisible({ timeout: LIVE_TIMEOUT_MS });
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(globalThis.deliveredPushes)))
    .toContain('Agendamento confirmado');
});

test('acceptance 7: a 4-star review updates the average and earns 10 points', async ({
  page,
  staffPage,
  rider,
  bike,
  owner,
}) => {
  const otherRider = await createAccount();
  const other = await createBooking(otherRider, await createBike(otherRider), owner, 'completed');
  await callApi(otherRider, `POST /bookings/${other.id}/review`, { stars: 5 });
  await createBooking(rider, bike, owner, 'completed');
  const { points } = await callApi(rider, 'GET /passport');
  await expect(staffPage.getByRole('button', { name: 'Avaliações: 5,0' })).toBeVisible();

  await openApp(page, rider);
  await tap(page, 'Histórico de serviços');
  await tap(page, /Troca de óleo/);
  await tap(page, '4 estrelas', 'radio');
  await tap(page, 'Enviar avaliação');

  await expect(findText(page, 'Sua avaliação')).toBeVisible();
  await expect(staffPage.getByRole('button', { name: 'Avaliações: 4,5' })).toBeVisible();
  expect((await callApi(rider, 'GET /passport')).points).toBe(points + 10);
});

test('a due item becomes a booking in 4 taps', async ({ page, context, rider }) => {
  // Away from the partners of other tests, so that this one is the nearest.
  const location = { address: 'Rua de Teste, 200', cityCode: 3550308, lat: -23.65, lng: -46.71 };
  const owner = await createPartner({ location });
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: location.lat, longitude: location.lng });
  await createBike(rider, { model: 'Biz 125' });
  const dueBike = await createBike(rider, { model: 'PCX 160', bodyStyle: 'scooter' });
  await createEntry(rider, dueBike, { date: getDateBefore(30), km: 1000 });
  await openApp(page, rider);

  await tap(page, 'Agendar');
  await tap(page, new RegExp(owner.partner.name));
  await page
    .getByRole('radio', { name: /^\d\d:\d\d$/ })
    .last()
    .click();
  await tap(page, /^Agendar ·/);

  await expect(page.getByRole('heading', { name: 'Solicitado' })).toBeVisible();
  expect((await callApi(rider, 'GET /me/open-bookings')).items).toMatchObject([
    { bikeId: dueBike.id, serviceId: owner.service.id },
  ]);
});

test('staff complete a job, and its verified entry reaches the history', async ({
  page,
  staffPage,
  rider,
  bike,
  owner,
}) => {
  await createBooking(rider, bike, owner, 'in_progress');
  await openApp(page, rider);
  await tap(page, 'Histórico de serviços');
  await tap(staffPage, 'Marcar como pronta');
  await tap(staffPage, 'Concluir serviço');
  await fillField(staffPage, 'Valor final', '135,50');
  await fillField(staffPage, 'Km no painel', '5.400');
  await tap(staffPage, 'Concluir');

  await expect(page.getByRole('button', { name: /5\.400.*135,50.*Verificado/ })).toBeVisible();
});
