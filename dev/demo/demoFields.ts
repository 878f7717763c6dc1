import type { HazardType } from '@swathline/domain';
import { range } from 'es-toolkit';
import type { GridPoint } from './sectionGrid';

export const CUSTOMER_ADDRESSES = {
  'Larkin Farms': '1408 Road 12, Alder Grove, NE',
  'Cedar Bend Ag': '22 Mill Street, Cedar Bend, NE',
  'Tallgrass Land': 'PO Box 310, Alder Grove, NE',
  'Novak Brothers': '905 Road K, Wheeler Siding, NE',
  'Ruiz Seed Co.': '77 Depot Avenue, Wheeler Siding, NE',
  'Hollis Family Trust': '2611 Road 8, Cedar Bend, NE',
};

interface DemoHazard {
  type: HazardType;
  point: GridPoint;
  note: string;
  heightFt?: number;
  line?: GridPoint[];
}

export interface DemoField {
  customer: keyof typeof CUSTOMER_ADDRESSES;
  /** Open rings: the outer one, then the holes. */
  rings: GridPoint[][];
  hazards?: DemoHazard[];
}

const ROAD_SETBACK_MI = 0.005;

function createRectangle(
  [west, south]: GridPoint,
  widthMi: number,
  heightMi: number,
): GridPoint[] {
  const [left, right] = [
    west + ROAD_SETBACK_MI,
    west + widthMi - ROAD_SETBACK_MI,
  ];
  const [bottom, top] = [
    south + ROAD_SETBACK_MI,
    south + heightMi - ROAD_SETBACK_MI,
  ];
  return [
    [left, bottom],
    [right, bottom],
    [right, top],
    [left, top],
  ];
}

function createPivot(
  center: GridPoint,
  sweepDeg = 360,
  radiusMi = 0.246,
): GridPoint[] {
  const arc = range(0, Math.min(sweepDeg + 1, 360), 6).map(
    (angleDeg): GridPoint => {
      const angleRad = (angleDeg * Math.PI) / 180;
      return [
        center[0] + radiusMi * Math.cos(angleRad),
        center[1] + radiusMi * Math.sin(angleRad),
      ];
    },
  );
  return sweepDeg < 360 ? [center, ...arc] : arc;
}

/** Parses "east,north east,north …". */
export function parseGridPoints(text: string): GridPoint[] {
  return text.split(' ').map(pair => pair.split(',').map(Number) as GridPoint);
}

function createPowerLine(
  start: GridPoint,
  end: GridPoint,
  heightFt: number,
  note: string,
): DemoHazard {
  return {
    type: 'powerline',
    point: [(start[0] + end[0]) / 2, (start[1] + end[1]) / 2],
    line: [start, end],
    heightFt,
    note,
  };
}

const fields = {
  'Home Quarter': {
    customer: 'Larkin Farms',
    rings: [createRectangle([1, 1], 0.5, 0.5)],
    hazards: [
      {
        type: 'house',
        point: [0.95, 1.06],
        note: 'Larkin home place, garden on the east side',
      },
    ],
  },
  'River Bottom': {
    customer: 'Cedar Bend Ag',
    rings: [
      parseGridPoints(
        '3.005,2.1 3.44,2.1 3.53,2.48 3.9,2.58 3.9,2.995 3.005,2.995',
      ),
    ],
    hazards: [
      {
        type: 'tower',
        point: [3.83, 2.92],
        heightFt: 190,
        note: 'Unlit, guy wires',
      },
      createPowerLine([2.995, 2], [2.995, 3], 40, 'Along the west road'),
      {
        type: 'apiary',
        point: [3.64, 2.4],
        note: '24 hives, call the keeper first',
      },
    ],
  },
  'West Pivot': {
    customer: 'Cedar Bend Ag',
    rings: [createPivot([2.25, 4.75])],
    hazards: [createPowerLine([2, 5.005], [3, 5.005], 35, 'North road')],
  },
  'Gravel Pit 80': {
    customer: 'Tallgrass Land',
    rings: [parseGridPoints('-0.93,4.005 -0.68,4.005 -0.62,4.43 -0.995,4.38')],
    hazards: [
      {
        type: 'water',
        point: [-0.55, 4.14],
        note: 'Pit lake, keep a 100 ft buffer',
      },
    ],
  },
  'Schoolhouse 40': {
    customer: 'Novak Brothers',
    rings: [createRectangle([-2, 2.75], 0.25, 0.25)],
  },
  'Cemetery 40': {
    customer: 'Novak Brothers',
    rings: [createRectangle([-2.5, 2], 0.25, 0.25)],
  },
  'Long 80': {
    customer: 'Novak Brothers',
    rings: [createRectangle([-2, 1.5], 0.25, 0.5)],
  },
  'North Half': {
    customer: 'Larkin Farms',
    rings: [createRectangle([-4, -1.5], 1, 0.5)],
    hazards: [
      {
        type: 'tower',
        point: [-3.4, -1.6],
        heightFt: 198,
        note: 'MET tower, hard to see',
      },
    ],
  },
  'Windmill Pivot': {
    customer: 'Larkin Farms',
    rings: [createPivot([-2.75, -2.75], 270)],
    hazards: [
      {
        type: 'house',
        point: [-2.6, -2.93],
        note: 'Occupied, horses in the lot',
      },
    ],
  },
  'Duck Pond Quarter': {
    customer: 'Hollis Family Trust',
    rings: [
      createRectangle([-5, -4], 0.5, 0.5),
      createPivot([-4.7, -3.72], 360, 0.07),
    ],
    hazards: [{ type: 'water', point: [-4.7, -3.72], note: 'Stock pond' }],
  },
  'Big Pivot': {
    customer: 'Tallgrass Land',
    rings: [createPivot([-5.5, 1.5], 360, 0.49)],
  },
  'Railroad Triangle': {
    customer: 'Ruiz Seed Co.',
    rings: [parseGridPoints('1.005,-1.995 1.62,-1.995 1.005,-1.7')],
  },
  'Shop 40': {
    customer: 'Ruiz Seed Co.',
    rings: [createRectangle([0, -1], 0.25, 0.25)],
  },
  'Seed Block A': {
    customer: 'Ruiz Seed Co.',
    rings: [createRectangle([2, -3], 0.5, 0.25)],
    hazards: [
      {
        type: 'other',
        point: [2.02, -2.98],
        note: 'Detasseling crews park here',
      },
    ],
  },
  'Seed Block B': {
    customer: 'Ruiz Seed Co.',
    rings: [createRectangle([2, -2.75], 0.5, 0.25)],
  },
  'Church Corner': {
    customer: 'Hollis Family Trust',
    rings: [
      parseGridPoints(
        '4.13,-0.995 4.495,-0.995 4.495,-0.505 4.005,-0.505 4.005,-0.87 4.13,-0.87',
      ),
    ],
    hazards: [
      { type: 'house', point: [4.06, -0.94], note: 'Church and parsonage' },
    ],
  },
  'East Pivot': {
    customer: 'Cedar Bend Ag',
    rings: [createPivot([5.25, 1.25])],
  },
  'Twin Pivot North': {
    customer: 'Tallgrass Land',
    rings: [createPivot([5.75, -2.25])],
  },
  'Twin Pivot South': {
    customer: 'Tallgrass Land',
    rings: [createPivot([5.75, -2.75])],
    hazards: [
      createPowerLine(
        [5, -3.2],
        [6.5, -2.85],
        110,
        'Transmission line, crosses at an angle',
      ),
    ],
  },
  'Creek Strip': {
    customer: 'Cedar Bend Ag',
    rings: [
      parseGridPoints(
        '5.005,3.25 5.3,3.42 5.62,3.47 5.995,3.7 5.995,3.995 5.5,3.995 5.5,3.7 5.005,3.7',
      ),
    ],
  },
  'Half Moon': {
    customer: 'Novak Brothers',
    rings: [createPivot([-3.5, 4.005], 180, 0.48)],
  },
  'Elevator Quarter': {
    customer: 'Novak Brothers',
    rings: [createRectangle([-1, -4.5], 0.5, 0.5)],
    hazards: [
      {
        type: 'tower',
        point: [-0.42, -4.55],
        heightFt: 145,
        note: 'Grain leg',
      },
    ],
  },
  'Hollis Hay Meadow': {
    customer: 'Hollis Family Trust',
    rings: [
      parseGridPoints(
        '0.005,6.005 0.6,6.005 0.66,6.2 0.48,6.33 0.3,6.3 0.17,6.48 0.005,6.45',
      ),
    ],
    hazards: [
      {
        type: 'apiary',
        point: [0.8, 6.4],
        note: '12 hives behind the shelterbelt',
      },
    ],
  },
  'Section 14': {
    customer: 'Tallgrass Land',
    rings: [createRectangle([-7, -2], 1, 1)],
  },
  "Grandpa's 80": {
    customer: 'Larkin Farms',
    rings: [createRectangle([0.5, 2], 0.5, 0.25)],
  },
} satisfies Record<string, DemoField>;

export type DemoFieldName = keyof typeof fields;
export const DEMO_FIELDS: Record<DemoFieldName, DemoField> = fields;
