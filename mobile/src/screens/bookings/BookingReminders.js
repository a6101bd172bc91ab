export default function BookingReminders() {
  return null;
}
