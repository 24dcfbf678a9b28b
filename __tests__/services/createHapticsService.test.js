import '../support/nativeModules/installNativeModules';
import { NativeModules } from 'react-native';
import { HapticFeedbackTypes } from 'react-native-haptic-feedback';
import { createHapticsService } from '../../src/services/createHapticsService';

test.each([
  ['triggerStep', HapticFeedbackTypes.selection],
  ['triggerSuccess', HapticFeedbackTypes.notificationSuccess],
  ['triggerError', HapticFeedbackTypes.notificationError],
])('%s plays %s, subject to the system settings', (methodName, type) => {
  createHapticsService()[methodName]();

  expect(NativeModules.RNHapticFeedback.trigger).toHaveBeenLastCalledWith(
    type,
    { enableVibrateFallback: false, ignoreAndroidSystemSettings: false },
  );
});
