const { createAccount, createBike } = require('../support/api');
const { findText, openApp, tap } = require('../support/app');
const { defineTour, signInToSeed } = require('../support/screenshots');
const { chooseCity, fillCheckin, openCheckinForm, openTripPlanner } = require('../support/travel');

defineTour('trips and check-ins', async ({ page, capture }) => {
  await openApp(page, await signInToSeed('piloto'));
  await openTripPlanner(page);
  await findText(page, 'Últimas viagens').waitFor();
  await capture('trip-planner-recent');
  await chooseCity(page, /^Destino/, 'Campos do Jordão, SP');
  await capture('trip-planner');
  await chooseCity(page, /^Destino/, 'Fernando de Noronha, PE');
  await capture('trip-planner-error');
  await tap(page, /^Destino/);
  await tap(page, 'Marcar no mapa');
  await page.mouse.click(150, 300);
  await capture('trip-pin');
  await tap(page, 'Usar este ponto');
  await tap(page, 'Viagens salvas');
  await capture('trips');
  await tap(page, /Ubatuba/);
  await capture('trip-detail');

  await page.reload();
  await tap(page, 'Passaporte', 'tab');
  await tap(page, /check-ins/i);
  await capture('checkins');
  await tap(page, /Campos do Jordão/);
  await capture('checkin-detail');
});

defineTour('first check-in and upgrade ideas', async ({ page, capture }) => {
  const account = await createAccount();
  await createBike(account, { model: 'CB 300F Twister', colour: 'red' });
  await openApp(page, account);
  await tap(page, /CB 300F/);
  await tap(page, /Ideias de upgrade/);
  await capture('upgrades-empty');
  await tap(page, 'Gerar ideias');
  await capture('upgrades');

  await page.reload();
  await openCheckinForm(page);
  await capture('checkin-form-empty');
  await fillCheckin(page, 'Fim de tarde na serra');
  await capture('checkin-form');
  await page.context().setOffline(true);
  await tap(page, 'Salvar');
  await findText(page, 'Guardado no celular').waitFor();
  await capture('checkin-queued');
});
