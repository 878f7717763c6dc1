import { describe, expect, it } from '@jest/globals';
import {
  act,
  enterText,
  expectNoText,
  expectTexts,
  pressBack,
  pressControl,
  renderApp,
  renderSignedInApp,
  screen,
  waitFor,
} from '../support';

const PILOT = { name: 'Ada Reyes', role: 'pilot', rigId: 'N100AG' } as const;

async function openProfile() {
  await pressControl('Settings', 'tab');
  await pressControl(/Ada Reyes/);
  await expectTexts('Name and license');
}

describe('settings', () => {
  it('keeps preferences through a restart', async () => {
    const { device } = await renderSignedInApp();
    await pressControl('Settings', 'tab');
    for (const name of ['Sectional', 'Pounds', 'Dark']) {
      await pressControl(name, 'radio');
      await screen.findByRole('radio', { name, checked: true });
    }

    await device.restartApp();
    expect(device.app.preferences.store.getState()).toMatchObject({
      mapLayer: 'sectional',
      amountUnit: 'lb',
      theme: 'dark',
    });
  });

  it('saves a profile typed with decimal commas, and keeps a property that synced meanwhile', async () => {
    const { server, device, account } = await renderSignedInApp({
      member: PILOT,
      prepareDevice: ({ system }) => (system.deviceInfo.locale = 'pt-BR'),
    });
    await openProfile();
    await enterText('Liquid capacity, gal', '1.250,5');
    await enterText('Swath width, ft', '660');
    await pressControl('Save profile');
    await expectTexts('Read as 1250,5 gal', 'Enter 500 ft or less.');

    server.updateMember(account.email, { rigId: 'N200AG' });
    await device.syncNow();
    await enterText('Swath width, ft', '62,5');
    await pressControl('Save profile');
    await expectTexts('Profile saved.', 'Pilot · N200AG');
    await device.waitUntilIdle();
    expect(server.listRows('member')).toMatchObject([
      { capacityGal: 1250.5, swathWidthFt: 62.5, rigId: 'N200AG' },
    ]);
  });

  it('restores a profile draft after a kill, and drops it only after asking', async () => {
    const { device } = await renderSignedInApp({ member: PILOT });
    await openProfile();
    await enterText('Aircraft ID', 'N802AT');
    await expectTexts('Draft saved');

    device.killApp();
    await renderApp(device);
    await openProfile();
    await screen.findByDisplayValue('N802AT');
    await pressBack();
    await expectTexts('Discard your changes?');
    await pressBack('Keep editing');
    await screen.findByDisplayValue('N802AT');

    await pressBack();
    await pressControl('Discard');
    await openProfile();
    await screen.findByDisplayValue('N100AG');
    expect(
      await device.member.database.execute('SELECT * FROM drafts'),
    ).toEqual([]);
  });

  it('edits the profile beside the list on a tablet, twice in a row', async () => {
    await renderSignedInApp({ member: PILOT, size: 'tablet' });
    await openProfile();
    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
    for (const rigId of ['N802AT', 'N100AG']) {
      await enterText('Aircraft ID', rigId);
      await expectTexts('Draft saved');
      await pressControl('Save profile');
      await expectTexts(`Pilot · ${rigId}`);
      await expectNoText('Draft saved');
    }
  });

  it('explains a permission before asking, and links to the settings app when it is blocked', async () => {
    const { device } = await renderSignedInApp({
      prepareDevice({ system }) {
        system.permissions.location = 'denied';
        system.permissions.camera = 'blocked';
        system.promptAnswers.location = 'granted';
      },
    });
    await pressControl('Settings', 'tab');
    await pressControl(/Device status/);
    await expectTexts('Not allowed', 'Off', 'Free space', '1.0.0');

    await pressControl('Turn on location');
    await expectTexts('Use your location?');
    expect(device.system.permissions.location).toBe('denied');
    await pressControl('Continue');
    await waitFor(() => expect(device.location.isWatching).toBe(true));
    await act(() => device.location.emitFix({ accuracyM: 4 }));
    await expectTexts('Receiving', '±13 ft', '40.80000, -98.50000');

    await pressControl('Turn on camera');
    // Android reports a blocked permission only in the result of a request.
    if (device.system.deviceInfo.platform === 'android') {
      await pressControl('Continue');
    }
    await expectTexts('Camera is off');
    await pressControl('Open settings');
    await waitFor(() => expect(device.system.settingsOpenCount).toBe(1));

    await pressBack();
    await waitFor(() => expect(device.location.isWatching).toBe(false));
  });
});
