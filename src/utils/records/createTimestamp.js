export function createTimestamp() {
  return new Date().toISOString();
}
