import assert from 'node:assert/strict';

export function assertWithin(
  name: string,
  actual: number,
  expected: number,
  tolerance: number,
): void {
  assert.ok(
    Math.abs(actual - expected) <= tolerance,
    `${name}: expected ${expected} ± ${tolerance}, received ${actual}`,
  );
}
