const noUnwrappedText = require('./noUnwrappedText');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

const WEB_ONLY_STYLE =
  '/^(cursor|whiteSpace|wordBreak|overflowWrap|overflow[XY]|textOverflow|textShadow|visibility|float|background|border|font|backdropFilter|touchAction|caretColor|scrollbarWidth|overscrollBehavior|gridTemplate.*|gridColumn|gridRow|transition.*|animationKeyframes|[wW]ebkit.*)$/';
const STYLE_SCOPE =
  ':matches(CallExpression[callee.object.name="StyleSheet"], CallExpression[callee.name=/Styles$/], JSXAttribute[name.name=/[sS]tyle$/])';
const NATIVE_ARIA_PROP =
  '/^aria-(busy|checked|disabled|expanded|hidden|label|labelledby|live|modal|selected|value(max|min|now|text))$/';

const RESTRICTED_SYNTAX = {
  'JSXOpeningElement > JSXIdentifier.name[name=/^[a-z]/]':
    'DOM elements do not exist in React Native.',
  // TypeScript does not check JSX attribute names that contain a hyphen.
  [`JSXAttribute[name.name=/-/]:not([name.name=${NATIVE_ARIA_PROP}])`]:
    'React Native ignores this web-only prop.',
  'JSXAttribute[name.name=/^(className|dataSet|hrefAttrs|onClick|onKeyDown|onKeyUp|onWheel|onContextMenu|onMouse.*)$/]':
    'This prop has no effect on a touch device.',
  [`${STYLE_SCOPE} Property[key.name=${WEB_ONLY_STYLE}][value.type!="ObjectExpression"]`]:
    'React Native ignores this web-only style.',
  [`${STYLE_SCOPE} Property > Literal.value[value=/^(-?[\\d.]+(px|r?em|d?vh|vw|ch)|(calc|var)\\(.*|(min|max|fit)-content|fixed|sticky|grid|block|inline.*)$/]`]:
    'React Native does not parse this CSS value.',
  'MemberExpression[property.name="toSorted"]':
    'Hermes lacks toSorted; use [...items].sort() or sortBy.',
  'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat|getCanonicalLocales)$/]':
    'Hermes implements only Intl.Collator, Intl.DateTimeFormat and Intl.NumberFormat.',
  'MemberExpression[property.name=/^(formatToParts|formatRange)$/][object.callee.property.name="NumberFormat"]':
    'Hermes on iOS lacks this Intl.NumberFormat method.',
  'Literal[regex.flags=/v/]': 'Hermes lacks the regular expression flag v.',
  'MetaProperty[meta.name="import"]': 'Hermes lacks import.meta.',
};

const MISSING_GLOBALS = [
  'Buffer',
  'WebAssembly',
  'crypto',
  'document',
  'localStorage',
  'location',
  'navigator',
  'window',
];

const RESTRICTED_IMPORTS = [
  {
    group: ['date-fns'],
    importNames: ['intlFormatDistance'],
    message: 'Hermes lacks Intl.RelativeTimeFormat.',
  },
  {
    group: ['fflate'],
    importNamePattern:
      '^(Async.*|(un)?zip|g(un)?zip|(un)?zlib|(de|in)flate|(de)?compress)$',
    message: 'This function needs a web Worker; use its synchronous form.',
  },
];

/** Rejects code that works in Node or in a browser, and fails on a device. */
module.exports = [
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}', 'domain/src/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        ...Object.entries(RESTRICTED_SYNTAX).map(([selector, message]) => ({
          selector,
          message,
        })),
      ],
      'no-restricted-globals': ['error', ...MISSING_GLOBALS],
      'no-restricted-imports': ['error', { patterns: RESTRICTED_IMPORTS }],
    },
  },
  {
    files: ['App.tsx', 'src/**/*.tsx'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { device: { rules: { 'no-unwrapped-text': noUnwrappedText } } },
    rules: { 'device/no-unwrapped-text': 'error' },
  },
];
