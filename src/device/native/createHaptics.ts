import type HapticFeedback from 'react-native-haptic-feedback';
import type { Haptics } from '../system';

const FEEDBACK_TYPES = {
  tap: 'impactLight',
  toggle: 'impactHeavy',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export function createHaptics(
  hapticFeedback: Pick<typeof HapticFeedback, 'trigger'>,
): Haptics {
  return { playFeedback: kind => hapticFeedback.trigger(FEEDBACK_TYPES[kind]) };
}
