export default function createSockets() {
  return {};
}
