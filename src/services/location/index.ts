export * from './LocationWatcher';
export * from './locationState';
