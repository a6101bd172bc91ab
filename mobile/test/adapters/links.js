export default function createLinks() {
  return {};
}
