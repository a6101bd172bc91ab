const { randomUUID } = require('node:crypto');

const { callApi, createAccount, createBike } = require('../support/api');
const { chooseFiles, expect, fillField, findText, openApp, tap, test } = require('../support/app');
const { createImageFile } = require('../support/files');
const {
  chooseCity,
  createApplicant,
  createOperator,
  createPartner,
  fillApplication,
  openPartnerAsOperator,
  openPartnerSettings,
} = require('../support/partners');

// No test or seed puts a partner near this city.
const RIO_BRANCO_CODE = 1200401;

const createName = () => `Oficina ${randomUUID().slice(0, 8)}`;

async function openSecondApp(browser, account) {
  const page = await browser.newPage();
  await openApp(page, account);
  return page;
}

test('a new workshop applies, is approved, sets its hours and takes a booking', async ({
  page,
  browser,
  rider,
}) => {
  test.slow();
  const name = createName();

  await test.step('the owner applies', async () => {
    await openApp(page, await createAccount({ cityCode: RIO_BRANCO_CODE }));
    await tap(page, 'Oficinas', 'tab');
    await tap(page, /Tem uma oficina/);
    await tap(page, 'Cadastrar minha oficina');
    await fillApplication(page, name, 'Boa Vista, RR');
    await tap(page, 'Enviar para análise');
    await expect(findText(page, 'Recebemos seu cadastro')).toBeVisible();
  });

  await test.step('an operator approves', async () => {
    const operatorPage = await openSecondApp(browser, await createOperator());
    await openPartnerAsOperator(operatorPage, name);
    await tap(operatorPage, 'Aprovar');
    await tap(operatorPage, 'Confirmar');
    await expect(findText(page, 'Sua oficina está no mapa')).toBeVisible();
    await operatorPage.close();
  });

  await test.step('the owner sets the hours and a service', async () => {
    await tap(page, /^Definir horários/);
    await fillField(page, 'Segunda: Abre', '0700');
    await tap(page, 'Repetir até sexta');
    await tap(page, 'Salvar');
    await tap(page, /^Cadastrar um serviço/);
    await fillField(page, 'Nome do serviço', 'Troca de vela');
    await fillField(page, 'Preço', '45,50');
    await tap(page, 'Salvar');
    await tap(page, 'Abrir painel da oficina');
  });

  await createBike(rider);
  const riderPage = await openSecondApp(browser, rider);
  await test.step('a rider books', async () => {
    await tap(riderPage, 'Oficinas', 'tab');
    await tap(riderPage, 'Onde buscar');
    await tap(riderPage, 'Escolher uma cidade');
    await chooseCity(riderPage, 'Boa Vista, RR');
    await tap(riderPage, new RegExp(name));
    await expect(findText(riderPage, '07:00 – 18:00')).toBeVisible();
    await tap(riderPage, 'Agendar');
    await riderPage
      .getByRole('radio', { name: /^\d\d:\d\d$/ })
      .last()
      .click();
    await tap(riderPage, /^Agendar · /);
    await expect(findText(riderPage, 'Aguardando a resposta da oficina')).toBeVisible();
  });

  await test.step('the owner confirms', async () => {
    await tap(page, /^Pedidos/, 'tab');
    await tap(page, /^Confirmar/);
    await expect(findText(page, 'Tudo respondido')).toBeVisible();
    const { items } = await callApi(rider, 'GET /me/open-bookings');
    expect(items).toMatchObject([{ status: 'confirmed', priceBRL: '45.50' }]);
  });
  await riderPage.close();
});

test('a rejected applicant is told the reason', async ({ page }) => {
  const applicant = await createApplicant();
  await openApp(page, await createOperator());
  await openPartnerAsOperator(page, applicant.partner.name);
  await tap(page, 'Recusar');
  await fillField(page, 'Motivo', 'CNPJ baixado');
  await tap(page, 'Recusar cadastro');
  await expect(findText(page, 'Cadastro recusado')).toBeVisible();
  expect(await callApi(applicant, 'GET /me/partner')).toMatchObject({
    status: 'rejected',
    statusReason: 'CNPJ baixado',
  });
});

test('a photo that the owner adds is on the public page', async ({ page }) => {
  await openApp(page, await createPartner());
  await openPartnerSettings(page);
  await tap(page, /^Fotos/);
  await tap(page, 'Adicionar foto');
  await chooseFiles(page, 'Escolher da galeria', [createImageFile('fachada.png')]);
  await page.getByRole('button', { name: 'Abrir fachada.jpg' }).waitFor();
  await tap(page, 'Salvar');
  await tap(page, 'Ver como os pilotos veem');
  await expect(page.getByRole('button', { name: 'Abrir foto 1 de 1' })).toBeVisible();
});

test('the app reopens in the console', async ({ page }) => {
  await openApp(page, await createPartner());
  await tap(page, /^Painel da oficina/);
  await findText(page, 'A confirmar').waitFor();
  await page.reload();
  await expect(findText(page, 'A confirmar')).toBeVisible();
});

test.describe('with the location permission', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: -10.2, longitude: -48.3 } });

  test('the distance is from the device', async ({ page, rider }) => {
    const location = { address: 'Quadra 1', cityCode: 1721000, lat: -10.218, lng: -48.3 };
    await createPartner({ location });
    await openApp(page, rider);
    await tap(page, 'Oficinas', 'tab');
    await expect(findText(page, /Novo · 2,0.km/)).toBeVisible();
  });
});
