import { expect, test } from 'vitest';
import { findMissingGlobals } from './findMissingGlobals';

const LIBRARY_PATH = 'node_modules/library/index.js';
const APP_PATH = 'src/module.ts';

test.each([
  [LIBRARY_PATH, 'Buffer.from(new TextDecoder().decode())', ['Buffer']],
  [
    LIBRARY_PATH,
    'crypto.randomUUID(); crypto.getRandomValues()',
    ['crypto.randomUUID'],
  ],
  [
    LIBRARY_PATH,
    'new Intl.Segmenter(); new Intl.Collator()',
    ['Intl.Segmenter'],
  ],
  [LIBRARY_PATH, 'try {} catch { document.open() }', ['document']],
  [LIBRARY_PATH, 'typeof Buffer !== "undefined" && Buffer.from()', []],
  [LIBRARY_PATH, 'if (crypto.randomUUID) crypto.randomUUID()', []],
  [LIBRARY_PATH, 'try { new Worker() } catch {}', []],
  [APP_PATH, 'try { typeof Buffer } catch {}', ['Buffer']],
  [APP_PATH, '(document => ({ Buffer: document.Worker }))()', []],
])('in %s, %s reports %j', (sourcePath, code, expectedNames) => {
  expect(
    findMissingGlobals(code, () => sourcePath).map(({ name }) => name),
  ).toEqual(expectedNames);
});

test("one module's feature test does not guard another module", () => {
  const references = findMissingGlobals(
    'typeof Buffer;\nBuffer.from()',
    lineIndex => `node_modules/${lineIndex}.js`,
  );
  expect(references).toEqual([
    { name: 'Buffer', sourcePath: 'node_modules/1.js' },
  ]);
});
