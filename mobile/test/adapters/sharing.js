export default function createSharing() {
  return {
    downloadFile: jest.fn(async ({ name }) => `file:///cache/${name}`),
    shareFile: jest.fn(async () => {}),
  };
}
