const { API_URL } = require('../ports');
const { openSettings } = require('../support/accounts');
const { openApp, tap } = require('../support/app');
const { defineTour, signInToSeed } = require('../support/screenshots');

const ROWS_BY_SCREENSHOT = {
  'settings-profile': /^Editar perfil/,
  'settings-identity': /^Celular/,
  'settings-password': 'Alterar senha',
  'settings-export': 'Exportar meus dados',
  'settings-deletion': 'Excluir minha conta',
};

defineTour('settings', async ({ page, capture }) => {
  await openApp(page, await signInToSeed('piloto'));
  await openSettings(page);
  await capture('settings');
  for (const [name, row] of Object.entries(ROWS_BY_SCREENSHOT)) {
    await tap(page, row);
    await capture(name);
    await tap(page, 'Voltar');
  }
  await page.getByRole('button', { name: 'Sair da conta' }).scrollIntoViewIfNeeded();
  await capture('settings-end');
  await tap(page, 'English', 'radio');
  await capture('settings-language');
});

defineTour('legal pages', async ({ page, capture }) => {
  for (const name of ['privacy', 'terms', 'deletion']) {
    await page.goto(`${API_URL}/legal/${name}`);
    await capture(`legal-${name}`);
  }
});
