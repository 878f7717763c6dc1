import { readdirSync, readFileSync } from 'node:fs';
import { APP_LINK_PREFIX } from '@swathline/domain';
import { pascalCase, uniq } from 'es-toolkit';

function readSourceCode(directory: string): string {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(path => /(?<!\.test)\.tsx?$/.test(path))
    .map(path => readFileSync(`${directory}/${path}`, 'utf8'))
    .join('\n');
}

/** The distinct values of the first group of `pattern`. Throws for none, so that a stale pattern fails its test. */
export function listMatches(text: string, pattern: RegExp): string[] {
  const values = [...text.matchAll(pattern)].flatMap(match => match[1] ?? []);
  if (values.length === 0) {
    throw new Error(`no match for pattern=${pattern}`);
  }
  return uniq(values);
}

/** Requirements that a call or an import has without naming them. */
const IMPLIED_REQUIREMENTS = [
  { usage: "getAdapter('xhr')", android: ['INTERNET'] },
  {
    usage: '@react-native-community/netinfo',
    android: ['ACCESS_NETWORK_STATE'],
  },
  {
    usage: 'react-native-background-actions',
    android: ['FOREGROUND_SERVICE', 'WAKE_LOCK'],
  },
  { usage: 'react-native-haptic-feedback', android: ['VIBRATE'] },
  {
    usage: 'requestNotifications(',
    android: ['POST_NOTIFICATIONS'],
    iosHandler: 'Notifications',
  },
  { usage: 'requestLocationAccuracy(', iosHandler: 'LocationAccuracy' },
  { usage: 'launchCamera(', iosUsage: 'Camera' },
  { usage: 'launchImageLibrary(', iosUsage: 'PhotoLibrary' },
];

/** What the code in src/ needs the native projects to declare. */
export function listCapabilities() {
  const code = readSourceCode('src');
  const implied = IMPLIED_REQUIREMENTS.filter(({ usage }) =>
    code.includes(usage),
  );
  // "}" matches a permission that is written as `${platform}.permission.NAME`.
  const iosPermissions = listMatches(code, /(?:ios|})\.permission\.(\w+)/g).map(
    pascalCase,
  );
  const serviceTypes = listMatches(
    code,
    /foregroundServiceType: \[(.*?)]/g,
  ).flatMap(list => listMatches(list, /'(\w+)'/g));
  return {
    serviceTypes,
    androidPermissions: [
      ...listMatches(code, /(?:android|})\.permission\.(\w+)/g),
      ...serviceTypes.map(type => `FOREGROUND_SERVICE_${type.toUpperCase()}`),
      ...implied.flatMap(({ android }) => android ?? []),
    ].map(name => `android.permission.${name}`),
    iosHandlers: [
      ...iosPermissions,
      ...implied.flatMap(({ iosHandler }) => iosHandler ?? []),
    ],
    iosUsageKeys: uniq([
      ...iosPermissions,
      ...implied.flatMap(({ iosUsage }) => iosUsage ?? []),
    ]).map(name => `NS${name}UsageDescription`),
    iosPurposeKeys: listMatches(code, /purposeKey: '(\w+)'/g),
    linkSchemes: listMatches(APP_LINK_PREFIX, /(.+):/g),
    iconFonts: listMatches(
      code,
      /'(@react-native-vector-icons\/[\w-]+)/g,
    ).flatMap(name => readdirSync(`node_modules/${name}/fonts`)),
  };
}
