export default function createDocumentWriter() {
  return { cssPageMargin: '40pt', writePdf: jest.fn(async ({ name }) => `file:///cache/${name}`) };
}
