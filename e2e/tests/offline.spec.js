const { API_URL } = require('../ports');
const {
  callApi,
  createAccount,
  createBike,
  createEntry,
  getDateBefore,
} = require('../support/api');
const { expect, fillField, findText, openApp, tap, test } = require('../support/app');
const {
  blockApi,
  closeApp,
  dropResponses,
  PDF_FILES,
  saveEntryWithFiles,
  unblockApi,
} = require('../support/offline');

const EXPECTED_ENTRIES = [
  { attachments: [{ name: 'nota-1.pdf' }, { name: 'nota-2.pdf' }, { name: 'foto.jpg' }] },
];
const RETRY_TIMEOUT = { timeout: 60_000 };

async function listEntries(rider, bike) {
  return (await callApi(rider, `GET /bikes/${bike.id}/maintenance`)).items;
}

/** Resolves to the rider's bike, once its entry waits in the queue and the API is still blocked. */
async function queueEntry(page, rider) {
  const bike = await createBike(rider);
  await openApp(page, rider);
  await findText(page, 'CG 160').waitFor();
  await blockApi(page);
  await saveEntryWithFiles(page);
  return bike;
}

async function startOnline(page) {
  await unblockApi(page);
  await page.goto('/');
}

function storeSession(page, { token, user }) {
  const session = JSON.stringify({ version: 1, token, userId: user.id });
  return page.evaluate((text) => localStorage.setItem('secure:session', text), session);
}

async function waitForEmptyQueue(page) {
  const countItems = () =>
    Object.keys(localStorage).filter((key) => key.startsWith('queue:')).length;
  await expect.poll(() => page.evaluate(countItems), RETRY_TIMEOUT).toBe(0);
}

test('an offline entry with files survives a restart and arrives intact', async ({
  page,
  rider,
}) => {
  const bike = await queueEntry(page, rider);
  await page.reload();
  await findText(page, '1 registro para enviar').waitFor();
  await unblockApi(page);
  await waitForEmptyQueue(page);

  const entries = await listEntries(rider, bike);
  expect(entries).toMatchObject(EXPECTED_ENTRIES);
  const headers = { Authorization: `Bearer ${rider.token}` };
  const download = await fetch(API_URL + entries[0].attachments[1].path, { headers });
  expect(await download.text()).toBe(PDF_FILES[1].buffer.toString());
});

test('the entry arrives once when the first response of every step is dropped', async ({
  page,
  rider,
}) => {
  const bike = await queueEntry(page, rider);
  await closeApp(page);
  await unblockApi(page);
  const counts = await dropResponses(page, `${API_URL}/*`, (number) => number % 2 === 1);
  await page.goto('/');
  await waitForEmptyQueue(page);

  expect(counts).toEqual({ sentCount: 8, droppedCount: 4 });
  expect(await listEntries(rider, bike)).toMatchObject(EXPECTED_ENTRIES);
});

test('the entry waits through an expired token', async ({ page, rider }) => {
  const bike = await queueEntry(page, rider);
  await closeApp(page);
  await storeSession(page, { ...rider, token: 'expired' });
  await startOnline(page);
  await findText(page, /sessão/).waitFor();
  await storeSession(page, rider);
  await page.reload();
  await waitForEmptyQueue(page);

  expect(await listEntries(rider, bike)).toMatchObject(EXPECTED_ENTRIES);
});

test('a second user on the phone neither sees nor sends the entry', async ({ page, rider }) => {
  await queueEntry(page, rider);
  await closeApp(page);
  await storeSession(page, await createAccount());
  const postUrls = [];
  page.on('request', (request) => request.method() === 'POST' && postUrls.push(request.url()));
  await startOnline(page);
  await findText(page, '0 motos').waitFor();

  await expect(findText(page, /para enviar/)).toBeHidden();
  expect(postUrls.filter((url) => /\/(media|maintenance)$/.test(url))).toEqual([]);
});

test('an edit after a dropped response reaches the server', async ({ page, rider }) => {
  const bike = await createBike(rider);
  await openApp(page, rider);
  let isDropping = true;
  await dropResponses(page, `${API_URL}/bikes/*/maintenance`, () => isDropping);
  await saveEntryWithFiles(page);
  await tap(page, /1 registro para enviar/);
  await tap(page, 'Editar');
  await fillField(page, 'Custo', '120');
  isDropping = false;
  await tap(page, 'Salvar');
  await findText(page, 'Tudo enviado').waitFor();

  await expect
    .poll(() => listEntries(rider, bike))
    .toMatchObject([{ ...EXPECTED_ENTRIES[0], costBRL: '120.00' }]);
});

test('online, a km conflict shows in the form and queues nothing', async ({ page, rider }) => {
  const bike = await createBike(rider);
  await createEntry(rider, bike, { date: getDateBefore(10) });
  await openApp(page, rider);
  await tap(page, 'Manutenção');
  await tap(page, 'Óleo', 'checkbox');
  await fillField(page, 'Quilometragem', '4.000');
  await tap(page, 'Salvar');

  await expect(findText(page, /^Km menor que o registro de/)).toBeVisible();
  await waitForEmptyQueue(page);
});

test('with the server stopped, the app shows the garage, entries and FIPE value', async ({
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
  const fipeLabel = await findText(page, /FIPE · \w{3}\/\d{4}/).textContent();
  const [bike] = (await callApi(rider, 'GET /bikes')).items;
  await createEntry(rider, bike, { costBRL: '77.70' });
  await tap(page, 'Manutenção', 'tab');
  await page.waitForFunction(
    (key) => localStorage.getItem(key)?.includes('"costBRL":"77.70","workshopName"'),
    `cache:${rider.user.id}`,
  );
  await blockApi(page);
  await page.reload();

  await tap(page, /CB 300F/);
  const value = Math.round(bike.fipeQuote.valueBRL).toLocaleString('pt-BR');
  await expect(findText(page, fipeLabel)).toBeVisible();
  await expect(findText(page, `R$ ${value}`)).toBeVisible();
  await tap(page, 'Manutenção', 'tab');
  await expect(page.getByRole('button', { name: /^Óleo.*77,70/ })).toBeVisible();
});
