export * from './fieldFiles';
export * from './routeFiles';
export * from './trackFiles';
