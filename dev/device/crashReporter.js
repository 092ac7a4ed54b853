export function createFakeCrashReporter() {
  const errors = [];
  return { errors, start() {}, reportError: (error) => void errors.push(error) };
}
