export * from './computeCoverage';
export * from './LiveCoverage';
export * from './splitTrack';
export * from './trackCodec';
export * from './trackLog';
