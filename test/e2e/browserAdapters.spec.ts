import { computeDestination } from '@swathline/domain';
import type { LocationFix } from '../../src/device';
import { TEST_CENTER } from '../builders';
import { expect, test } from './support';

test('a kill keeps committed rows and files and rolls back an open transaction', async ({
  openDevice,
}) => {
  const device = await openDevice(null);
  await device.page.evaluate(async () => {
    const { openSqlDatabase, fileStorage } =
      window.deviceControls.deviceAdapters;
    await fileStorage.writeFile('a/first', new TextEncoder().encode('abc'));
    await fileStorage.writeFile('b/second', new Uint8Array(1));
    await fileStorage.removePath('b');
    await fileStorage.writeFile('b/second', new Uint8Array(2));
    await fileStorage.moveFile('a/first', 'b/second');
    const database = await openSqlDatabase('kill.db');
    await database.execute('CREATE TABLE notes (body TEXT)');
    await database.execute('INSERT INTO notes VALUES (?)', ['committed']);
    await database.execute('BEGIN');
    // The second row exceeds the page cache, so uncommitted pages reach the file.
    await database.execute('PRAGMA cache_size = 10');
    await database.execute("UPDATE notes SET body = 'uncommitted'");
    await database.execute('INSERT INTO notes VALUES (hex(zeroblob(500000)))');
  });

  await device.restartApp();

  const stored = await device.page.evaluate(async () => {
    const { openSqlDatabase, fileStorage } =
      window.deviceControls.deviceAdapters;
    const database = await openSqlDatabase('kill.db');
    return {
      rows: await database.execute(
        'SELECT substr(body, 1, 20) AS body FROM notes',
      ),
      movedByteLength: await fileStorage.getByteLength('a/first'),
      sha256: await fileStorage.computeSha256('b/second'),
    };
  });
  expect(stored).toEqual({
    rows: [{ body: 'committed' }],
    movedByteLength: null,
    sha256: 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  });
});

test('airplane mode fails a transfer that is in flight', async ({
  openDevice,
}) => {
  const device = await openDevice(null);
  await device.page.route('**/api/health', () =>
    device.updateSettings({ isAirplaneMode: true }),
  );
  const download = device.page.evaluate(() =>
    window.deviceControls.deviceAdapters.fileTransfer.downloadFile({
      url: '/api/health',
      headers: {},
      path: 'health',
    }),
  );
  await expect(download).rejects.toThrow('Failed to fetch');
});

test('fixes arrive in the background only while the background runner is active', async ({
  openDevice,
  consoleMonitor,
}) => {
  consoleMonitor.allowMessage(/BackgroundRunner.start called/);
  const device = await openDevice(null);
  await device.updateSettings({ isForeground: false });
  const watchPosition = () =>
    device.page.evaluateHandle(() => {
      const fixes: LocationFix[] = [];
      window.deviceControls.deviceAdapters.locationSource.watchPosition(
        fix => fixes.push(fix),
        reportError,
      );
      return fixes;
    });
  const startRunner = () =>
    device.page.evaluate(() =>
      window.deviceControls.deviceAdapters.backgroundRunner.start({
        title: 'Recording',
        body: '',
      }),
    );

  const fixesHandle = await watchPosition();
  await expect(watchPosition()).rejects.toThrow('another watch is active');
  await expect(startRunner()).rejects.toThrow('isForeground=false');
  await device.followTrip({
    waypoints: [computeDestination(TEST_CENTER, 0, 990)],
    speedMps: 50,
  });
  expect(await fixesHandle.jsonValue()).toEqual([]);

  await device.updateSettings({ isForeground: true });
  await startRunner();
  await device.updateSettings({ isForeground: false });
  await device.followTrip({ waypoints: [TEST_CENTER], speedMps: 50 });

  const fixes = (await fixesHandle.jsonValue()).filter(fix => fix.speedMps);
  expect(fixes).toHaveLength(20);
  expect(fixes[0]?.headingDeg).toBeCloseTo(180);
  expect(fixes[19]!.timestampMs - fixes[0]!.timestampMs).toBeGreaterThanOrEqual(
    19_000,
  );
});
