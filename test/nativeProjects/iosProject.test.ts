import { readFileSync } from 'node:fs';
import { listHandoffApps } from '@swathline/domain';
import plist from 'plist';
import { expect, test } from 'vitest';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { listCapabilities, listMatches } from './listCapabilities';

const readIosFile = (path: string) => readFileSync(`ios/${path}`, 'utf8');
const infoPlist = plist.parse(readIosFile('Swathline/Info.plist'));
const capabilities = listCapabilities();

test.each([
  ...capabilities.iosUsageKeys,
  ...capabilities.iosPurposeKeys.map(
    key => `NSLocationTemporaryUsageDescriptionDictionary.${key}`,
  ),
])('Info.plist has a sentence for %s', keyPath => {
  expect(infoPlist).toHaveProperty(keyPath, expect.stringMatching(/^\w.+\.$/));
});

test('Info.plist declares the background modes, link schemes and fonts that the code uses', () => {
  expect(infoPlist).toMatchObject({
    UIBackgroundModes: capabilities.serviceTypes,
    CFBundleURLTypes: [{ CFBundleURLSchemes: capabilities.linkSchemes }],
    LSApplicationQueriesSchemes: listHandoffApps('ios')
      .map(app => app.detectionUrl.split(':')[0])
      .sort(),
    UIAppFonts: capabilities.iconFonts,
  });
});

test('the Podfile links exactly the permission handlers that the code uses', () => {
  const [handlerList = ''] = listMatches(
    readIosFile('Podfile'),
    /setup_permissions\((.*?)\)/gs,
  );
  expect(new Set(listMatches(handlerList, /'(\w+)'/g))).toEqual(
    new Set(capabilities.iosHandlers),
  );
});

test('the Xcode project has the version of package.json and starts the registered component', () => {
  expect(
    listMatches(
      readIosFile('Swathline.xcodeproj/project.pbxproj'),
      /MARKETING_VERSION = (.*);/g,
    ),
  ).toEqual([version]);
  expect(readIosFile('Swathline/SceneDelegate.swift')).toContain(
    `withModuleName: "${appName}"`,
  );
});
