import i18n from '../i18n';

// A place is a PlacePublic of the API, or one that the rider has just chosen: a city (with
// `cityCode`), the current position (with `isCurrentPosition`) or a map pin.

/** `city` is a CityPublic. Its coordinates may be absent. */
export function buildCityPlace({ code, name, state, lat, lng }) {
  return { cityCode: code, cityName: `${name}, ${state}`, isCity: true, lat, lng };
}

/** Returns the PlaceInput of the API. */
export function buildPlaceInput({ cityCode, lat, lng }) {
  return cityCode ? { cityCode } : { lat, lng };
}

export function formatPlace({ isCity, isCurrentPosition, cityName, lat, lng }) {
  if (isCity) return cityName;
  if (isCurrentPosition) return i18n.t('trips.place.currentPosition');
  if (cityName) return i18n.t('trips.place.near', { cityName });
  return i18n.t('trips.place.pin', { coordinates: `${lat.toFixed(3)}, ${lng.toFixed(3)}` });
}
