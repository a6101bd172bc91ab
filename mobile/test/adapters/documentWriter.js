export default function createDocumentWriter() {
  return {};
}
