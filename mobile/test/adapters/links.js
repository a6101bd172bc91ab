export default function createLinks() {
  return { openUrl: jest.fn(async () => {}), openInBrowser: jest.fn(async () => {}) };
}
