export * from './auth';
export * from './errors';
export * from './positions';
export * from './records';
export * from './socket';
export * from './sync';
