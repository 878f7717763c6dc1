import type { DeviceAdapters } from '../device';
import { createRequiredContext } from './createRequiredContext';

export const [DeviceAdaptersContext, useDeviceAdapters] =
  createRequiredContext<DeviceAdapters>('DeviceAdaptersContext');
