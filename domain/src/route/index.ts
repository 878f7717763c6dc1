export * from './describeDirectCourse';
export * from './orderByShortestRoute';
export * from './proposeRouteOrder';
