export default function SessionRenewal() {
  return null;
}
