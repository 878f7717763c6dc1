export * from './jobDetails';
