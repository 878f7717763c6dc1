export * from './computeDayTotals';
export * from './dayProgress';
export * from './describeEntryRestrictions';
export * from './describeNearbyHazard';
export * from './jobAcknowledgement';
export * from './jobActions';
export * from './jobDetails';
export * from './jobPlanning';
