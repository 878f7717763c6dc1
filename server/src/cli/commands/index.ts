import type { CommandDefinition } from '../types';
import { defineCreateOperation } from './createOperation';
import { defineImportFields } from './importFields';
import { defineImportObstacles } from './importObstacles';
import { defineImportTrack } from './importTrack';
import { defineInviteMember } from './inviteMember';
import { defineListMembers } from './listMembers';
import { defineListOperations } from './listOperations';
import { defineRemoveMember } from './removeMember';
import { defineRevokeSessions } from './revokeSessions';
import { defineSetRole } from './setRole';
import { defineUpdateOperation } from './updateOperation';

/** In the order of the help text. */
export const COMMAND_DEFINITIONS: readonly CommandDefinition[] = [
  defineCreateOperation,
  defineUpdateOperation,
  defineListOperations,
  defineInviteMember,
  defineListMembers,
  defineSetRole,
  defineRemoveMember,
  defineRevokeSessions,
  defineImportFields,
  defineImportTrack,
  defineImportObstacles,
];
