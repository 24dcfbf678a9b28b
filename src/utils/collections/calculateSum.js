export function calculateSum(values) {
  return values.reduce((sum, value) => sum + value, 0);
}
