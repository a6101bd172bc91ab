export default function createNotifications() {
  return {};
}
