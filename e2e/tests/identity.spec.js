const { API_URL } = require('../ports');
const { callApi, createBike } = require('../support/api');
const { expect, fillField, findText, openApp, tap, test } = require('../support/app');
const {
  decodeDisplayedCode,
  openScanner,
  scanCode,
  subscribeRider,
} = require('../support/identity');
const { requestBooking } = require('../support/notifications');
const { createPartner } = require('../support/partners');

const MINUTE_MS = 60_000;

async function showIdentityCode(page, rider) {
  await openApp(page, rider);
  await tap(page, 'Meu QR', 'tab');
  return decodeDisplayedCode(page);
}

async function openStaffScanner(browser, owner) {
  const staffPage = await (await browser.newContext()).newPage();
  await openApp(staffPage, owner);
  await openScanner(staffPage);
  return staffPage;
}

function submitCode(owner, payload) {
  return callApi(owner, 'POST /scans/identity-code', { payload });
}

test('acceptance 5: a code shown 3 minutes ago is expired', async ({ page, browser, rider }) => {
  await createBike(rider);
  await showIdentityCode(page, rider);
  // The server's clock cannot advance, so the rider's screen returns to what it showed back then.
  await page.clock.setFixedTime(Date.now() - 3 * MINUTE_MS);
  const readAgeMs = async () => Date.now() - (await decodeDisplayedCode(page)).split(':')[4] * 1000;
  await expect.poll(readAgeMs, { timeout: 30_000 }).toBeGreaterThan(3 * MINUTE_MS);
  const payload = await decodeDisplayedCode(page);

  const staffPage = await openStaffScanner(browser, await createPartner());
  await scanCode(staffPage, payload);
  await expect(findText(staffPage, 'Código expirado, peça ao piloto para atualizar')).toBeVisible();
});

test('the server accepts the image that a phone with a wrong clock draws', async ({
  page,
  rider,
}) => {
  const owner = await createPartner();
  await createBike(rider, { plate: 'ABC1D23' });
  await page.clock.setSystemTime(Date.now() + 30 * MINUTE_MS);
  const scan = await submitCode(owner, await showIdentityCode(page, rider));
  expect(scan).toMatchObject({ rider: { name: rider.user.name }, bike: { plate: 'ABC1D23' } });
});

test('the code works after a restart without a connection', async ({ page, rider }) => {
  const owner = await createPartner();
  await createBike(rider);
  await openApp(page, rider);
  await page.waitForFunction(() => {
    const items = Object.values(localStorage).join();
    return items.includes('clockOffsetMs') && items.includes('CG 160');
  });
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();
  await tap(page, 'Meu QR', 'tab');
  const scan = await submitCode(owner, await decodeDisplayedCode(page));
  expect(scan.rider.name).toBe(rider.user.name);
});

test("staff scan a subscriber's code and apply the benefit", async ({ page, browser, rider }) => {
  const owner = await createPartner({ benefitText: '10% na mão de obra' });
  await createBike(rider);
  await subscribeRider(rider);
  const staffPage = await openStaffScanner(browser, owner);
  const payload = await showIdentityCode(page, rider);

  await scanCode(staffPage, payload);
  await fillField(staffPage, 'Valor do desconto (opcional)', '12,50');
  await staffPage.getByRole('button', { name: 'Aplicar benefício' }).dblclick();

  await expect(findText(staffPage, /Benefício aplicado · R\$\s12,50/)).toBeVisible();
  expect((await submitCode(owner, payload)).benefitStatus).toBe('used_today');
});

test('with the camera denied, staff type the booking code', async ({ page, rider }) => {
  const owner = await createPartner();
  const booking = await requestBooking(rider, await createBike(rider), owner);
  await page.addInitScript(() => localStorage.setItem('permission:camera', 'denied'));
  await openApp(page, owner);
  await openScanner(page);
  await tap(page, 'Digitar código');
  await fillField(page, 'Código do agendamento', booking.code.toLowerCase());
  await tap(page, 'Buscar piloto');
  await expect(findText(page, 'Piloto identificado')).toBeVisible();
  await expect(findText(page, rider.user.name)).toBeVisible();
});
