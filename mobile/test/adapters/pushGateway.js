export default function createPushGateway() {
  return {};
}
