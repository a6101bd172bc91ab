const { callApi, createAccount } = require('../support/api');
const { fillField, findText, tap } = require('../support/app');
const { createClubName, openCommunity, openOperatorQueue } = require('../support/clubs');
const { createOperator } = require('../support/partners');
const { defineTour, signInToSeed } = require('../support/screenshots');

defineTour('community', async ({ page, capture }) => {
  await openCommunity(page, await signInToSeed('piloto'));
  await findText(page, 'Últimas publicações').waitFor();
  await capture('community');
  await tap(page, 'Nova publicação');
  await capture('post-form');
  await tap(page, 'Regras da comunidade');
  await capture('community-rules');
  await tap(page, 'Voltar');
  await tap(page, 'Voltar');
  await tap(page, '3 comentários');
  await capture('post-detail');
  await tap(page, 'Opções da publicação de Marina Demo');
  await tap(page, 'Denunciar');
  await capture('report-reasons');
  await tap(page, 'Cancelar');
  await tap(page, 'Voltar');
  await tap(page, /^Serra Acima MC/);
  await capture('club-feed');
  await tap(page, 'Membros', 'tab');
  await capture('club-members');
  await tap(page, /^Pedidos/, 'tab');
  await capture('club-applicants');
  await tap(page, 'Mais opções');
  await tap(page, 'Editar clube');
  await capture('club-editor');
});

defineTour('first club', async ({ page, capture }) => {
  const rider = await createAccount();
  await openCommunity(page, rider);
  await capture('community-empty');
  await tap(page, 'Buscar clubes');
  await capture('club-search');
  await fillField(page, 'Buscar por nome ou cidade', 'elas');
  await tap(page, /^Elas na Estrada/);
  await capture('club-visitor');
  await tap(page, 'Voltar');
  await tap(page, 'Pedir espaço para clube');
  await capture('club-request-form');
  await fillField(page, 'Nome do clube', createClubName());
  await fillField(page, 'Descrição', 'Passeios noturnos pelo centro, toda quinta.');
  await tap(page, 'Enviar pedido');
  await findText(page, /^Você recebe uma notificação assim que/).waitFor();
  await capture('club-request-pending');

  const request = await callApi(rider, 'GET /me/club-request');
  await callApi(await createOperator(), `POST /operator/club-requests/${request.id}/reject`, {
    reason: 'Conte na descrição quem faz parte do clube.',
  });
  await page.getByRole('button', { name: 'Corrigir e reenviar' }).waitFor();
  await capture('club-request-rejected');
});

defineTour('moderation', async ({ page, capture }) => {
  await openOperatorQueue(page, /^Clubes/);
  await capture('club-request-queue');
  await tap(page, 'Voltar');
  await tap(page, /^Denúncias/);
  await capture('report-queue');
});
