export * from './InMemoryServer';
