export const PROFILE = { id: 'user-1', cityCode: 3550308, city: 'São Paulo', state: 'SP' };
export const SAO_PAULO = { code: 3550308, name: 'São Paulo', state: 'SP', lat: -23.5, lng: -46.6 };
export const SANTOS = { code: 3548500, name: 'Santos', state: 'SP', lat: -23.9, lng: -46.3 };

export const FAST_ROUTE = {
  distanceKm: 181.2,
  minutes: 145,
  polyline: '_p~iF~ps|U_ulLnnqC',
  hasToll: true,
  hasFerry: false,
};
export const SHORT_ROUTE = {
  distanceKm: 176,
  minutes: 180,
  polyline: '_p~iF~ps|U_ulLnnqC_mqNvxq`@',
  hasToll: false,
  hasFerry: false,
};

export const TRIP = {
  id: 'trip-1',
  origin: { lat: -23.5, lng: -46.6, cityName: 'São Paulo, SP', isCity: false },
  dest: { lat: -23.9, lng: -46.3, cityName: 'Santos, SP', isCity: true },
  chosenRoute: FAST_ROUTE,
  avoidsTolls: true,
  avoidsHighways: false,
  at: '2026-06-10T15:00:00Z',
};

export function buildCheckin(fields) {
  return {
    id: 'checkin-1',
    lat: -23.9,
    lng: -46.3,
    cityName: 'Santos, SP',
    isCity: true,
    caption: 'Pôr do sol',
    at: '2026-06-10T15:00:00Z',
    date: '2026-06-10',
    photo: {
      id: 'photo-1',
      kind: 'image',
      name: 'check-in.jpg',
      path: '/media/photo-1',
      thumbnailPath: '/media/photo-1/thumbnail',
    },
    ...fields,
  };
}

export const UPGRADE_RESULT = {
  budgetBand: 'up_to_300',
  ridingStyle: 'touring',
  generatedAt: '2026-06-10T15:00:00Z',
  suggestions: [
    { title: 'Top case', reason: 'Dry luggage.', priceBandBRL: 'R$ 250', searchQuery: 'baú cg' },
  ],
};
