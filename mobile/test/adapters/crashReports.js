export default function createCrashReports() {
  return {};
}
