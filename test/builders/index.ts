export * from './buildBoundary';
export * from './defaults';
export * from './inputs';
export * from './mutations';
export * from './rows';
