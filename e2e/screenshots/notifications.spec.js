const { callApi, createAccount, createBike } = require('../support/api');
const { findText, tap } = require('../support/app');
const { openLiveApp, requestBooking, setBookingStatus } = require('../support/notifications');
const { createPartner } = require('../support/partners');
const { defineTour } = require('../support/screenshots');

defineTour('notifications', async ({ page, capture }) => {
  const rider = await createAccount();
  const owner = await createPartner();
  const booking = await requestBooking(rider, await createBike(rider), owner);
  await page.addInitScript(() => localStorage.setItem('permission:notifications', 'undetermined'));
  await openLiveApp(page, rider);
  await tap(page, 'Notificações');
  await capture('notifications-empty');
  await tap(page, 'Permitir');
  await tap(page, 'Continuar');

  await setBookingStatus(owner, booking, 'confirmed');
  const [oldest] = (await callApi(rider, 'GET /notifications')).items;
  await callApi(rider, `POST /notifications/${oldest.id}/read`);
  await setBookingStatus(owner, booking, 'in_progress');
  await setBookingStatus(owner, booking, 'ready');
  await findText(page, '2 não lidas').waitFor();
  await page.getByTestId('system-notification').waitFor({ state: 'detached' });
  await capture('notifications');
  await tap(page, 'Voltar');
  await capture('notifications-bell');
});
