import HapticFeedback from 'react-native-haptic-feedback';

const FEEDBACK_TYPE_BY_KIND = {
  selection: 'selection',
  success: 'notificationSuccess',
  error: 'notificationError',
};

export const haptics = {
  playHaptic: (kind) => HapticFeedback.trigger(FEEDBACK_TYPE_BY_KIND[kind]),
};
