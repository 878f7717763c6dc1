export * from './createLocalProjection';
export * from './geodesic';
export type { PlanarPoint } from './planar';
export * from './units';
export * from './validateBoundary';
