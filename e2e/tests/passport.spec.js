const { randomUUID } = require('node:crypto');

const { callApi, createBike, createEntry } = require('../support/api');
const { expect, fillField, findText, openApp, tap } = require('../support/app');
const { createPartner } = require('../support/partners');
const {
  checkRewardCode,
  completeBookings,
  openCodeValidation,
  openRewardAdmin,
  test,
} = require('../support/passport');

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

test('acceptance 9: a benefit shows after a test payment', async ({ page, rider }) => {
  const benefitText = '15% de desconto em pneus';
  const { partner } = await createPartner({ benefitText });
  await openApp(page, rider);
  await tap(page, 'Oficinas', 'tab');
  await fillField(page, 'Buscar oficina ou serviço', partner.name);
  await tap(page, new RegExp(`^${partner.name}`));
  await expect(findText(page, 'Assine para ver e usar')).toBeVisible();
  await expect(page.getByText(benefitText)).toHaveCount(0);

  await tap(page, 'Assinar');
  await expect(findText(page, 'Guidão Premium')).toBeVisible();
  await tap(page, 'Assinar');
  await expect(findText(page, 'Você é Premium')).toBeVisible();
  await tap(page, 'Voltar');
  await expect(findText(page, benefitText)).toBeVisible();
});

test('staff accept a code once', async ({ page, rider, createReward }) => {
  await completeBookings(rider, 1);
  const reward = await createReward();
  const { code } = await callApi(rider, 'POST /redemptions', { rewardId: reward.id });
  await openCodeValidation(page, await createPartner());
  await checkRewardCode(page, code.toLowerCase());
  await tap(page, 'Marcar como usado');
  await expect(findText(page, 'Código validado')).toBeVisible();

  await tap(page, 'Conferir outro código');
  await checkRewardCode(page, code);
  await expect(findText(page, 'Este código já foi usado')).toBeVisible();
});

test('an operator creates, restocks and retires a reward', async ({ page }) => {
  const title = `Chaveiro ${randomUUID().slice(0, 6)}`;
  const rewardCard = page.getByRole('button', { name: new RegExp(`^${title}`) });
  await openRewardAdmin(page);
  await tap(page, 'Nova recompensa');
  await fillField(page, 'Nome', title);
  await fillField(page, 'Custo em pontos', '80');
  await fillField(page, 'Estoque', '0');
  await tap(page, 'Salvar');
  await expect(rewardCard).toContainText('Esgotada');

  await rewardCard.click();
  await fillField(page, 'Estoque', '7');
  await tap(page, 'Salvar');
  await expect(rewardCard).toContainText('7 un.');

  await rewardCard.click();
  await tap(page, 'Retirar do catálogo');
  await tap(page, 'Retirar');
  await tap(page, 'Retiradas', 'tab');
  await expect(rewardCard).toBeVisible();
});
