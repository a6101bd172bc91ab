const { callApi, createAccount } = require('../support/api');
const { fillField, findText, openApp, tap } = require('../support/app');
const { createOperator, fillApplication, openPartnerSettings } = require('../support/partners');
const { defineTour, signInToSeed } = require('../support/screenshots');

const RIO_BRANCO_CODE = 1200401;

defineTour('workshops', async ({ page, capture }) => {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: -23.563, longitude: -46.657 });
  await openApp(page, await createAccount());
  await tap(page, 'Oficinas', 'tab');
  await findText(page, 'Ponto Morto Motos').waitFor();
  await capture('workshops');
  await tap(page, /^Ponto Morto Motos/);
  await capture('partner-detail');
  await findText(page, 'Onde fica').evaluate((node) => node.scrollIntoView({ block: 'center' }));
  await capture('partner-detail-hours');
});

defineTour('partner application', async ({ page, capture }) => {
  const owner = await createAccount({ cityCode: RIO_BRANCO_CODE });
  await openApp(page, owner);
  await tap(page, 'Oficinas', 'tab');
  await capture('workshops-empty');
  await tap(page, /Tem uma oficina/);
  await capture('application-intro');
  await tap(page, 'Cadastrar minha oficina');
  await tap(page, 'Enviar para análise');
  await capture('application-errors');
  await fillApplication(page, 'Oficina Linha do Equador', 'Macapá, AP');
  await capture('application-position');
  await tap(page, 'Enviar para análise');
  await findText(page, 'Recebemos seu cadastro').waitFor();
  await capture('application-pending');
  const { id } = await callApi(owner, 'GET /me/partner');
  const decisionRoute = `PUT /operator/partners/${id}/status`;
  await callApi(await createOperator(), decisionRoute, { status: 'approved' });
  await findText(page, 'Sua oficina está no mapa').waitFor();
  await capture('application-approved');
});

defineTour('partner settings', async ({ page, capture }) => {
  async function visitEditor(label, name) {
    await tap(page, label);
    await capture(name);
    await tap(page, 'Voltar');
  }

  await openApp(page, await signInToSeed('oficina'));
  await findText(page, 'Painel da oficina').waitFor();
  await capture('console-entry');
  await openPartnerSettings(page);
  await capture('partner-settings');
  await visitEditor(/^Perfil/, 'partner-profile-form');
  await visitEditor(/^Horários/, 'partner-hours-form');
  await visitEditor(/^Folgas/, 'partner-closures');
  await visitEditor(/^Benefício/, 'partner-benefit-form');
  await visitEditor(/^Equipe/, 'partner-staff');
  await tap(page, /^Serviços/);
  await capture('partner-services');
  await visitEditor(/^Revisão completa/, 'partner-service-form');
});

defineTour('operator console', async ({ page, capture }) => {
  await openApp(page, await createOperator());
  await tap(page, /^Painel de operação/);
  await capture('operator-console');
  await tap(page, /^Parceiros/);
  await capture('operator-partners');
  await tap(page, /^Motos do Vale/);
  await capture('operator-partner');
  await tap(page, 'Recusar');
  await fillField(page, 'Motivo', 'O CNPJ informado está baixado.');
  await capture('operator-rejection');
});
