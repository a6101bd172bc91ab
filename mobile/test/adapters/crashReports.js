export default function createCrashReports() {
  return { reportError: jest.fn() };
}
