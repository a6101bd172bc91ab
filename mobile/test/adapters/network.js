export default function createNetwork() {
  return {};
}
