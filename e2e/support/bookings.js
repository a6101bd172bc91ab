const { callApi } = require('./api');

const WORK_STATUSES = ['confirmed', 'in_progress', 'ready', 'completed'];

/** Resolves to the open slots of the owner's service on the day after tomorrow. */
async function listSlots(account, owner) {
  return (await callApi(account, `GET /services/${owner.service.id}/slots`)).days[2].slots;
}

/** Books the first slot of listSlots, and advances the booking to `status`. */
async function createBooking(rider, bike, owner, status = 'requested') {
  const [slotStart] = await listSlots(rider, owner);
  const body = { bikeId: bike.id, serviceId: owner.service.id, slotStart };
  let booking = await callApi(rider, 'POST /bookings', body);
  const route = `POST /queue/bookings/${booking.id}`;
  for (const nextStatus of WORK_STATUSES.slice(0, WORK_STATUSES.indexOf(status) + 1)) {
    booking = await (nextStatus === 'completed'
      ? callApi(owner, `${route}/complete`, { finalPriceBRL: '120.00', km: bike.currentKm })
      : callApi(owner, `${route}/status`, { status: nextStatus }));
  }
  return booking;
}

module.exports = { createBooking, listSlots };
