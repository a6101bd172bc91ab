const { API_URL } = require('../ports');
const { createAccount, createBike } = require('../support/api');
const { fillField, findText, openApp, tap } = require('../support/app');
const {
  decodeDisplayedCode,
  openScanner,
  scanCode,
  signIdentityCode,
  subscribeRider,
} = require('../support/identity');
const { requestBooking } = require('../support/notifications');
const { createPartner } = require('../support/partners');
const { defineTour, signInToSeed } = require('../support/screenshots');

defineTour('identity QR', async ({ page, capture }) => {
  await openApp(page, await signInToSeed('piloto'));
  await tap(page, 'Meu QR', 'tab');
  await decodeDisplayedCode(page);
  await capture('identity-qr');
  await tap(page, /^Trocar moto/);
  await capture('identity-bike-chooser');
  await tap(page, /^PCX/);
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.clock.setSystemTime(Date.now() + 25 * 60 * 60 * 1000);
  await findText(page, 'Conecte-se para atualizar').waitFor();
  await capture('identity-offline');
});

defineTour('identity QR without a bike', async ({ page, capture }) => {
  await openApp(page, await createAccount());
  await tap(page, 'Meu QR', 'tab');
  await capture('identity-empty');
});

defineTour('scanner', async ({ page, capture }) => {
  const owner = await createPartner({ benefitText: '10% de desconto na mão de obra' });
  const rider = await createAccount({ name: 'Mariana Albuquerque Demo' });
  const bike = await createBike(rider, { plate: 'RTA4F27', colour: 'red' });
  await subscribeRider(rider);
  await requestBooking(rider, bike, owner);

  await openApp(page, owner);
  await openScanner(page);
  await capture('scanner');
  await scanCode(page, await signIdentityCode(rider, bike, 180));
  await capture('scanner-expired');
  await scanCode(page, await signIdentityCode(rider, bike));
  await fillField(page, 'Valor do desconto (opcional)', '12,00');
  await capture('scan-result');
  await tap(page, 'Aplicar benefício');
  await findText(page, 'Benefício aplicado').waitFor();
  await capture('scan-benefit-applied');
  await tap(page, 'Concluir');

  await page.evaluate(() => localStorage.setItem('permission:camera', 'denied'));
  await tap(page, 'Ler QR do piloto');
  await capture('scanner-denied');
  await tap(page, 'Digitar código');
  await fillField(page, 'Código do agendamento', 'AAA-222');
  await tap(page, 'Buscar piloto');
  await findText(page, 'Nenhum agendamento em aberto com').waitFor();
  await capture('scanner-typed-code');
});
