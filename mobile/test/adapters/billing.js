export default function createBilling() {
  return {};
}
