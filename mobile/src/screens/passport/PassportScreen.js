export default function PassportScreen() {
  return null;
}
