const { callApi, createBike, createEntry, getDateBefore } = require('../support/api');
const { expect, fillField, findText, openApp, tap, test } = require('../support/app');
const { createBooking } = require('../support/bookings');
const { createFill, openReport, readSharedFile, submitFill } = require('../support/costs');
const { blockApi, unblockApi } = require('../support/offline');
const { createPartner } = require('../support/partners');

async function openBikeLink(page, rider, linkName) {
  await openApp(page, rider);
  await tap(page, /CG 160/);
  await tap(page, linkName);
}

/** Creates a bike with one interval of 420 km on 12 L, which cost R$ 84. */
async function createBikeWithInterval(rider) {
  const bike = await createBike(rider, { currentKm: 10_000 });
  await createFill(rider, bike, { date: getDateBefore(40) });
  await createFill(rider, bike, {
    date: getDateBefore(20),
    km: 10_150,
    litres: '5',
    totalBRL: '35',
    isFullTank: false,
  });
  await createFill(rider, bike, { km: 10_420, litres: '7', totalBRL: '49' });
  return bike;
}

test('full, partial and full fills from the garage give 35.0 km/L', async ({ page, rider }) => {
  await createBike(rider, { currentKm: 10_000 });
  await openApp(page, rider);
  for (const fill of [
    { km: '10.000', litres: '11', total: '66' },
    { km: '10.150', litres: '5', total: '30', isPartial: true },
    { km: '10.420', litres: '7', total: '42' },
  ]) {
    await tap(page, 'Abastecer');
    await submitFill(page, fill);
  }
  await expect(findText(page, 'a moto fez 35,0 km/L')).toBeVisible();
  await expect(findText(page, '10.420 km')).toBeVisible();
});

test('a back-dated fill recomputes the consumption', async ({ page, rider }) => {
  await createBikeWithInterval(rider);
  await openBikeLink(page, rider, /^Abastecimentos/);
  await tap(page, 'Registrar abastecimento');
  await fillField(page, 'Data', getDateBefore(10));
  await submitFill(page, { km: '10.300', litres: '2', total: '14', isPartial: true });
  await expect(page.getByRole('button', { name: /7\sL.*30,0\skm\/L/ })).toBeVisible();
});

test('an edit recomputes the consumption', async ({ page, rider }) => {
  await createBikeWithInterval(rider);
  await openBikeLink(page, rider, /^Abastecimentos/);
  await tap(page, /Parcial/);
  await fillField(page, 'Litros', '3,5');
  await tap(page, 'Salvar');
  await expect(page.getByRole('button', { name: /7\sL.*40,0\skm\/L/ })).toBeVisible();
});

test('a deletion recomputes the consumption', async ({ page, rider }) => {
  await createBikeWithInterval(rider);
  await openBikeLink(page, rider, /^Abastecimentos/);
  await tap(page, /Parcial/);
  await tap(page, 'Excluir abastecimento');
  await tap(page, 'Excluir');
  await expect(page.getByRole('button', { name: /7\sL.*60,0\skm\/L/ })).toBeVisible();
});

test('a fill saved offline survives a restart and is sent once', async ({ page, rider }) => {
  const bike = await createBike(rider);
  await openApp(page, rider);
  await tap(page, 'Abastecer');
  await blockApi(page);
  await submitFill(page, { km: '5.200', litres: '8', total: '50' });
  await expect(findText(page, 'Salvo no celular')).toBeVisible();
  await expect(findText(page, '5.200 km')).toBeVisible();

  await page.reload();
  await unblockApi(page);
  const listFills = async () => (await callApi(rider, `GET /bikes/${bike.id}/fills`)).items;
  await expect.poll(listFills, { timeout: 30_000 }).toMatchObject([{ km: 5200, litres: '8.000' }]);
});

test('costs show the known components and name the missing one', async ({ page, rider }) => {
  const bike = await createBikeWithInterval(rider);
  await createEntry(rider, bike, { km: 10_420, costBRL: '126.00' });
  await openBikeLink(page, rider, /^Custos/);
  await expect(findText(page, 'R$ 0,20')).toBeVisible();
  await expect(findText(page, 'R$ 0,30')).toBeVisible();
  await expect(findText(page, 'escolha o modelo na tabela FIPE')).toBeVisible();
  await expect(page.getByRole('radio', { name: /R\$\s175,00/, checked: true })).toBeVisible();
});

test('the report marks only the entry that a workshop recorded', async ({ page, rider }) => {
  const bike = await createBike(rider);
  await createEntry(rider, bike, { type: 'chain', date: getDateBefore(9), km: 4000 });
  await createBooking(rider, bike, await createPartner(), 'completed');
  await openBikeLink(page, rider, /^Relatório de venda/);
  const report = await openReport(page);
  await expect(report.locator('tbody tr')).toHaveCount(2);
  await expect(report.locator('tr', { hasText: 'Verificado' })).toContainText('5.000 km');
});

test('markup in notes stays text in the report', async ({ page, rider }) => {
  await createEntry(rider, await createBike(rider), { notes: '<b>x</b> =1+1' });
  await openBikeLink(page, rider, /^Relatório de venda/);
  await expect((await openReport(page)).locator('tbody')).toContainText('<b>x</b> =1+1');
});

test('a formula in notes stays text in the CSV', async ({ page, rider }) => {
  await createEntry(rider, await createBike(rider), { costBRL: '89.90', notes: '=1+1' });
  await openBikeLink(page, rider, /^Relatório de venda/);
  const csv = await readSharedFile(page, /^Exportar manutenções/);
  expect(csv).toContain(";5000;Óleo;89,90;;Não;'=1+1\r\n");
});
