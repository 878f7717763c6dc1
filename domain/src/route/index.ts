export * from './orderByShortestRoute';
