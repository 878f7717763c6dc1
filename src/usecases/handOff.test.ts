import {
  listHandoffApps,
  type HandoffAppId,
  type Role,
} from '@swathline/domain';
import { describe, expect, it } from 'vitest';
import { TEST_CENTER } from '../../test/builders';
import { startCrew } from '../../test/inMemoryServer/startCrew';
import { openHandOffApp, planHandOff } from './handOff';

const getApp = (appId: HandoffAppId) =>
  listHandoffApps('ios').find(app => app.id === appId)!;

async function startDevice(...urlSchemes: string[]) {
  const { pilot: device } = await startCrew();
  urlSchemes.forEach(scheme =>
    device.interactions.installedUrlSchemes.add(scheme),
  );
  return {
    device,
    openApp: (appId: HandoffAppId) =>
      openHandOffApp(device.member, getApp(appId), [TEST_CENTER]),
    async getPlan(role: Role, pointCount = 1) {
      const plan = await planHandOff(device.member, role, pointCount);
      return {
        installedIds: plan.installedApps.map(app => app.id),
        defaultId: plan.defaultApp?.id,
        missingIds: plan.missingApps.map(app => app.id),
      };
    },
  };
}

describe('hand-off', () => {
  it("lists the role's kind of app first, and only flight apps for a route", async () => {
    const { getPlan } = await startDevice('foreflightmobile', 'waze');
    expect(await getPlan('pilot')).toEqual({
      installedIds: ['foreFlight', 'waze'],
      defaultId: undefined,
      missingIds: [],
    });
    expect((await getPlan('driver')).installedIds).toEqual([
      'waze',
      'foreFlight',
    ]);
    expect((await getPlan('pilot', 3)).installedIds).toEqual(['foreFlight']);
  });

  it('persists one preferred app of each kind across a restart', async () => {
    const { device, openApp, getPlan } = await startDevice(
      'garminpilot',
      'waze',
    );
    await openApp('garminPilot');
    await openApp('waze');
    await device.restartApp();

    expect(device.interactions.openedUrls).toEqual([
      'garminpilot://flightplan?route=40.800000/-98.500000',
      'waze://?ll=40.800000,-98.500000&navigate=yes',
    ]);
    expect((await getPlan('pilot')).defaultId).toBe('garminPilot');
    expect((await getPlan('applicator')).defaultId).toBe('waze');
  });

  it('names a preferred app that was uninstalled, and opens no other in its place', async () => {
    const { device, openApp, getPlan } = await startDevice(
      'foreflightmobile',
      'waze',
    );
    await openApp('foreFlight');
    await openApp('waze');
    device.interactions.installedUrlSchemes.delete('foreflightmobile');
    expect(await getPlan('pilot')).toEqual({
      installedIds: ['waze'],
      defaultId: undefined,
      missingIds: ['foreFlight'],
    });
  });

  it('defaults to the chosen road app for a pilot who has no flight app', async () => {
    const { openApp, getPlan } = await startDevice('waze');
    await openApp('waze');
    expect((await getPlan('pilot')).defaultId).toBe('waze');
    expect(await getPlan('pilot', 2)).toEqual({
      installedIds: [],
      defaultId: undefined,
      missingIds: ['foreFlight', 'garminPilot'],
    });
  });

  it('stores no preference for an app whose link fails to open', async () => {
    const { device, openApp } = await startDevice();
    expect(await openApp('foreFlight')).toBe(false);
    expect(device.member.preferences.store.getState().flightApp).toBeNull();
  });
});
