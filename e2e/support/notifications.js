const { callApi } = require('./api');
const { openApp } = require('./app');

/** Opens the app, and waits until the server has accepted its WebSocket. */
async function openLiveApp(page, account) {
  const accepted = page
    .waitForEvent('websocket', { timeout: 60_000 })
    .then((socket) => socket.waitForEvent('framereceived'));
  await openApp(page, account);
  await accepted;
}

/** Books the first slot of a later day, dayCount days from the first one in the calendar. */
async function requestBooking(account, bike, owner, dayCount = 2) {
  const serviceId = owner.service.id;
  const { days } = await callApi(account, `GET /services/${serviceId}/slots`);
  const slotStart = days[dayCount].slots[20];
  return callApi(account, 'POST /bookings', { bikeId: bike.id, serviceId, slotStart });
}

function setBookingStatus(owner, booking, status) {
  return callApi(owner, `POST /queue/bookings/${booking.id}/status`, { status });
}

module.exports = { openLiveApp, requestBooking, setBookingStatus };
