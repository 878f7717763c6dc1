import { createJobNotifier } from './createJobNotifier';
import { createMemberCore, type MemberOptions } from './createMemberCore';
import { combineServices } from './memberLifecycle';
import { MapTiles } from './tiles/MapTiles';

/** The composition root of a signed-in member. Only the session manager calls `lifecycle`. */
export async function createMemberServices(options: MemberOptions) {
  const { core, coreService } = await createMemberCore(options);
  const mapTiles = new MapTiles(core);
  return {
    ...core,
    mapTiles,
    lifecycle: combineServices(
      [coreService, createJobNotifier(core), mapTiles],
      core.adapters.errorLog,
    ),
  };
}

export type MemberServices = Awaited<ReturnType<typeof createMemberServices>>;
