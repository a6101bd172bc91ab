const { createAccount, createBike, createEntry, getDateBefore } = require('../support/api');
const { fillField, findText, openApp, tap } = require('../support/app');
const { saveEntryWithFiles } = require('../support/offline');
const { defineTour } = require('../support/screenshots');

defineTour('offline', async ({ page, capture }) => {
  const rider = await createAccount();
  const bike = await createBike(rider);
  await createEntry(rider, bike, { type: 'chain', date: getDateBefore(10), costBRL: '60.00' });
  await openApp(page, rider);
  await tap(page, /CG 160/);
  await tap(page, 'Manutenção', 'tab');
  await findText(page, 'Total gasto').waitFor();
  await tap(page, 'Voltar');

  await page.context().setOffline(true);
  await saveEntryWithFiles(page, '4.900');
  await tap(page, 'Atualizar km');
  await fillField(page, 'Km no painel', '5.240');
  await tap(page, 'Salvar');
  await findText(page, 'Salvo no celular').waitFor({ state: 'hidden' });
  await capture('offline-garage');
  await tap(page, /CG 160/);
  await tap(page, 'Manutenção', 'tab');
  await capture('offline-timeline');
  await tap(page, /^Óleo.*3 anexos/);
  await capture('offline-entry');
  await tap(page, /2 registros para enviar/);
  await capture('sync-waiting');

  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Corrigir' }).waitFor({ timeout: 40_000 });
  await capture('sync-rejected');
  await tap(page, 'Corrigir');
  await capture('sync-fix');
  await page.evaluate(() => localStorage.setItem('permission:camera', 'undetermined'));
  await tap(page, 'Anexar');
  await tap(page, 'Tirar foto');
  await capture('permission-explanation');
  await tap(page, 'Agora não');
  await fillField(page, 'Quilometragem', '5.100');
  await tap(page, 'Salvar');
  await findText(page, 'Tudo enviado').waitFor();
  await findText(page, 'Manutenção salva').waitFor({ state: 'hidden' });
  await capture('sync-empty');
});
