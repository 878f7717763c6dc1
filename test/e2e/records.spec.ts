import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import {
  decodeTrack,
  getDayStart,
  writeTrackGpx,
  type Payload,
} from '@swathline/domain';
import { parse } from 'csv-parse/sync';
import { v4 as createId } from 'uuid';
import { buildRecordContent } from '../builders';
import {
  buildOrientedJpeg,
  buildPassTrackFile,
  extractPageTexts,
} from '../support/reportSamples';
import {
  expect,
  pressButton,
  test,
  type CrewMember,
  type TestOperation,
} from './support';

async function readSharedFile(page: Page, buttonName: string | RegExp) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return readFile(await download.path());
}

/** A record of today with an uploaded track and two photos of EXIF orientation 6. */
async function seedRecord(
  operation: TestOperation,
  pilot: CrewMember,
  overrides: Payload<'record'>,
) {
  const { api } = pilot;
  const { job } = await operation.seedJob(pilot);
  const startAt = getDayStart(operation.today, operation.timezone);
  const work = {
    jobId: job.id,
    fieldId: job.fieldIds[0],
    startAt,
    endAt: startAt + 60_000,
  };
  const track = await api.upsertRow('track', { ...work, swathWidthFt: 100 });
  await api.uploadTrack(track.id, buildPassTrackFile());
  const record = await api.upsertRow('record', {
    ...buildRecordContent({
      trackId: track.id,
      photoIds: [createId(), createId()],
    }),
    ...work,
    ...overrides,
  });
  for (const entityId of record.photoIds) {
    await api.upsertRow(
      'photo',
      { recordId: record.id, takenAt: startAt },
      { entityId },
    );
    await api.uploadPhoto(entityId, await buildOrientedJpeg(6));
  }
}

async function attachLog(page: Page, name: string, text: string) {
  await pressButton(page, 'More actions');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, /Attach a GPS log/),
  ]);
  await chooser.setFiles({
    name,
    mimeType: 'application/gpx+xml',
    buffer: Buffer.from(text),
  });
}

test('a pilot views a record, shares its report offline, and attaches a log online', async ({
  operation,
  openDevice,
}) => {
  const pilot = await operation.addMember('pilot');
  await seedRecord(operation, pilot, {
    fieldName: 'Cañada',
    customer: 'Trần Đức',
  });
  const device = await openDevice(pilot, { size: 'phone' });
  const { page } = device;
  await page.getByRole('tab', { name: 'Records' }).click();
  await pressButton(page, /Cañada/);
  await expect(page.getByText(/Estimate: about 5.9 ac/)).toBeVisible();
  await pressButton(page, 'Photo 1');
  await pressButton(page, 'Next photo');
  const photo = page
    .getByRole('dialog', { name: 'Photo 2 of 2' })
    .getByAltText('Photo 2');
  await expect(photo).toHaveJSProperty('naturalHeight', 80);
  await expect(photo).toBeInViewport();
  await pressButton(page, 'Close');

  await device.updateSettings({ isAirplaneMode: true });
  const text = (
    await extractPageTexts(await readSharedFile(page, 'Share report'))
  ).join();
  expect(text).toMatch(/Trần Đức.*Cañada.*150.00 gal.*about 5.9 ac.*Photo 2/);
  expect(text).not.toContain('not on the device');

  await device.updateSettings({ isAirplaneMode: false });
  const gpx = writeTrackGpx('Log', decodeTrack(buildPassTrackFile()));
  await attachLog(page, 'far.gpx', gpx.replaceAll('lon="-98.5', 'lon="-97.5'));
  await expect(page.getByText('The log was not attached')).toBeVisible();
  await expect(page.getByText(/52(\.\d)? mi/)).toBeVisible();
  await attachLog(page, 'flight.gpx', gpx);
  await expect(page.getByText('Imported log: flight.gpx')).toBeVisible();
});

test('a dispatcher amends, reviews, voids and exports records', async ({
  operation,
  openDevice,
}) => {
  const pilot = await operation.addMember('pilot');
  await seedRecord(operation, pilot, {
    fieldName: 'West Pivot',
    crop: '',
    targetPest: '',
    customer: '=1+1',
  });
  await seedRecord(operation, pilot, { fieldName: 'River Bottom' });
  const { page } = await openDevice(await operation.getDispatcher(), {
    size: 'tablet',
  });
  await page.getByRole('tab', { name: 'Records' }).click();
  await expect(page.getByText('Missing: Crop, Target pest.')).toBeVisible();

  await pressButton(page, 'Amend');
  await page.getByLabel('Acres applied').fill('140');
  await page.getByLabel('Crop', { exact: true }).fill('Soybeans');
  await pressButton(page, 'Review changes');
  await pressButton(page, 'Save amendment');
  await expect(page.getByText('Missing: Target pest.')).toBeVisible();
  await expect(page.getByText('Azoxy 2SC total: 140.00 gal')).toBeVisible();
  await pressButton(page, 'Mark reviewed');
  await expect(page.getByText(/Needs attention/)).toHaveCount(0);

  await page.getByLabel('Search records').fill('river');
  await expect(page.getByRole('button', { name: /West Pivot/ })).toBeHidden();
  await pressButton(page, /River Bottom/);
  await expect(
    page.getByRole('heading', { name: 'River Bottom' }),
  ).toBeVisible();
  await pressButton(page, 'More actions');
  await pressButton(page, /Void record/);
  await page.getByLabel('Reason').fill('Wrong field');
  await page.getByRole('radio', { name: 'Yes, reopen it' }).click();
  await pressButton(page, 'Void record');
  await expect
    .poll(async () =>
      (await operation.listRows('record')).flatMap(
        record => record.voiding ?? [],
      ),
    )
    .toMatchObject([{ reason: 'Wrong field', shouldReapply: true }]);

  await pressButton(page, 'Export records');
  expect(
    parse(await readSharedFile(page, 'Export 1 record'), {
      bom: true,
      columns: true,
    }),
  ).toMatchObject([
    {
      Customer: "'=1+1",
      Crop: 'Soybeans',
      Acres: '140',
      Revision: '2',
      Reviewed: 'Yes',
    },
  ]);
  await page.getByRole('radio', { name: 'PDF' }).click();
  const [firstPage] = await extractPageTexts(
    await readSharedFile(page, 'Export 1 record'),
  );
  expect(firstPage).toMatch(/Revision 2, amended by Dana Whitlock.*West Pivot/);
});
