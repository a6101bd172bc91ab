const { randomUUID } = require('node:crypto');

const { callApi, createAccount } = require('./api');
const { fillField, tap } = require('./app');
const { signInToSeed } = require('./screenshots');

const SAO_PAULO = { address: 'Rua de Teste, 100', cityCode: 3550308, lat: -23.5505, lng: -46.6333 };

/** Resolves to `{ token, user }` of an operator. No API route grants the role. */
function createOperator() {
  return signInToSeed('operador');
}

function buildDailyHours(opensHour, closesHour) {
  return Array.from({ length: 7 }, (_, weekday) => ({
    weekday,
    opensMin: opensHour * 60,
    closesMin: closesHour * 60,
  }));
}

/** Resolves to a new account with `partner`, its pending application. */
async function createApplicant(fields) {
  const owner = await createAccount({ name: 'Responsável de Teste' });
  const partner = await callApi(owner, 'PUT /me/partner/application', {
    name: `Oficina ${randomUUID().slice(0, 6)}`,
    category: 'workshop',
    cnpj: '11222333000181',
    phone: '1130000000',
    location: SAO_PAULO,
    ...fields,
  });
  return { ...owner, partner };
}

/**
 * Resolves to the owner's `{ token, user, partner, service }`. The partner is approved and always
 * open. `service` overrides the fields of its oil change; `fields` go to PATCH /me/partner.
 */
async function createPartner({ service, ...fields } = {}) {
  const owner = await createApplicant();
  const decisionRoute = `PUT /operator/partners/${owner.partner.id}/status`;
  await callApi(await createOperator(), decisionRoute, { status: 'approved' });
  await callApi(owner, 'PATCH /me/partner', { weeklyHours: buildDailyHours(0, 24), ...fields });
  const partner = await callApi(owner, `PUT /me/partner/services/${randomUUID()}`, {
    name: 'Troca de óleo',
    priceBRL: '120.00',
    durationMin: 60,
    maintenanceTypes: ['oil'],
    ...service,
  });
  return { ...owner, partner, service: partner.services[0] };
}

/** Chooses `label`, such as "Recife, PE", in the open city picker. */
async function chooseCity(page, label) {
  await fillField(page, 'Buscar cidade', label);
  await tap(page, label);
}

async function fillApplication(page, name, cityLabel) {
  await fillField(page, 'Nome do estabelecimento', name);
  await fillField(page, 'CNPJ', '12abc34501de35');
  await fillField(page, 'Telefone', '9532220000');
  await fillField(page, 'Endereço', 'Rua de Teste, 100, Centro');
  await tap(page, /^Cidade/);
  await chooseCity(page, cityLabel);
  await page.getByTestId('map').filter({ visible: true }).click();
}

/** Starts from the garage of an operator. */
async function openPartnerAsOperator(page, name) {
  await tap(page, /^Painel de operação/);
  await tap(page, /^Parceiros/);
  await fillField(page, 'Buscar por nome, cidade ou CNPJ', name);
  await tap(page, new RegExp(name));
}

/** Starts from the garage of an owner. */
async function openPartnerSettings(page) {
  await tap(page, /^Painel da oficina/);
  await tap(page, 'Ajustes da oficina');
}

module.exports = {
  chooseCity,
  createApplicant,
  createOperator,
  createPartner,
  fillApplication,
  openPartnerAsOperator,
  openPartnerSettings,
};
