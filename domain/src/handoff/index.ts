export * from './handoffApps';
