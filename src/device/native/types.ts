import type { DeviceInfo } from '../system';

export type PlatformName = DeviceInfo['platform'];
