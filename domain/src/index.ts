export * from './api';
export * from './geometry';
export * from './model';
export * from './mutations';
export * from './tiles';
export * from './tracks';
