import { createJobChangeTracker } from './createJobChangeTracker';
import { createJobNotifier } from './createJobNotifier';
import { createMemberCore, type MemberOptions } from './createMemberCore';
import { LocationWatcher } from './location';
import { combineServices } from './memberLifecycle';
import { createPositionCache } from './positions/createPositionCache';
import { PositionPublisher } from './positions/PositionPublisher';
import { TrackRecorder } from './recording/TrackRecorder';
import { createRecordFileCache } from './records/createRecordFileCache';
import { MapTiles } from './tiles/MapTiles';

/** The composition root of a signed-in member. Only the session manager calls `lifecycle`. */
export async function createMemberServices(options: MemberOptions) {
  const { core, coreService } = await createMemberCore(options);
  const locationWatcher = new LocationWatcher({
    ...core.adapters,
    permissionMonitor: core.permissionMonitor,
    onTick: core.runDueTimers,
  });
  const mapTiles = new MapTiles(core);
  const trackRecorder = new TrackRecorder(core, locationWatcher);
  const positionPublisher = new PositionPublisher(core, locationWatcher);
  const positionCache = createPositionCache(core);
  const jobChangeTracker = createJobChangeTracker(core);
  const recordFileCache = createRecordFileCache(core);
  return {
    ...core,
    jobChangeTracker,
    locationWatcher,
    mapTiles,
    positionCache,
    positionPublisher,
    recordFileCache,
    trackRecorder,
    lifecycle: combineServices(
      [
        coreService,
        locationWatcher,
        trackRecorder,
        positionPublisher,
        positionCache,
        createJobNotifier(core),
        jobChangeTracker,
        recordFileCache,
        mapTiles,
      ],
      core.adapters.errorLog,
    ),
  };
}

export type MemberServices = Awaited<ReturnType<typeof createMemberServices>>;
