export * from './applyMutation';
export * from './executeMutation';
export * from './getJobNotices';
export * from './getMergeTimestamp';
export * from './jobProgress';
export * from './permissions';
export type {
  Actor,
  EntityQuery,
  EntityStore,
  MutationContext,
  MutationResult,
} from './types';
