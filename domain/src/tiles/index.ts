export * from './offlineArea';
export * from './planRouteTiles';
export * from './tileCatalog';
export * from './tileGrid';
