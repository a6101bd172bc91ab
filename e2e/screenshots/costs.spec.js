const path = require('node:path');

const { createAccount, createBike, createEntry } = require('../support/api');
const { expect, fillField, findText, openApp, tap, test } = require('../support/app');
const { createBooking } = require('../support/bookings');
const { createEntries, openReport, submitFill } = require('../support/costs');
const { createPartner } = require('../support/partners');
const { defineTour, signInToSeed } = require('../support/screenshots');

const REPORT_DIRECTORY = path.join(__dirname, '..', 'output', 'reports');
// CSS pixels between the margins of an A4 page.
const PAGE_HEIGHT = 1016;

async function printReport(page, name) {
  const report = await openReport(page);
  await report.pdf({ path: path.join(REPORT_DIRECTORY, `${name}.pdf`), preferCSSPageSize: true });
  return report;
}

defineTour('costs', async ({ page, capture }) => {
  await openApp(page, await signInToSeed('viagens'));
  await findText(page, 'Abastecer').waitFor();
  await capture('costs-garage');
  await tap(page, /XTZ 250/);
  await findText(page, 'Relatório de venda').scrollIntoViewIfNeeded();
  await capture('costs-links');
  await tap(page, /^Custos/);
  await capture('costs');
  await tap(page, 'Mês anterior');
  await findText(page, 'Seguro e impostos').scrollIntoViewIfNeeded();
  await capture('costs-chart');
  await tap(page, /Ver abastecimentos/);
  await findText(page, 'Parcial').waitFor();
  // The list ends with the skeleton of its next page.
  await capture('fuel-log', { isLoading: true });
  await tap(page, 'Voltar');
  await tap(page, 'Voltar');
  await tap(page, /^Relatório de venda/);
  await capture('resale-report');
  await printReport(page, 'sample');
});

defineTour('costs of a new bike', async ({ page, capture }) => {
  const rider = await createAccount();
  await createBike(rider);
  await openApp(page, rider);
  await tap(page, /CG 160/);
  await tap(page, /^Custos/);
  await capture('costs-empty');
  await tap(page, /Ver abastecimentos/);
  await capture('fuel-empty');
  await tap(page, 'Registrar abastecimento');
  await fillField(page, 'Litros', '8,5');
  await fillField(page, 'Total pago', '53,47');
  await capture('fuel-form');
  await page.context().setOffline(true);
  await submitFill(page, { km: '5.200', litres: '8,5', total: '53,47' });
  await findText(page, 'Aguardando envio').waitFor();
  await capture('fuel-queued');
});

for (const entryCount of [0, 3, 300]) {
  test(`report with ${entryCount} entries`, async ({ page, rider }) => {
    const bike = await createBike(rider, { currentKm: 48_000, plate: 'ABC1D23', colour: 'red' });
    if (entryCount > 0) {
      await createEntries(rider, bike, entryCount - 2);
      await createEntry(rider, bike, { type: 'other', notes: `<b>x</b> =1+1 ${'w'.repeat(90)}` });
      await createBooking(rider, bike, await createPartner(), 'completed');
    }
    await openApp(page, rider);
    await tap(page, /CG 160/);
    await tap(page, /^Relatório de venda/);
    await tap(page, 'Mostrar custos', 'switch');
    await tap(page, 'Mostrar placa', 'switch');
    const report = await printReport(page, `${entryCount}-entries`);
    await expect(report.locator('tbody tr')).toHaveCount(entryCount);
    for (const section of await report.locator('.entries').all()) {
      expect(await section.evaluate((element) => element.offsetHeight)).toBeLessThan(PAGE_HEIGHT);
    }
  });
}
