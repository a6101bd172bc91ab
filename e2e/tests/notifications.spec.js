const { callApi, createBike } = require('../support/api');
const { expect, findText, openApp, tap, test } = require('../support/app');
const { openLiveApp, requestBooking, setBookingStatus } = require('../support/notifications');
const { createPartner } = require('../support/partners');

const findUnreadBell = (page) => page.getByRole('button', { name: 'Notificações, 1 não lida' });

async function arrangeBooking(rider) {
  const owner = await createPartner();
  const booking = await requestBooking(rider, await createBike(rider), owner);
  return { owner, booking, displayedCode: `${booking.code.slice(0, 3)}-${booking.code.slice(3)}` };
}

test('a tap on a push opens the booking', async ({ page, rider }) => {
  const { owner, booking, displayedCode } = await arrangeBooking(rider);
  await openLiveApp(page, rider);
  await setBookingStatus(owner, booking, 'confirmed');
  await page.getByTestId('system-notification').click();
  await expect(findText(page, `Código ${displayedCode}`)).toBeVisible();
});

test('a muted notification reaches the inbox without a push', async ({ page, rider }) => {
  const { owner, booking } = await arrangeBooking(rider);
  await callApi(rider, 'PATCH /me', { notifiesBookings: false });
  await openLiveApp(page, rider);
  await setBookingStatus(owner, booking, 'confirmed');
  await expect(findUnreadBell(page)).toBeVisible();
  expect(await page.evaluate(() => globalThis.deliveredPushes)).toEqual([]);
});

test('a change made while the app was closed waits in the inbox', async ({ page, rider }) => {
  const { owner, booking, displayedCode } = await arrangeBooking(rider);
  await setBookingStatus(owner, booking, 'confirmed');
  await openApp(page, rider);
  await findUnreadBell(page).click();
  await tap(page, /Não lida$/);
  await expect(findText(page, `Código ${displayedCode}`)).toBeVisible();
});

test('the app reconnects and fetches what it missed', async ({ page, rider }) => {
  const { owner, booking } = await arrangeBooking(rider);
  const sockets = [];
  // The first socket never reaches the server, so it misses the event.
  await page.routeWebSocket(/\/events$/, (socket) => {
    if (sockets.push(socket) > 1) socket.connectToServer();
  });
  await openApp(page, rider);
  await findText(page, '1 moto').waitFor();
  await setBookingStatus(owner, booking, 'confirmed');
  await sockets[0].close();
  await expect(findUnreadBell(page)).toBeVisible();
});

test('revoking the session returns the open app to sign-in', async ({ page, rider }) => {
  await openLiveApp(page, rider);
  await callApi(rider, 'POST /auth/logout');
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toBeVisible();
});
