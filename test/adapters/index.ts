export * from './createHttpEndpoint';
export * from './createTestDevice';
export * from './faults';
export * from './ScriptedClock';
export * from './serverEndpoint';
