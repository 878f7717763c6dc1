import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

const ACCEPTED_EXPRESSIONS = [
  '<View aria-label="Job">{slot}{slot && <View />}{count > 0 && <View />}</View>',
  '<Text>{name} has {count > 0 && <>{count} loads</>}</Text>',
  '<Label>{name}</Label>',
  "StyleSheet.create({ border: { width: '50%', boxShadow: '0px 1px 2px black' } })",
  'new Intl.NumberFormat()',
];

const REJECTED_EXPRESSIONS = [
  '<View>Loads</View>',
  '<View>{name}</View>',
  '<View><>{[name]}</></View>',
  '<View>{count && <View />}</View>',
  '<View><View /> <View /></View>',
  '<div />',
  '<View aria-invalid />',
  '<View onClick={() => {}} />',
  "StyleSheet.create({ page: { height: '100vh' } })",
  "<View style={{ cursor: 'pointer' }} />",
  '[count].toSorted()',
  'new Intl.PluralRules()',
  '/a/v',
  'window.innerWidth',
  "import { gzip, gzipSync } from 'fflate'",
];

test('lint rejects exactly the expressions that fail on a device', async () => {
  const lines = [
    "import type { ComponentType, ReactNode } from 'react';",
    "import { StyleSheet, Text, View } from 'react-native';",
    'declare const name: string, count: number, slot: ReactNode, Label: ComponentType<{ children: string }>;',
    ...ACCEPTED_EXPRESSIONS,
    ...REJECTED_EXPRESSIONS,
  ];
  const eslint = new ESLint({
    ruleFilter: ({ ruleId }) => /^(device\/|no-restricted-)/.test(ruleId),
  });
  const [result] = await eslint.lintText(lines.join(';\n'), {
    filePath: 'App.tsx',
  });
  expect(result?.messages.map(({ line }) => lines[line - 1])).toEqual(
    REJECTED_EXPRESSIONS,
  );
}, 180_000);
