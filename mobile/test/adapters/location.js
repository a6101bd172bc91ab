export default function createLocation() {
  return {};
}
