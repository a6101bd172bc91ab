const { callApi, createAccount } = require('../support/api');
const { findText, openApp, tap } = require('../support/app');
const {
  checkRewardCode,
  completeBookings,
  openCodeValidation,
  openRewardAdmin,
} = require('../support/passport');
const { defineTour, signInToSeed } = require('../support/screenshots');

defineTour('passport', async ({ page, capture }) => {
  await openApp(page, await signInToSeed('piloto'));
  await tap(page, 'Passaporte', 'tab');
  await findText(page, 'Ver todas').waitFor();
  await capture('passport');
  await tap(page, /^Ver conquistas/);
  await capture('achievements');
  await tap(page, 'Voltar');
  await tap(page, 'Ver todas');
  await capture('rewards');
  await tap(page, 'Resgatar Lavagem completa');
  await capture('reward-sheet');
  await tap(page, 'Agora não');
  await tap(page, 'Meus códigos');
  await capture('redemptions');
  await tap(page, /^Kit de adesivos/);
  await capture('redemption');
  for (let depth = 0; depth < 3; depth += 1) await tap(page, 'Voltar');
  await tap(page, /^Extrato de pontos/);
  await findText(page, 'Resgate de recompensa').waitFor();
  // The placeholder of the next page stays below the visible rows.
  await capture('points-history', { isLoading: true });
  await tap(page, 'Como ganhar pontos');
  await capture('earning-rules', { isLoading: true });
  await page.getByRole('dialog').getByText('Fechar').click();
  await tap(page, 'Voltar');
  await capture('passport-links');
  await tap(page, /^Guidão Premium/);
  await capture('subscription-active');
  await tap(page, /^Benefícios usados/);
  await capture('used-benefits');
});

defineTour('subscription states', async ({ page, capture }) => {
  await openApp(page, await createAccount());
  await tap(page, 'Passaporte', 'tab');
  await capture('passport-new');
  await tap(page, /^Guidão Premium/);
  await capture('subscription-none');
  await tap(page, 'Assinar');
  await tap(page, 'Gerenciar na loja');
  await findText(page, 'Não renova').waitFor();
  await findText(page, 'Assinatura ativada').waitFor({ state: 'hidden' });
  await capture('subscription-ending');
  await tap(page, 'Gerenciar na loja');
  await findText(page, 'Benefícios pausados').waitFor();
  await capture('subscription-past-due');
  await tap(page, 'Atualizar pagamento');
  await findText(page, 'Encerrada').waitFor();
  await capture('subscription-canceled');
});

defineTour('level-up', async ({ page, capture }) => {
  const rider = await createAccount();
  await completeBookings(rider, 3);
  await openApp(page, rider);
  await tap(page, 'Passaporte', 'tab');
  await findText(page, 'Ver todas').waitFor();
  await completeBookings(rider, 1);
  await findText(page, 'Você subiu de nível!').waitFor();
  await capture('level-up');
});

defineTour('reward editor', async ({ page, capture }) => {
  await openRewardAdmin(page);
  await capture('reward-admin');
  await tap(page, /^Lavagem completa/);
  await capture('reward-form');
  await tap(page, /^Onde usar/);
  await capture('reward-partner-picker');
});

defineTour('reward code', async ({ page, capture }) => {
  const { items } = await callApi(await signInToSeed('piloto'), 'GET /redemptions');
  await openCodeValidation(page, await signInToSeed('mecanico'));
  await checkRewardCode(page, 'AAAA2222');
  await findText(page, 'Código não encontrado').waitFor();
  await capture('reward-code-unknown');
  await checkRewardCode(page, items[0].code);
  await findText(page, 'Marcar como usado').waitFor();
  await capture('reward-code-result');
});
