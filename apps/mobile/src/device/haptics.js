import { trigger } from 'react-native-haptic-feedback';

const FEEDBACK_TYPES = { light: 'impactLight', medium: 'impactMedium', heavy: 'impactHeavy' };

export default {
  /** @param {'light' | 'medium' | 'heavy'} strength */
  triggerImpact(strength) {
    // The user turns haptics on and off in the app, so Android's ringer mode does not apply.
    trigger(FEEDBACK_TYPES[strength], { ignoreAndroidSystemSettings: true });
  },
};
