import { createPivotBoundary, type LonLat } from '@swathline/domain';
import { range } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDevice } from '../../../../test/adapters';
import { buildField, buildHazard } from '../../../../test/builders';
import { InMemoryServer } from '../../../../test/inMemoryServer';
import { readOperationScene } from './readOperationScene';

test('readOperationScene culls to the region, and simplifies and caps a wide one around its centre', async () => {
  const server = new InMemoryServer();
  const fields = range(400).map(index => {
    const centroid: LonLat = [(index % 20) / 100, Math.floor(index / 20) / 100];
    return buildField({
      centroid,
      acres: 124,
      boundary: createPivotBoundary(centroid, 400),
      deleted: index === 1,
    });
  });
  const hazard = buildHazard({ fieldId: fields[0]!.id, point: [0, 0] });
  server.putRows({ field: fields, hazard: [hazard] });
  const device = createTestDevice({ server });
  onTestFinished(() => device.dispose());
  const { database } = await device.signIn(server.addMember());

  expect(
    await readOperationScene(database, {
      bounds: [0, 0, 0.012, 0.002],
      zoom: 15,
    }),
  ).toMatchObject({
    fields: [{ id: fields[0]!.id }],
    hazards: [{ id: hazard.id }],
    isTruncated: false,
  });

  const wideScene = await readOperationScene(database, {
    bounds: [-0.3, -0.3, 0.5, 0.5],
    zoom: 9,
  });
  const shownIds = wideScene.fields.map(field => field.id);
  expect([shownIds.length, wideScene.isTruncated, wideScene.hazards]).toEqual([
    250,
    true,
    [],
  ]);
  expect(shownIds).toContain(fields[210]!.id);
  expect(shownIds).not.toContain(fields[0]!.id);
  expect(wideScene.fields[0]!.boundary.coordinates[0]!.length).toBeLessThan(12);
});
