export * from './importColumns';
export * from './nameImportedFields';
