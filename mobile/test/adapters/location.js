export const DEVICE_POSITION = { lat: -23.561, lng: -46.656 };

export default function createLocation() {
  return { getPosition: jest.fn(async () => DEVICE_POSITION) };
}
