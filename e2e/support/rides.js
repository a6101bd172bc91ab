const { callApi, getDateBefore } = require('./api');
const { tap } = require('./app');
const { openCommunity } = require('./clubs');

const SANTOS_CODE = 3548500;

function createTrip(account) {
  return callApi(account, 'POST /trips', {
    origin: { cityCode: account.user.cityCode },
    dest: { cityCode: SANTOS_CODE },
    chosenRoute: { distanceKm: 72, minutes: 65, polyline: '~lvnCnmr{G~bnAo}y@' },
  });
}

/** Resolves to a ride that starts at 07:00 in 3 days. */
function createRide(admin, club) {
  return callApi(admin, `POST /clubs/${club.id}/rides`, {
    title: 'Café na serra',
    startsAt: `${getDateBefore(-3)}T07:00:00-03:00`,
    meetingPoint: 'Posto da Marginal',
  });
}

async function openRides(page, account, clubName) {
  await openCommunity(page, account);
  await tap(page, new RegExp(`^${clubName}`));
  await tap(page, /^Passeios/);
}

module.exports = { createRide, createTrip, openRides };
