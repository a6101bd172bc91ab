export default function createScanner() {
  return {};
}
