const fs = require('node:fs');

const { API_URL } = require('../ports');
const { createPhone, findFirstCodeCell, openSettings, readCode } = require('../support/accounts');
const { callApi, PASSWORD } = require('../support/api');
const { expect, fillField, findText, openApp, tap, test } = require('../support/app');

async function openSettingsAs(page, account) {
  await openApp(page, account);
  await openSettings(page);
}

test('a new name shows in Settings', async ({ page, rider }) => {
  await openSettingsAs(page, rider);
  await tap(page, /^Editar perfil/);
  await fillField(page, 'Nome', 'Nome Novo');
  await tap(page, 'Salvar');

  await expect(page.getByRole('button', { name: 'Editar perfil: Nome Novo' })).toBeVisible();
});

test('a phone is added with a pasted code', async ({ page, rider }) => {
  const phone = createPhone();
  await openSettingsAs(page, rider);
  await tap(page, /^Celular/);
  await fillField(page, 'Senha atual', PASSWORD);
  await tap(page, 'Continuar');
  await fillField(page, 'Celular com DDD', phone);
  await tap(page, 'Enviar código');
  await (await findFirstCodeCell(page)).fill(await readCode(phone));

  await expect(page.getByRole('button', { name: /^Celular/ })).toContainText(phone.slice(-4));
});

test('sign-out revokes the session on the server', async ({ page, rider }) => {
  await openSettingsAs(page, rider);
  const response = page.waitForResponse('**/auth/logout');
  await tap(page, 'Sair da conta');
  await response;

  await expect(callApi(rider, 'GET /me')).rejects.toThrow('status=401');
});

test('the export is a ZIP archive with the profile', async ({ page, rider }) => {
  await openSettingsAs(page, rider);
  await tap(page, 'Exportar meus dados');
  const download = page.waitForEvent('download');
  await tap(page, 'Baixar e compartilhar');

  expect(fs.readFileSync(await (await download).path(), 'latin1')).toContain('data/users.json');
});

test('deletion returns to the welcome screen', async ({ page, rider }) => {
  await openSettingsAs(page, rider);
  await tap(page, 'Excluir minha conta');
  await fillField(page, 'Senha atual', PASSWORD);
  await tap(page, 'Excluir minha conta');
  await tap(page, 'Excluir para sempre');

  await expect(findText(page, 'Sua conta foi excluída')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Já tenho conta' })).toBeVisible();
});

test('the web page deletes an account without the app', async ({ page, rider }) => {
  await page.goto(`${API_URL}/legal/deletion`);
  await fillField(page, 'E-mail', rider.user.email);
  await fillField(page, 'Senha', PASSWORD);
  await tap(page, 'Excluir minha conta');

  await expect(findText(page, 'Sua conta foi excluída')).toBeVisible();
});
