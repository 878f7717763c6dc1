export * from './api';
export * from './format';
export * from './geometry';
export * from './model';
export * from './mutations';
export * from './tiles';
export * from './tracks';
