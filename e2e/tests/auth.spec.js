const { createPhone, findFirstCodeCell, readCode } = require('../support/accounts');
const { callApi, createEmail, PASSWORD } = require('../support/api');
const { expect, fillField, findText, openApp, tap, test } = require('../support/app');

test('acceptance 1: a new account has an empty garage', async ({ page }) => {
  await openApp(page, null);
  await tap(page, 'Criar conta');
  await fillField(page, 'E-mail', createEmail());
  await fillField(page, 'Senha', PASSWORD);
  await tap(page, 'Continuar');
  await fillField(page, 'Nome', 'Piloto de Teste');
  await tap(page, /^Cidade/);
  await fillField(page, 'Buscar cidade', 'ribeirao preto');
  await tap(page, 'Ribeirão Preto, SP');
  await tap(page, 'Criar conta');

  await expect(findText(page, 'Adicione sua primeira moto')).toBeVisible();
  await expect(findText(page, '0 motos')).toBeVisible();
});

test('a sign-in survives a restart', async ({ page, rider }) => {
  await openApp(page, null);
  await tap(page, 'Já tenho conta');
  await fillField(page, 'E-mail', rider.user.email);
  await fillField(page, 'Senha', PASSWORD);
  await tap(page, 'Entrar');
  await findText(page, '0 motos').waitFor();
  await page.reload();

  await expect(findText(page, '0 motos')).toBeVisible();
});

test('a revoked session returns to sign-in', async ({ page, rider }) => {
  await callApi(rider, 'POST /auth/logout');
  await openApp(page, rider);

  await expect(findText(page, 'Sua sessão terminou')).toBeVisible();
});

test('a phone code creates an account', async ({ page }) => {
  const phone = createPhone();
  await openApp(page, null);
  await tap(page, 'Continuar com celular');
  await fillField(page, 'Celular com DDD', phone);
  await tap(page, 'Enviar código');
  await (await findFirstCodeCell(page)).focus();
  await page.keyboard.type(await readCode(phone), { delay: 50 });
  await fillField(page, 'Nome', 'Piloto de Teste');
  await tap(page, /^Cidade/);
  await tap(page, 'Belo Horizonte, MG');
  await tap(page, 'Criar conta');

  await expect(findText(page, '0 motos')).toBeVisible();
});

test('an e-mailed code resets the password', async ({ page, rider }) => {
  await openApp(page, null);
  await tap(page, 'Já tenho conta');
  await fillField(page, 'E-mail', rider.user.email);
  await tap(page, 'Esqueci minha senha');
  await tap(page, 'Enviar código');
  await (await findFirstCodeCell(page)).fill(await readCode(rider.user.email));
  await fillField(page, 'Nova senha', 'battery staple');
  await tap(page, 'Salvar e entrar');

  await expect(findText(page, '0 motos')).toBeVisible();
});
