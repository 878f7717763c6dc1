export * from './tileCatalog';
export * from './tileGrid';
