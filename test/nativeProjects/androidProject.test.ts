import { existsSync, readFileSync } from 'node:fs';
import { listHandoffApps } from '@swathline/domain';
import { XMLParser } from 'fast-xml-parser';
import { expect, test } from 'vitest';
import { name as appName } from '../../app.json';
import { NOTIFICATION_ICON_NAME } from '../../src/device/native/notificationStyle';
import { listCapabilities } from './listCapabilities';

type XmlElement = { attributes: Record<string, string | undefined> } & Record<
  string,
  XmlElement[] | undefined
>;

/** The attributes of each element at `elementPath`, a "/"-separated list of tag names. */
function listAttributes(
  elementPath: string,
  manifestPath = 'android/app/src/main/AndroidManifest.xml',
) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    attributesGroupName: 'attributes',
    removeNSPrefix: true,
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  });
  const root: XmlElement = parser.parse(readFileSync(manifestPath), true);
  return elementPath
    .split('/')
    .reduce(
      (elements, tagName) =>
        elements.flatMap(element => element[tagName] ?? []),
      [root],
    )
    .map(element => element.attributes);
}

const capabilities = listCapabilities();

test('the manifest requests exactly the permissions that the code uses', () => {
  const permissions = listAttributes('manifest/uses-permission').filter(
    ({ node }) => node !== 'remove',
  );
  expect(new Set(permissions.map(({ name }) => name))).toEqual(
    new Set(capabilities.androidPermissions),
  );
});

test("the background library's service is private and has the types that the code starts it with", () => {
  const libraryManifestPath =
    'node_modules/react-native-background-actions/android/src/main/AndroidManifest.xml';
  const [library] = listAttributes('manifest', libraryManifestPath);
  const [service] = listAttributes(
    'manifest/application/service',
    libraryManifestPath,
  );
  expect(listAttributes('manifest/application/service')).toEqual([
    {
      name: `${library?.package}${service?.name}`,
      exported: 'false',
      foregroundServiceType: capabilities.serviceTypes.join('|'),
    },
  ]);
});

test("the activity receives the app's link schemes", () => {
  const filters = listAttributes(
    'manifest/application/activity/intent-filter/data',
  );
  expect(filters.map(({ scheme }) => scheme)).toEqual(capabilities.linkSchemes);
});

test('the manifest can query every hand-off app', () => {
  const queries = listAttributes('manifest/queries/intent/data');
  expect(new Set(queries.map(({ scheme }) => scheme))).toEqual(
    new Set(
      listHandoffApps('android').map(app => app.detectionUrl.split(':')[0]),
    ),
  );
});

test('the component name and the notification icon that the code uses exist', () => {
  expect(
    readFileSync(
      'android/app/src/main/java/com/swathline/app/MainActivity.kt',
      'utf8',
    ),
  ).toContain(`getMainComponentName(): String = "${appName}"`);
  expect(
    existsSync(
      `android/app/src/main/res/drawable-xxhdpi/${NOTIFICATION_ICON_NAME}.png`,
    ),
  ).toBe(true);
});
