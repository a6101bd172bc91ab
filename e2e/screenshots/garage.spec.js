const { createAccount, createBike, createEntry, getDateBefore } = require('../support/api');
const { chooseFiles, fillField, findText, openApp, tap } = require('../support/app');
const { createImageFile, createPdfFile } = require('../support/files');
const { defineTour, signInToSeed } = require('../support/screenshots');

defineTour('garage', async ({ page, capture }) => {
  await openApp(page, await signInToSeed('piloto'));
  await findText(page, '2 motos').waitFor();
  await capture('garage');
  await tap(page, /^RTA4F27/);
  await capture('bike-overview');
  await tap(page, 'Ver os 5 itens');
  await capture('bike-overview-expanded');
  await tap(page, /^Óleo/);
  await capture('bike-health-item');
  await tap(page, 'Ajustar intervalo');
  await capture('bike-interval-form');
  await tap(page, 'Voltar');
  await tap(page, 'Documentos', 'tab');
  await capture('bike-documents');
  await tap(page, 'Manutenção', 'tab');
  await capture('bike-maintenance');
  await tap(page, /^Freios/);
  await capture('entry-detail');
  await tap(page, 'Abrir recibo.jpg');
  await capture('media-viewer');
  await tap(page, 'Voltar');
  await tap(page, 'Excluir manutenção');
  await capture('entry-delete');
});

defineTour('first bike', async ({ page, capture }) => {
  await openApp(page, await createAccount());
  await findText(page, '0 motos').waitFor();
  await capture('garage-empty');
  await tap(page, 'Adicionar moto');
  await tap(page, 'Salvar');
  await capture('bike-form-errors');
  await tap(page, /^Marca, modelo e ano/);
  await capture('fipe-brands');
  await tap(page, 'Não achei: digitar os dados');
  await capture('bike-form-manual');
  await tap(page, 'Buscar');
  await tap(page, 'BMW');
  await tap(page, /^R 1250/);
  await capture('fipe-years');
  await tap(page, /^2023/);
  await fillField(page, 'Km atual', '12.500');
  await tap(page, 'Trail', 'radio');
  await tap(page, 'Azul', 'radio');
  await capture('bike-form');
  await tap(page, 'Salvar');
  await findText(page, 'Estimativa em 12 meses').waitFor();
  await capture('bike-overview-provisional');
  await tap(page, 'Documentos', 'tab');
  await capture('bike-documents-empty');
  await tap(page, 'Voltar');
  await capture('garage-long-name');
  await tap(page, 'Atualizar km');
  await capture('reading-form');
});

defineTour('maintenance form', async ({ page, capture }) => {
  const rider = await createAccount();
  const bike = await createBike(rider, { model: 'CB 300F Twister', currentKm: 18_420 });
  await createEntry(rider, bike, { date: getDateBefore(100), km: 15_000 });
  await openApp(page, rider);
  await tap(page, 'Manutenção');
  await tap(page, 'Óleo', 'checkbox');
  await fillField(page, 'Quilometragem', '14.200');
  await fillField(page, 'Custo', '89,90');
  await tap(page, 'Anexar');
  await capture('attach-menu');
  await chooseFiles(page, 'Escolher arquivo', [
    createPdfFile('nota-oleo.pdf'),
    createImageFile('foto.png'),
  ]);
  await page.getByRole('button', { name: 'Abrir foto.jpg' }).waitFor();
  await capture('entry-form');
  await tap(page, 'Salvar');
  await findText(page, 'Km menor que').waitFor();
  await capture('entry-form-conflict');
});

defineTour('garage unavailable', async ({ page, capture }) => {
  const { promise: requestReceived, resolve } = createDeferred();
  await page.route('**/bikes', resolve, { times: 1 });
  await openApp(page, await createAccount());
  const route = await requestReceived;
  await capture('garage-loading', { isLoading: true });
  await page.route('**/bikes', (retry) => retry.abort());
  await route.abort();
  await capture('garage-error');
});

function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}
