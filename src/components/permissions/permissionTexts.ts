import type { PermissionName, PermissionStatus } from '../../device';
import type { IconName } from '../ui';

interface PermissionText {
  label: string;
  icon: IconName;
  /** Shown before the system prompt. */
  explanation: { title: string; message: string };
  refusal: { title: string; message: string };
}

export const PERMISSION_TEXTS: Record<PermissionName, PermissionText> = {
  location: {
    label: 'Location',
    icon: 'crosshairs-gps',
    explanation: {
      title: 'Use your location?',
      message:
        'Swathline needs your precise location to record your track and point you to a field. While you record or share your position, it keeps going with the screen off.',
    },
    refusal: {
      title: 'Location is off',
      message:
        'Recording, Direct to and position sharing need it. Allow location for Swathline in settings.',
    },
  },
  camera: {
    label: 'Camera',
    icon: 'camera-outline',
    explanation: {
      title: 'Use your camera?',
      message: 'Photos you take are added to the application record.',
    },
    refusal: {
      title: 'Camera is off',
      message:
        'You can save the record without photos, or allow the camera for Swathline in settings.',
    },
  },
  notifications: {
    label: 'Job alerts',
    icon: 'bell-outline',
    explanation: {
      title: 'Get job alerts?',
      message:
        'Hear about new, changed and canceled jobs while Swathline runs behind another app.',
    },
    refusal: {
      title: 'Job alerts are off',
      message: 'Allow notifications for Swathline in settings to get them.',
    },
  },
};

export type PermissionProblem = Exclude<PermissionStatus, 'granted'>;

export function describePermissionProblem(
  name: PermissionName,
  problem: PermissionProblem,
) {
  if (problem === 'approximate') {
    return {
      title: 'Precise location is off',
      message:
        'An approximate position is too rough to record a track. Turn on precise location for Swathline in settings.',
    };
  }
  if (name === 'location' && problem === 'unavailable') {
    return {
      title: 'Location services are off',
      message: 'Turn on location for this device in settings.',
    };
  }
  return PERMISSION_TEXTS[name].refusal;
}
