import { decode } from '@mapbox/polyline';

/** Returns the `{ lat, lng }` points of a TripRoute. */
export default function decodeRoute(route) {
  return decode(route.polyline).map(([lat, lng]) => ({ lat, lng }));
}
