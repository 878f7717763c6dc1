export * from './computeLoadPlan';
export * from './describeLoad';
export * from './getUpcomingMixes';
export { getRemainingAcres } from './recordedAcres';
export * from './types';
