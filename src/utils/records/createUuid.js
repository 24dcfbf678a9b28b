/** Creates a version 4 UUID. Hermes has no crypto API, and record ids are not secrets. */
export function createUuid() {
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, symbol => {
    const randomDigit = Math.floor(Math.random() * 16);
    const digit = symbol === 'x' ? randomDigit : 8 + (randomDigit % 4);
    return digit.toString(16);
  });
}
