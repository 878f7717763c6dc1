import { createJobNotifier } from './createJobNotifier';
import { createMemberCore, type MemberOptions } from './createMemberCore';
import { combineServices } from './memberLifecycle';

/** The composition root of a signed-in member. Only the session manager calls `lifecycle`. */
export async function createMemberServices(options: MemberOptions) {
  const { core, coreService } = await createMemberCore(options);
  return {
    ...core,
    lifecycle: combineServices(
      [coreService, createJobNotifier(core)],
      core.adapters.errorLog,
    ),
  };
}

export type MemberServices = Awaited<ReturnType<typeof createMemberServices>>;
