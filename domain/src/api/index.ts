export * from './auth';
export * from './errors';
export * from './socket';
export * from './sync';
