const { callApi, createBike, createEntry, getDateBefore } = require('../support/api');
const { chooseFiles, expect, fillField, findText, openApp, tap, test } = require('../support/app');
const { createImageFile, createPdfFile } = require('../support/files');

const formatDate = (date) => date.split('-').reverse().join('/');

async function listEntries(rider, bike) {
  return (await callApi(rider, `GET /bikes/${bike.id}/maintenance`)).items;
}

test('acceptance 2: a back-dated entry keeps the km and changes the score', async ({
  page,
  rider,
}) => {
  const bike = await createBike(rider, { currentKm: 5000 });
  await createEntry(rider, bike, { type: 'chain', date: getDateBefore(10), km: 4800 });
  await openApp(page, rider);
  await expect(page.getByRole('img', { name: 'Saúde: 100 de 100' })).toBeVisible();
  await tap(page, 'Manutenção');
  await tap(page, 'Óleo', 'checkbox');
  await fillField(page, 'Data', formatDate(getDateBefore(200)));
  await fillField(page, 'Quilometragem', '4.000');
  await tap(page, 'Salvar');

  await expect(page.getByRole('img', { name: 'Saúde: 85 de 100' })).toBeVisible();
  await expect(findText(page, '5.000 km')).toBeVisible();
  expect((await listEntries(rider, bike)).map((entry) => entry.km)).toEqual([4800, 4000]);
});

test('acceptance 3: two PDFs and a photo open from the entry', async ({ page, rider }) => {
  const pdfs = [createPdfFile('nota-1.pdf'), createPdfFile('nota-2.pdf')];
  await createBike(rider);
  await openApp(page, rider);
  await tap(page, /CG 160/);
  await tap(page, 'Manutenção', 'tab');
  await tap(page, 'Registrar manutenção');
  await tap(page, 'Óleo', 'checkbox');
  await tap(page, 'Anexar');
  await chooseFiles(page, 'Escolher arquivo', pdfs);
  await tap(page, 'Anexar');
  await chooseFiles(page, 'Escolher da galeria', [createImageFile('foto.png')]);
  await findText(page, '3 de 10').waitFor();
  await tap(page, 'Salvar');
  await tap(page, /^Óleo.*3 anexos/);

  for (const pdf of pdfs) {
    await tap(page, `Abrir ${pdf.name}`);
    const frame = page.getByTitle(pdf.name);
    const content = await frame.evaluate(async ({ src }) => (await fetch(src)).text());
    expect(content).toBe(pdf.buffer.toString());
    await tap(page, 'Voltar');
  }
  await tap(page, 'Abrir foto.jpg');
  await expect(page.getByRole('img', { name: 'foto.jpg' })).toHaveJSProperty('naturalHeight', 1080);
});

test('acceptance 4: twelve quotes give twelve points and the projection', async ({
  page,
  rider,
}) => {
  await openApp(page, rider);
  await tap(page, 'Adicionar moto');
  await tap(page, /^Marca, modelo e ano/);
  await tap(page, 'Honda');
  await fillField(page, 'Buscar modelo', 'cb300');
  await tap(page, 'CB 300F Twister Flex');
  await tap(page, /^2024/);
  await fillField(page, 'Km atual', '8000');
  await tap(page, 'Salvar');

  const chart = page.getByRole('img', { name: /Gráfico com 12 cotações/ });
  await expect(chart.locator('circle')).toHaveCount(12);
  const [bike] = (await callApi(rider, 'GET /bikes')).items;
  const history = await callApi(rider, `GET /fipe/quotes?fipeCode=${bike.fipeCode}&year=2024`);
  const values = history.items.map((quote) => Number(quote.valueBRL));
  const changes = values.slice(1).map((value, index) => value / values[index] - 1);
  const monthlyRate = changes.reduce((sum, change) => sum + change) / changes.length;
  const expected = Math.round(values.at(-1) * (1 + monthlyRate) ** 12).toLocaleString('pt-BR');
  await expect(findText(page, `R$ ${expected}`)).toBeVisible();
});

test('an oil change takes three taps from the garage', async ({ page, rider }) => {
  const bike = await createBike(rider);
  await openApp(page, rider);
  await tap(page, 'Manutenção');
  await tap(page, 'Óleo', 'checkbox');
  await tap(page, 'Salvar');

  await expect
    .poll(() => listEntries(rider, bike))
    .toMatchObject([{ type: 'oil', date: getDateBefore(0), km: 5000 }]);
});

test('a picked date does not shift when the entry is saved again', async ({ page, rider }) => {
  const bike = await createBike(rider);
  await createEntry(rider, bike);
  await openApp(page, rider);
  await tap(page, /CG 160/);
  await tap(page, 'Manutenção', 'tab');
  await tap(page, /^Óleo/);
  await tap(page, 'Editar');
  await tap(page, 'Abrir calendário');
  await page.locator('input[type=date]').fill('2026-03-01');
  await tap(page, 'Confirmar');
  await tap(page, 'Salvar');
  for (const cost of ['1,00', '2,00']) {
    await tap(page, 'Editar');
    await fillField(page, 'Custo', cost);
    await tap(page, 'Salvar');
  }

  await expect
    .poll(() => listEntries(rider, bike))
    .toMatchObject([{ date: '2026-03-01', costBRL: '2.00' }]);
});

test('a deleted bike leaves the garage', async ({ page, rider }) => {
  await createBike(rider);
  await openApp(page, rider);
  await tap(page, /CG 160/);
  await tap(page, 'Mais opções');
  await tap(page, 'Excluir moto');
  await findText(page, 'Excluir CG 160?').waitFor();
  await tap(page, 'Excluir moto');

  await expect(findText(page, '0 motos')).toBeVisible();
});
