function createHexDigits(digitCount) {
  return Math.floor(Math.random() * 16 ** digitCount)
    .toString(16)
    .padStart(digitCount, '0');
}

/** Creates a version 4 UUID. Hermes has no crypto API, and record ids are not secrets. */
export function createUuid() {
  const variantDigit = '89ab'[Math.floor(Math.random() * 4)];
  return [
    createHexDigits(8),
    createHexDigits(4),
    `4${createHexDigits(3)}`,
    variantDigit + createHexDigits(3),
    createHexDigits(12),
  ].join('-');
}
