export default function ConsoleEntry() {
  return null;
}
