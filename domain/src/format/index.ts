export * from './dates';
export * from './durations';
export * from './formatByteCount';
export * from './formatWind';
export * from './labels';
export * from './numbers';
export { toFraction } from './toFraction';
export * from './typedNumber';
export * from './wallClock';
