const { callApi, createBike, getDateBefore } = require('../support/api');
const { expect, fillField, findText, openApp, tap, test } = require('../support/app');
const { blockApi, unblockApi } = require('../support/offline');
const {
  advanceClockTo,
  allowNotifications,
  createRiddenBike,
  formatDateAfter,
  openReminders,
} = require('../support/reminders');

test('a km-based item gets an estimated date, which logging it moves', async ({ page, rider }) => {
  await createRiddenBike(rider);
  await openApp(page, rider);
  await openReminders(page);
  await expect(findText(page, formatDateAfter(8))).toBeVisible();

  await tap(page, 'Registrar');
  await fillField(page, 'Quilometragem', '5.000');
  await tap(page, 'Salvar');

  await expect(findText(page, formatDateAfter(20))).toBeVisible();
});

test('a reminder fires before the estimated date and leads to booking', async ({ page, rider }) => {
  await createRiddenBike(rider);
  await allowNotifications(page);
  await page.clock.install();
  await openApp(page, rider);
  await openReminders(page);
  await findText(page, formatDateAfter(8)).waitFor();
  await findText(page, 'Adicionar vencimento').waitFor();
  await tap(page, 'Voltar');

  await advanceClockTo(page, 3, '09:30');
  await page.getByTestId('system-notification').click();

  await expect(findText(page, 'Faltam 5 dias')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Agendar', exact: true })).toBeVisible();
});

test('a due date saved offline reaches the server later', async ({ page, rider }) => {
  await createBike(rider);
  await openApp(page, rider);
  await openReminders(page);
  await tap(page, /^IPVA/);
  await blockApi(page);
  await fillField(page, 'Vencimento', formatDateAfter(12));
  await tap(page, 'Salvar');
  await expect(findText(page, 'Faltam 12 dias')).toBeVisible();

  await unblockApi(page);
  await page.reload();

  await expect
    .poll(async () => (await callApi(rider, 'GET /due-dates')).items)
    .toMatchObject([{ kind: 'ipva', date: getDateBefore(-12) }]);
});
