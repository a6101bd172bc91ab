const fs = require('node:fs/promises');

const { callApi, createEntry, getDateBefore } = require('./api');
const { fillField, tap } = require('./app');

const ENTRY_TYPES = ['oil', 'chain', 'brakes', 'tyres', 'revision', 'other'];
const ENTRY_NOTES = ['', '10W-30 semissintético e filtro.', '', 'Limpeza e ajuste. '.repeat(12)];

function createFill(account, bike, fields) {
  return callApi(account, `POST /bikes/${bike.id}/fills`, {
    date: getDateBefore(0),
    km: bike.currentKm,
    litres: '10',
    totalBRL: '60.00',
    fuelType: 'gasoline',
    isFullTank: true,
    ...fields,
  });
}

/** Creates entryCount entries, 5 days and 100 km apart, before the bike's current km. */
async function createEntries(account, bike, entryCount) {
  for (let index = 1; index <= entryCount; index += 1) {
    await createEntry(account, bike, {
      type: ENTRY_TYPES[index % ENTRY_TYPES.length],
      date: getDateBefore(index * 5),
      km: bike.currentKm - index * 100,
      costBRL: `${40 + (index % 7) * 35}.90`,
      workshopName: index % 3 === 0 ? 'Oficina de Teste' : null,
      notes: ENTRY_NOTES[index % ENTRY_NOTES.length],
    });
  }
}

/** Fills and saves the open fuel form. */
async function submitFill(page, { km, litres, total, isPartial }) {
  await fillField(page, 'Km no painel', km);
  await fillField(page, 'Litros', litres);
  await fillField(page, 'Total pago', total);
  if (isPartial) await tap(page, 'Enchi o tanque', 'switch');
  await tap(page, 'Salvar');
}

/** Taps the control, and resolves to the text of the file that it shares. */
async function readSharedFile(page, controlName) {
  const download = page.waitForEvent('download');
  await tap(page, controlName);
  return fs.readFile(await (await download).path(), 'utf8');
}

/** The preview shares the report as HTML. Resolves to a new page that displays it. */
async function openReport(page) {
  const html = await readSharedFile(page, 'Compartilhar PDF');
  const reportPage = await page.context().newPage();
  await reportPage.setContent(html);
  return reportPage;
}

module.exports = { createEntries, createFill, openReport, readSharedFile, submitFill };
