/** react-native-iap logs each rejection, which would otherwise fail the test. */
export function silenceIapErrors() {
  const logError = console.error;
  jest.spyOn(console, 'error').mockImplementation((prefix, ...details) => {
    if (prefix !== '[RN-IAP]') {
      logError(prefix, ...details);
    }
  });
}
