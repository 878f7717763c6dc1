import { authRoutes } from './auth';
import { authLinkPageRoutes } from './authLinkPages';
import { exportRoutes } from './exports';
import { importRoutes } from './imports';
import { photoRoutes } from './photos';
import { positionRoutes } from './positions';
import { recordRoutes } from './records';
import { syncRoutes } from './sync';
import { systemRoutes } from './system';
import { tileRoutes } from './tiles';
import { trackRoutes } from './tracks';
import type { RoutePlugin } from './types';

export const ROUTE_PLUGINS: readonly RoutePlugin[] = [
  authRoutes,
  authLinkPageRoutes,
  exportRoutes,
  importRoutes,
  photoRoutes,
  positionRoutes,
  recordRoutes,
  syncRoutes,
  systemRoutes,
  tileRoutes,
  trackRoutes,
];
