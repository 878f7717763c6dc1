export * from './auth';
export * from './errors';
export * from './imports';
export * from './positions';
export * from './records';
export * from './socket';
export * from './sync';
