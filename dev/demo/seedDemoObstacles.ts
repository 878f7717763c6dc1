import {
  addCalendarDays,
  getCalendarDate,
  METERS_PER_FOOT,
} from '@swathline/domain';
import type { ServiceContext } from '../../server/src/context';
import { findCatalogDate } from '../../server/src/repositories/obstacleCatalog';
import { importObstacles } from '../../server/src/services/importObstacles';
import {
  convertGridToLonLat,
  GROUND_ELEVATION_M,
  type GridPoint,
} from './sectionGrid';
import type { SeedContext } from './SeedContext';

const FILE_AGE_DAYS = 20;

/** Fictional. */
const DEMO_OBSTACLES: [type: string, heightAglFt: number, point: GridPoint][] =
  [
    ['TOWER', 345, [3.06, 2.94]],
    ['ELEVATOR', 142, [-0.94, 1.06]],
    ['MET', 197, [5.04, 0.46]],
    ['WINDMILL', 489, [1.5, -2.04]],
  ];

/** Keeps an obstacle file that was imported into the development database. */
export async function seedDemoObstacles(
  context: ServiceContext,
  { nowMs, operation }: SeedContext,
): Promise<void> {
  if (await findCatalogDate(context.database)) {
    return;
  }
  await importObstacles(context, async consumeBatch => {
    await consumeBatch(
      DEMO_OBSTACLES.map(([type, heightAglFt, point], index) => ({
        obstacleNo: `99-00000${index + 1}`,
        type,
        point: convertGridToLonLat(point),
        heightAglFt,
        heightAmslFt:
          Math.round(GROUND_ELEVATION_M / METERS_PER_FOOT) + heightAglFt,
        lighting: heightAglFt < 200 ? 'N' : 'R',
      })),
    );
    return {
      obstacleCount: DEMO_OBSTACLES.length,
      fileDate: addCalendarDays(
        getCalendarDate(nowMs, operation.timezone),
        -FILE_AGE_DAYS,
      ),
    };
  });
}
