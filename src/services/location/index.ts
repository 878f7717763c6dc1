export * from './LocationService';
export * from './locationState';
