import { pullQuerySchema } from '@swathline/domain';
import { attempt } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeCursor, encodeCursor } from './syncCursor';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };
const sequenceArbitrary = fc.integer({ min: 0, max: 10 ** 15 - 1 });
const cursorArbitrary = fc.record({
  permissionVersion: fc.nat(),
  writeToken: fc.stringMatching(/^\d{1,15}\.[\w-]{8}$/),
  afterSequence: sequenceArbitrary,
  untilSequence: fc.option(sequenceArbitrary, { nil: undefined, freq: 2 }),
});

test('decodeCursor inverts encodeCursor, whose output needs no URL escaping', () => {
  fc.assert(
    fc.property(cursorArbitrary, cursor => {
      const since = encodeCursor(cursor);
      expect(decodeCursor(since)).toEqual(cursor);
      expect(encodeURIComponent(since)).toBe(since);
      expect(pullQuerySchema.parse({ since })).toEqual({ since });
    }),
    PROPERTY_OPTIONS,
  );
});

test('decodeCursor returns safe integers or throws cursor_expired for damaged text', () => {
  fc.assert(
    fc.property(
      cursorArbitrary.map(encodeCursor),
      fc.nat(70),
      fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\d~.e-]*$/)),
      (text, index, insertion) => {
        const [error, cursor] = attempt(() =>
          decodeCursor(
            text.slice(0, index) + insertion + text.slice(index + 1),
          ),
        );
        if (cursor) {
          const {
            permissionVersion,
            afterSequence,
            untilSequence = 0,
          } = cursor;
          for (const value of [
            permissionVersion,
            afterSequence,
            untilSequence,
          ]) {
            expect(Number.isSafeInteger(value) && value >= 0).toBe(true);
          }
        } else {
          expect(error).toMatchObject({ code: 'cursor_expired' });
        }
      },
    ),
    PROPERTY_OPTIONS,
  );
});
