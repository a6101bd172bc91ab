export default function createMaps() {
  return {};
}
