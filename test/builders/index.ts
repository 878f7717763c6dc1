export * from './buildBoundary';
export * from './buildJobScenario';
export * from './createMemoryStore';
export * from './defaults';
export * from './inputs';
export * from './mutations';
export * from './rows';
