export default function createFileStore() {
  return {};
}
