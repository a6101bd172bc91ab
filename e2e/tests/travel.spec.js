const fs = require('node:fs');

const { callApi, createBike } = require('../support/api');
const { expect, findText, openApp, tap, test } = require('../support/app');
const { blockApi, dropResponses, unblockApi } = require('../support/offline');
const { chooseCity, fillCheckin, openCheckinForm, openTripPlanner } = require('../support/travel');

const listItems = async (rider, path) => (await callApi(rider, `GET ${path}`)).items;
const findShareButton = (page) => page.getByRole('button', { name: 'Compartilhar' });

function measureImage(page, buffer) {
  return page.evaluate(async (base64) => {
    const blob = await (await fetch(`data:image/jpeg;base64,${base64}`)).blob();
    const { width, height } = await globalThis.createImageBitmap(blob);
    return [width, height];
  }, buffer.toString('base64'));
}

/** Returns a 4000 x 3000 JPEG with EXIF orientation 6. Upright, its top half is white. */
async function createRotatedPhoto(page) {
  const base64 = await page.evaluate(() => {
    const canvas = globalThis.document.createElement('canvas');
    Object.assign(canvas, { width: 4000, height: 3000 });
    const context = canvas.getContext('2d');
    context.fillStyle = 'white';
    context.fillRect(0, 0, 2000, 3000);
    return canvas.toDataURL('image/jpeg').split(',')[1];
  });
  const jpeg = Buffer.from(base64, 'base64');
  const exifSegment = Buffer.from(
    'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
    'hex',
  );
  const buffer = Buffer.concat([jpeg.subarray(0, 2), exifSegment, jpeg.subarray(2)]);
  return { name: 'foto.jpg', mimeType: 'image/jpeg', buffer };
}

/** Returns whether the top-left, top-right and bottom-left corners of an image are white. */
function readCorners(page, buffer) {
  return page.evaluate(async (base64) => {
    const blob = await (await fetch(`data:image/jpeg;base64,${base64}`)).blob();
    const context = new globalThis.OffscreenCanvas(10, 10).getContext('2d');
    context.drawImage(await globalThis.createImageBitmap(blob), 0, 0, 10, 10);
    const isWhite = (x, y) => context.getImageData(x, y, 1, 1).data[0] > 127;
    return [isWhite(0, 0), isWhite(9, 0), isWhite(0, 9)];
  }, buffer.toString('base64'));
}

async function sharePhoto(page) {
  const download = page.waitForEvent('download');
  await findShareButton(page).click();
  return fs.readFileSync(await (await download).path());
}

async function planTrip(page, rider) {
  await openApp(page, rider);
  await openTripPlanner(page);
  await chooseCity(page, /^Origem/, 'Campinas, SP');
  await chooseCity(page, /^Destino/, 'Santos, SP');
}

test('acceptance 11: an offline check-in is queued, then uploads and becomes shareable', async ({
  page,
  context,
  rider,
}) => {
  await openApp(page, rider);
  await openCheckinForm(page);
  await findText(page, 'São Paulo, SP').waitFor();
  await context.setOffline(true);
  await fillCheckin(page, 'Sem sinal na serra');
  await tap(page, 'Salvar');
  await expect(findText(page, 'Guardado no celular')).toBeVisible();
  await expect(findShareButton(page)).toBeDisabled();
  expect(await listItems(rider, '/checkins')).toEqual([]);

  await context.setOffline(false);
  expect(await measureImage(page, await sharePhoto(page))).toEqual([1080, 1350]);
  expect(await listItems(rider, '/checkins')).toMatchObject([{ caption: 'Sem sinal na serra' }]);
});

test('a photo with EXIF orientation 6 is saved upright', async ({ page, rider }) => {
  await openApp(page, rider);
  await openCheckinForm(page);
  await fillCheckin(page, '', await createRotatedPhoto(page));
  await tap(page, 'Salvar');
  expect(await readCorners(page, await sharePhoto(page))).toEqual([true, true, false]);
});

test('a queued check-in uploads after a restart', async ({ page, rider }) => {
  await openApp(page, rider);
  await openCheckinForm(page);
  await fillCheckin(page, 'Antes de reiniciar');
  await blockApi(page);
  await tap(page, 'Salvar');
  await findText(page, 'Guardado no celular').waitFor();
  // A reload revokes the blob URLs of the picked and cropped photos, as clearing the cache does.
  await page.reload();
  await findText(page, 'Garagem').waitFor();
  await unblockApi(page);
  await expect.poll(() => listItems(rider, '/checkins'), { timeout: 40_000 }).toHaveLength(1);
});

test('a dropped response gives one check-in and 5 points', async ({ page, rider }) => {
  await openApp(page, rider);
  await openCheckinForm(page);
  await fillCheckin(page, 'Uma vez só');
  const counts = await dropResponses(page, '*/checkins', (requestNumber) => requestNumber === 1);
  await tap(page, 'Salvar');
  await expect(findShareButton(page)).toBeEnabled({ timeout: 40_000 });
  expect(counts).toEqual({ sentCount: 2, droppedCount: 1 });
  expect(await listItems(rider, '/checkins')).toHaveLength(1);
  expect((await callApi(rider, 'GET /passport')).points).toBe(5);
});

test('acceptance 12: up to 3 routes are listed, and choosing one saves the trip', async ({
  page,
  rider,
}) => {
  await planTrip(page, rider);
  await expect(page.getByRole('radio')).toHaveCount(3);
  await tap(page, /sem pedágio/, 'radio');
  await tap(page, 'Iniciar');
  await expect(page.getByRole('button', { name: 'Waze' })).toBeVisible();
  expect(await listItems(rider, '/trips')).toMatchObject([
    {
      origin: { cityName: 'Campinas, SP' },
      dest: { cityName: 'Santos, SP' },
      chosenRoute: { hasToll: false },
    },
  ]);
});

test('a saved trip opens offline after a restart', async ({ page, rider }) => {
  await planTrip(page, rider);
  await tap(page, 'Iniciar');
  await page.waitForFunction(
    (key) => globalThis.localStorage.getItem(key)?.includes('chosenRoute'),
    `cache:${rider.user.id}`,
  );
  await blockApi(page);
  await page.reload();
  await openTripPlanner(page);
  await tap(page, /Santos, SP/);
  await expect(page.getByRole('button', { name: 'Waze' })).toBeVisible();
});

test('upgrade ideas fit the bike and use one request', async ({ page, rider }) => {
  await createBike(rider);
  await openApp(page, rider);
  await tap(page, /CG 160/);
  await tap(page, /Ideias de upgrade/);
  await tap(page, 'Gerar ideias');
  await expect(findText(page, 'Restam 9 de 10 pedidos hoje')).toBeVisible();
  await expect(page.getByRole('link', { name: /em Mercado Livre$/ })).toHaveCount(4);
});
