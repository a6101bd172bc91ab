const { callApi, createAccount } = require('../support/api');
const { chooseFiles, expect, fillField, findText, tap, test } = require('../support/app');
const {
  addMember,
  createClub,
  createClubName,
  createPost,
  openCommunity,
  openOperatorQueue,
  requestClub,
} = require('../support/clubs');
const { createImageFile } = require('../support/files');

async function fillClubRequest(page, name) {
  await tap(page, 'Buscar clubes');
  await tap(page, 'Pedir espaço para clube');
  await fillField(page, 'Nome do clube', name);
  await fillField(page, 'Descrição', 'Passeios aos domingos.');
}

test('acceptance 10: a second club request is blocked with an explanation', async ({
  page,
  rider,
}) => {
  const name = createClubName();
  await openCommunity(page, rider);
  await fillClubRequest(page, name);
  await tap(page, 'Enviar pedido');
  await expect(findText(page, /^Você recebe uma notificação assim que/)).toBeVisible();

  await tap(page, 'Voltar');
  await tap(page, 'Pedir espaço para clube');
  await expect(findText(page, `O pedido de ${name} ainda está em análise.`)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Enviar pedido' })).toHaveCount(0);
});

test('a form that was open before the first request is refused too', async ({ page, rider }) => {
  await openCommunity(page, rider);
  await fillClubRequest(page, createClubName());
  const { name } = await requestClub(rider);
  await tap(page, 'Enviar pedido');
  await expect(findText(page, `O pedido de ${name} ainda está em análise.`)).toBeVisible();
});

test('an applicant sees the feed as soon as the admin approves', async ({ page, rider }) => {
  const admin = await createAccount();
  const club = await createClub(admin);
  await createPost(admin, club, 'Domingo tem serra.');
  await openCommunity(page, rider);
  await tap(page, 'Buscar clubes');
  await fillField(page, 'Buscar por nome ou cidade', club.name);
  await tap(page, new RegExp(club.name));
  await tap(page, 'Pedir para entrar');
  await page.getByRole('button', { name: 'Cancelar pedido' }).waitFor();

  await callApi(admin, `POST /clubs/${club.id}/members/${rider.user.id}/approve`);
  await expect(findText(page, 'Domingo tem serra.')).toBeVisible();
});

test('a member posts a photo, likes it and comments', async ({ page, rider }) => {
  await createClub(rider);
  await openCommunity(page, rider);
  await tap(page, 'Nova publicação');
  await tap(page, 'Adicionar foto');
  await chooseFiles(page, 'Escolher da galeria', [createImageFile('serra.png')]);
  await page.getByRole('button', { name: 'Abrir serra.jpg' }).waitFor();
  await tap(page, 'Publicar');
  await tap(page, 'Curtir', 'checkbox');
  await tap(page, 'Comentar');
  await fillField(page, 'Seu comentário', 'Que vista!');
  await tap(page, 'Enviar');
  await expect(findText(page, 'Que vista!')).toBeVisible();

  const [post] = (await callApi(rider, 'GET /me/feed')).items;
  expect(post).toMatchObject({ likeCount: 1, commentCount: 1, photo: { name: 'serra.jpg' } });
});

test('a block removes the posts of the author from the feed', async ({ page, rider }) => {
  const club = await createClub(rider);
  await createPost(await addMember(rider, club, { name: 'Beto Teste' }), club, 'Compre já!');
  await openCommunity(page, rider);
  await tap(page, 'Opções da publicação de Beto Teste');
  await tap(page, 'Bloquear Beto Teste');
  await tap(page, 'Bloquear');
  await expect(findText(page, 'O mural está vazio')).toBeVisible();
});

test("the operator's reason for a rejection reaches the requester", async ({ page, rider }) => {
  const club = await requestClub(rider);
  await openOperatorQueue(page, /^Clubes/);
  await tap(page, `Recusar ${club.name}`);
  await fillField(page, 'Motivo', 'Descreva o clube.');
  await tap(page, 'Recusar pedido');
  await findText(page, 'Pedido recusado').waitFor();

  const request = await callApi(rider, 'GET /me/club-request');
  expect(request).toMatchObject({ status: 'rejected', rejectionReason: 'Descreva o clube.' });
});
