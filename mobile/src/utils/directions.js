// The points are `{ lat, lng }`. The navigation apps compute their own route.

function encodePoint({ lat, lng }) {
  return encodeURIComponent(`${lat},${lng}`);
}

export function buildWazeUrl(destination) {
  return `https://waze.com/ul?ll=${encodePoint(destination)}&navigate=yes`;
}

/** Without `origin`, the route starts at the position of the device. */
export function buildGoogleMapsUrl(destination, origin) {
  const originParameter = origin ? `&origin=${encodePoint(origin)}` : '';
  return `https://www.google.com/maps/dir/?api=1${originParameter}&destination=${encodePoint(destination)}&travelmode=two-wheeler`;
}
