const { callApi, createBike, createEntry } = require('../support/api');
const { expect, findText, openApp, tap } = require('../support/app');
const { completeBookings, test } = require('../support/passport');

async function openPassport(page, account) {
  await openApp(page, account);
  await tap(page, 'Passaporte', 'tab');
}

test('acceptance 8: a reward above the balance is refused', async ({
  page,
  rider,
  createReward,
}) => {
  await completeBookings(rider, 3);
  const reward = await createReward({ cost: 200 });
  await openPassport(page, rider);
  await tap(page, 'Ver todas');
  await tap(page, new RegExp(reward.title));

  await expect(findText(page, 'Faltam 50 pontos para esta recompensa.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Confirmar resgate' })).toBeDisabled();
  await expect(callApi(rider, 'POST /redemptions', { rewardId: reward.id })).rejects.toThrow(
    'insufficient_points',
  );
  expect((await callApi(rider, 'GET /passport')).points).toBe(150);
});

test('a redemption shows its code and lowers the balance', async ({
  page,
  rider,
  createReward,
}) => {
  await completeBookings(rider, 1);
  const reward = await createReward({ cost: 30 });
  await openPassport(page, rider);
  await tap(page, 'Ver todas');
  await tap(page, `Resgatar ${reward.title}`);
  await tap(page, 'Confirmar resgate');

  await expect(findText(page, /^[A-Z2-9]{4}-[A-Z2-9]{4}$/)).toBeVisible();
  await tap(page, 'Voltar');
  await expect(findText(page, 'Saldo: 20 pontos')).toBeVisible();
});

test('earned points are celebrated and reach the open passport', async ({ page, rider }) => {
  const bike = await createBike(rider);
  const socket = page
    .waitForEvent('websocket')
    .then((opened) => opened.waitForEvent('framereceived'));
  await openPassport(page, rider);
  await socket;
  await createEntry(rider, bike);

  await expect(findText(page, '+10 pontos')).toBeVisible();
  await expect(page.getByLabel('10 pontos', { exact: true })).toBeVisible();
});
