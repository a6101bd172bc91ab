const { readFile } = require('node:fs/promises');

const { callApi } = require('../support/api');
const { expect, fillField, findText, openApp, tap, test } = require('../support/app');
const { addMember, createClub } = require('../support/clubs');
const { advanceClockTo, allowNotifications, formatDateAfter } = require('../support/reminders');
const { createRide, createTrip, openRides } = require('../support/rides');
const { openTripPlanner } = require('../support/travel');

async function exportGpx(page) {
  const pendingDownload = page.waitForEvent('download');
  await tap(page, 'Exportar GPX');
  const download = await pendingDownload;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

test('the admin posts a ride whose notes stay text in its GPX', async ({ page, rider }) => {
  const club = await createClub(rider);
  await createTrip(rider);
  await openRides(page, rider, club.name);
  await tap(page, 'Marcar passeio');
  await fillField(page, 'Nome do passeio', 'Descida da serra');
  await fillField(page, 'Data', formatDateAfter(5));
  await fillField(page, 'Horário de saída', '0730');
  await fillField(page, 'Ponto de encontro', 'Posto da Imigrantes');
  await tap(page, /^Rota/);
  await tap(page, /^Santos, SP/);
  await fillField(page, 'Recados (opcional)', '<b>x</b> =1+1');
  await tap(page, 'Publicar passeio');
  await tap(page, /Descida da serra.*07:30/);

  expect((await exportGpx(page)).text).toContain('<desc>&lt;b&gt;x&lt;/b&gt; =1+1</desc>');
});

test('a member confirms, sees who is going and is reminded', async ({ page, rider }) => {
  const club = await createClub(rider);
  const member = await addMember(rider, club, { name: 'Marina Souza' });
  await createRide(rider, club);
  await allowNotifications(page);
  await page.clock.install();
  await openRides(page, member, club.name);
  await tap(page, /Café na serra/);
  await tap(page, 'Confirmar presença');
  await expect(findText(page, 'Marina Souza (você)')).toBeVisible();
  await page.getByRole('button', { name: 'Não vou mais', disabled: false }).waitFor();
  await tap(page, 'Voltar');

  await advanceClockTo(page, 2, '19:30');
  await page.getByTestId('system-notification').click();

  await expect(findText(page, 'Quem vai')).toBeVisible();
});

test('the admin cancels a ride', async ({ page, rider }) => {
  const club = await createClub(rider);
  await createRide(rider, club);
  await openRides(page, rider, club.name);
  await tap(page, /Café na serra/);
  await tap(page, 'Mais opções');
  await tap(page, 'Cancelar passeio');
  await findText(page, 'Cancelar o passeio?').waitFor();
  await tap(page, 'Cancelar passeio');

  await expect(findText(page, 'Nenhum passeio marcado')).toBeVisible();
  expect((await callApi(rider, 'GET /me/rides')).items).toEqual([]);
});

test('a saved trip exports as GPX', async ({ page, rider }) => {
  await createTrip(rider);
  await openApp(page, rider);
  await openTripPlanner(page);
  await tap(page, /^Santos, SP/);

  const { name, text } = await exportGpx(page);

  expect(name).toBe('guidao-santos-sp.gpx');
  expect(text.match(/<trkpt /g)).toHaveLength(2);
});
