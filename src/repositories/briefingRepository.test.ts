import {
  computeDestination,
  describeEntryRestrictions,
  describeNearbyHazard,
} from '@swathline/domain';
import { describe, expect, it } from 'vitest';
import {
  buildField,
  buildHazard,
  buildMember,
  buildObstacle,
  buildProductTotal,
  buildRecord,
  TEST_CENTER,
  TEST_TIME_MS,
  TEST_TIME_ZONE,
} from '../../test/builders';
import { openDatabaseWithRows } from '../../test/support/openDatabaseWithRows';
import { readBriefing } from './briefingRepository';
import { findLastWeather, saveLastWeather } from './weatherRepository';

const HOUR_MS = 3_600_000;

/** The default field is a square whose sides are 390 m from TEST_CENTER. */
const getPointOutsideField = (bearingDeg: number, distanceM: number) =>
  computeDestination(TEST_CENTER, bearingDeg, 390 + distanceM);

describe('readBriefing', () => {
  const field = buildField();
  const memberId = buildMember().id;
  const baseRows = {
    field: [field],
    hazard: [
      buildHazard({ type: 'house', point: getPointOutsideField(0, 100) }),
      buildHazard({ type: 'apiary', point: getPointOutsideField(180, 1450) }),
      buildHazard({ type: 'water', point: getPointOutsideField(90, 1450) }),
      buildHazard({ type: 'tower', deleted: true }),
      buildHazard({
        type: 'other',
        fieldId: field.id,
        point: getPointOutsideField(270, 3220),
      }),
      buildHazard({
        type: 'powerline',
        point: getPointOutsideField(180, 20_000),
        lineGeometry: {
          type: 'LineString',
          coordinates: [
            getPointOutsideField(180, 20_000),
            getPointOutsideField(0, 20_000),
          ],
        },
      }),
    ],
    obstacle: [
      buildObstacle({ point: getPointOutsideField(90, 1290), lighting: 'N' }),
      buildObstacle({ point: getPointOutsideField(90, 1700) }),
    ],
  };

  it('lists wires and obstacles first, each within its own radius', async () => {
    const { fields, weather } = await readBriefing(
      await openDatabaseWithRows(baseRows),
      memberId,
      [field.id],
    );

    expect(weather).toBeNull();
    expect(
      fields[0]?.hazards.map(hazard => ({
        ...hazard,
        ...describeNearbyHazard(hazard),
      })),
    ).toMatchObject([
      { title: 'Power line', isInside: true },
      {
        title: 'Tower, 190 ft AGL, unlit',
        detail: 'FAA file of Jul 14, 2026',
        locationLabel: '0.8 mi E',
      },
      { title: 'House', locationLabel: '330 ft N', isDownwind: false },
      { title: 'Apiary', locationLabel: '0.9 mi S' },
      { title: 'Other hazard', locationLabel: '2.0 mi W' },
    ]);
  });

  it("marks what is downwind by the newer of the member's latest record and entered wind", async () => {
    const database = await openDatabaseWithRows({
      ...baseRows,
      record: [
        buildRecord({ completedBy: memberId, windDir: 180 }),
        buildRecord({ windDir: 90, startAt: TEST_TIME_MS + 1 }),
      ],
    });
    async function listDownwindTitles(windMph: number, enteredAt: number) {
      await database.runTransaction(transaction =>
        saveLastWeather(transaction, memberId, {
          windMph,
          windDir: 360,
          tempF: null,
          enteredAt,
        }),
      );
      const { fields } = await readBriefing(database, memberId, [field.id]);
      return fields[0]?.hazards
        .filter(hazard => hazard.isDownwind)
        .map(hazard => describeNearbyHazard(hazard).title);
    }

    expect(await findLastWeather(database, memberId)).toEqual({
      windMph: 6,
      windDir: 180,
      tempF: 74,
      enteredAt: TEST_TIME_MS,
    });
    expect(await listDownwindTitles(8, TEST_TIME_MS - HOUR_MS)).toEqual([
      'House',
    ]);
    expect(await listDownwindTitles(8, TEST_TIME_MS + HOUR_MS)).toEqual([
      'Apiary',
    ]);
    expect(await listDownwindTitles(0, TEST_TIME_MS + HOUR_MS)).toEqual([]);
  });

  const UNKNOWN_TEXT =
    'Treated 7:00 AM. Re-entry time not known: see the labels.';
  it.each([
    {
      reiHours: [4, 48],
      elapsedHours: 1,
      expected: ['Restricted entry until Jul 16, 7:00 AM'],
    },
    { reiHours: [4], elapsedHours: 4, expected: [] },
    { reiHours: [0], elapsedHours: 0, expected: [] },
    { reiHours: [null], elapsedHours: 1, expected: [UNKNOWN_TEXT] },
    {
      reiHours: [null, 4],
      elapsedHours: 1,
      expected: ['Restricted entry until at least 11:00 AM', UNKNOWN_TEXT],
    },
    { reiHours: [null], elapsedHours: 168, expected: [] },
  ])(
    'reports entry restrictions for reiHours=$reiHours, elapsedHours=$elapsedHours',
    async ({ reiHours, elapsedHours, expected }) => {
      const database = await openDatabaseWithRows({
        field: [field],
        record: reiHours.map(hours =>
          buildRecord({
            fieldId: field.id,
            endAt: TEST_TIME_MS,
            productTotals: [buildProductTotal({ reiHours: hours })],
          }),
        ),
      });
      const { fields } = await readBriefing(database, memberId, [field.id]);

      expect(
        describeEntryRestrictions(
          fields[0]!.applications,
          TEST_TIME_MS + elapsedHours * HOUR_MS,
          TEST_TIME_ZONE,
        ),
      ).toEqual(expected);
    },
  );
});
