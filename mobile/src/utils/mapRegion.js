const BRAZIL = { latitude: -14.5, longitude: -53, latitudeDelta: 40, longitudeDelta: 40 };
const MIN_DELTA = 0.012;
const MARGIN_FACTOR = 1.45;
const KM_PER_DEGREE = 111.2;

/** Returns the react-native-maps region that shows `focus` if given, otherwise all the content. */
export function computeMapRegion({ focus, markers = [], polylines = [], userPosition }) {
  if (focus) {
    const delta = focus.spanKm / KM_PER_DEGREE;
    return { ...convertToCoordinate(focus), latitudeDelta: delta, longitudeDelta: delta };
  }
  const points = [...markers, ...polylines.flatMap((line) => line.points)];
  if (userPosition) points.push(userPosition);
  if (points.length === 0) return BRAZIL;
  const [latitude, latitudeDelta] = measureRange(points.map((point) => point.lat));
  const [longitude, longitudeDelta] = measureRange(points.map((point) => point.lng));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

export function convertToCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

/** Returns [centre, span]. Math.min(...values) would overflow the stack on a long route. */
function measureRange(values) {
  const minimum = values.reduce((first, second) => Math.min(first, second));
  const maximum = values.reduce((first, second) => Math.max(first, second));
  return [(minimum + maximum) / 2, Math.max((maximum - minimum) * MARGIN_FACTOR, MIN_DELTA)];
}
