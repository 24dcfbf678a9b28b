require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// A warning is a failure. A test that expects one replaces the console method with its own spy.
require('jest-fail-on-console')({
  // The test renderer has no native views, so the bottom sheet cannot get a handle to one.
  silenceMessage: message =>
    message.includes("Couldn't find the scrollable node handle id"),
});

// React's own frames fill the rest of a stack trace.
Error.stackTraceLimit = 15;
