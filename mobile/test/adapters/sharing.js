export default function createSharing() {
  return {};
}
