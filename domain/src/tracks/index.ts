export * from './trackCodec';
export * from './trackLog';
