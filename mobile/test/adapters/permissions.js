/** Every permission is granted. Override getStatus and request for another state. */
export default function createPermissions() {
  return {
    getStatus: jest.fn(async () => 'granted'),
    request: jest.fn(async () => 'granted'),
    openSettings: jest.fn(async () => {}),
  };
}
