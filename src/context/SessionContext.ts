import type { Member, Operation } from '@swathline/domain';
import { useStore } from 'zustand';
import type { AppServices } from '../services/createAppServices';
import type { MemberServices } from '../services/createMemberServices';
import type { SessionState } from '../services/session/SessionManager';
import { createRequiredContext } from './createRequiredContext';

export const [AppServicesContext, useAppServices] =
  createRequiredContext<AppServices>('AppServicesContext');

export const [MemberServicesContext, useMemberServices] =
  createRequiredContext<MemberServices>('MemberServicesContext');

export const [CurrentMemberContext, useCurrentMember] =
  createRequiredContext<Member>('CurrentMemberContext');

export const [OperationContext, useOperation] =
  createRequiredContext<Operation>('OperationContext');

export function useSession(): SessionState {
  return useStore(useAppServices().sessionManager.store);
}
