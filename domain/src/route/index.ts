export * from './orderByShortestRoute';
export * from './proposeRouteOrder';
