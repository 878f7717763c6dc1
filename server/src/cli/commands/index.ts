import type { CommandDefinition } from '../types';

/** By command name, in the order of the help text. */
const COMMAND_LOADERS = new Map<string, () => Promise<CommandDefinition>>(
  Object.entries({
    'create-operation': async () =>
      (await import('./createOperation')).defineCreateOperation,
    'update-operation': async () =>
      (await import('./updateOperation')).defineUpdateOperation,
    'list-operations': async () =>
      (await import('./listOperations')).defineListOperations,
    'invite-member': async () =>
      (await import('./inviteMember')).defineInviteMember,
    'list-members': async () =>
      (await import('./listMembers')).defineListMembers,
    'set-role': async () => (await import('./setRole')).defineSetRole,
    'remove-member': async () =>
      (await import('./removeMember')).defineRemoveMember,
    'revoke-sessions': async () =>
      (await import('./revokeSessions')).defineRevokeSessions,
    'import-fields': async () =>
      (await import('./importFields')).defineImportFields,
    'import-track': async () =>
      (await import('./importTrack')).defineImportTrack,
    'import-obstacles': async () =>
      (await import('./importObstacles')).defineImportObstacles,
  }),
);

/** Loads only the command `name`, for a fast start. Any other `name` loads all, for the help text. */
export function loadCommandDefinitions(
  name = '',
): Promise<CommandDefinition[]> {
  const loader = COMMAND_LOADERS.get(name);
  const loaders = loader ? [loader] : [...COMMAND_LOADERS.values()];
  return Promise.all(loaders.map(loadCommand => loadCommand()));
}
