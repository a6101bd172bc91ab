export default function createPermissions() {
  return { requestCamera: jest.fn(async () => true), openSettings: jest.fn() };
}
