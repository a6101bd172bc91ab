const { fillField, openApp, tap } = require('../support/app');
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
