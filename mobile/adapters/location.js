import { Accuracy, getCurrentPositionAsync, getLastKnownPositionAsync } from 'expo-location';

const TIMEOUT_MS = 12_000;
const LAST_POSITION_LIMITS = { maxAge: 2 * 60 * 1000, requiredAccuracy: 200 };

/** getCurrentPositionAsync has no timeout option, and indoors it may never settle. */
async function requestPosition() {
  let timer;
  const timeout = new Promise((_resolve, reject) => {
    const message = `No position within timeout=${TIMEOUT_MS} ms.`;
    timer = setTimeout(() => reject(new Error(message)), TIMEOUT_MS);
  });
  try {
    return await Promise.race([getCurrentPositionAsync({ accuracy: Accuracy.Balanced }), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

export default {
  /** Resolves to `{ lat, lng }`. Rejects without the permission, location services or a fix. */
  async getPosition() {
    const { coords } =
      (await getLastKnownPositionAsync(LAST_POSITION_LIMITS)) ?? (await requestPosition());
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
