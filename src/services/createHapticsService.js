import { trigger } from 'react-native-haptic-feedback';

export function createHapticsService() {
  return {
    triggerStep: () => trigger('selection'),
    triggerSuccess: () => trigger('notificationSuccess'),
    triggerError: () => trigger('notificationError'),
  };
}
