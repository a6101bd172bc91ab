const { createPhone, findFirstCodeCell, readCode } = require('../support/accounts');
const { createEmail } = require('../support/api');
const { fillField, findText, openApp, tap } = require('../support/app');
const { defineTour } = require('../support/screenshots');

defineTour('sign-up', async ({ page, capture }) => {
  await openApp(page, null);
  await page.getByRole('button', { name: 'Criar conta' }).waitFor();
  await capture('welcome');
  await tap(page, 'Já tenho conta');
  await tap(page, 'Entrar');
  await capture('sign-in-errors');
  await tap(page, 'Voltar');
  await tap(page, 'Criar conta');
  await fillField(page, 'E-mail', 'nome@example.com');
  await fillField(page, 'Senha', 'correct horse');
  await capture('sign-up');
  await tap(page, 'Continuar');
  await capture('sign-up-profile');
  await tap(page, /^Cidade/);
  await capture('city-picker');
});

defineTour('codes', async ({ page, capture }) => {
  const phone = createPhone();
  await openApp(page, null);
  await tap(page, 'Já tenho conta');
  await tap(page, 'Esqueci minha senha');
  await fillField(page, 'E-mail', createEmail().slice(24));
  await capture('password-reset');
  await tap(page, 'Enviar código');
  await findFirstCodeCell(page);
  await capture('password-reset-code');
  await page.reload();
  await tap(page, 'Continuar com celular');
  await fillField(page, 'Celular com DDD', phone);
  await capture('phone-number');
  await tap(page, 'Enviar código');
  const cell = await findFirstCodeCell(page);
  await cell.fill('481');
  await capture('phone-code');
  await cell.fill((await readCode(phone)) === '481516' ? '481517' : '481516');
  await findText(page, 'Código incorreto').waitFor();
  await capture('phone-code-wrong');
});
