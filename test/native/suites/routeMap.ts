import { describe, expect, it } from '@jest/globals';
import { addCalendarDays, type Role } from '@swathline/domain';
import { createJsonResponse } from '../../adapters';
import {
  buildField,
  buildHazard,
  buildJob,
  buildMember,
  buildObstacle,
  TEST_DATE,
  TEST_TIME_MS,
} from '../../builders';
import {
  act,
  expectNoText,
  expectTexts,
  findMarker,
  fireEvent,
  pressControl,
  pressMarker,
  renderSignedInApp,
  screen,
  selectOption,
  waitFor,
} from '../support';

const POLL_ROUTE = 'GET /positions/latest';
const field = buildField({ name: 'River Bottom' });
const hazard = buildHazard({
  fieldId: field.id,
  type: 'tower',
  heightFt: 120,
  note: 'Guy wires',
});
const driver = buildMember({
  role: 'driver',
  rigId: 'Truck 1',
  shareLocation: true,
});

function renderWithJob({
  size,
  date = TEST_DATE,
  role = 'pilot',
}: { size?: 'tablet'; date?: string; role?: Role } = {}) {
  return renderSignedInApp({
    member: { role },
    size,
    buildRows: assigneeId => ({
      member: [driver],
      field: [field],
      hazard: [hazard],
      obstacle: [buildObstacle()],
      job: [
        buildJob({ assigneeId, date, fieldIds: [field.id], status: 'sent' }),
      ],
    }),
  });
}

describe('route map', () => {
  it('selects a stop and hazards, and runs Direct to with time en route', async () => {
    const { device } = await renderWithJob();
    await pressControl('Map', 'tab');
    await pressMarker('Tower, 120 ft');
    await expectTexts('Guy wires');
    await pressMarker('FAA obstacle, tower, 190 ft');
    await expectTexts('Tower, 190 ft AGL');
    await pressControl('Close');

    await pressControl('Stops');
    await pressControl(/River Bottom/);
    await pressControl('Direct to');
    await expectTexts('Waiting for GPS');
    await act(() =>
      device.location.emitFix({ lat: 40.7, speedMps: 60, headingDeg: 0 }),
    );
    await expectTexts('360°T · 6.0 NM · 3 min');
    await pressControl('Close');
    await act(() => device.location.emitFix());
    await pressMarker('Your position');
    await expectTexts('Open job');

    await act(() => device.advanceTime(10_000));
    await expectTexts(/^No GPS/);
    await pressControl('End Direct to');
    await expectNoText(/°T/);
  });

  it("ages a driver's position by the server's clock, and polls only while visible", async () => {
    const { device } = await renderWithJob({ size: 'tablet' });
    device.network.injectFault(
      async () =>
        createJsonResponse({
          positions: [
            { memberId: driver.id, lon: -98.5, lat: 40.7, at: TEST_TIME_MS },
          ],
          serverTime: TEST_TIME_MS + 6 * 60_000,
        }),
      { route: POLL_ROUTE },
    );
    const getPollCount = () => device.network.countRequests(POLL_ROUTE);
    async function reopenApp() {
      await act(() => device.system.setForeground(false));
      await act(() => device.system.setForeground(true));
      await act(() => device.waitUntilIdle());
    }
    expect(getPollCount()).toBe(0);

    await pressControl('Map', 'tab');
    const marker = await findMarker('Truck 1, last seen 6 min ago');
    expect(marker.content).toMatchObject({ tone: 'neutral' });
    await pressControl(/Truck 1/);
    await expectTexts(/Position sent 6 min ago/);
    await reopenApp();
    expect(getPollCount()).toBeGreaterThan(1);

    await pressControl('Settings', 'tab');
    const visiblePollCount = getPollCount();
    await reopenApp();
    expect(getPollCount()).toBe(visiblePollCount);
    expect(device.location.isWatching).toBe(false);
  });

  it("opens on a job's field and date", async () => {
    const { device, server } = await renderWithJob({
      date: addCalendarDays(TEST_DATE, 2),
    });
    const [job] = server.listRows('job');
    await act(() =>
      device.interactions.incomingUrls.emit(`swathline://jobs/${job?.id}`),
    );
    await pressControl('Show on the map');
    await expectTexts('Open job');
    const marker = await findMarker('Stop 1, River Bottom');
    expect(marker.content).toMatchObject({ isSelected: true });
  });

  it('applies the hand-off and sharing settings', async () => {
    const { device, server, account } = await renderWithJob({
      role: 'applicator',
    });
    await pressControl('Settings', 'tab');
    await selectOption('Road app', 'Waze');
    await pressControl('Deg & min', 'radio');
    await fireEvent(
      screen.getByLabelText('Share my position'),
      'valueChange',
      true,
    );
    await waitFor(() => {
      expect(device.location.backgroundNotice?.title).toBe(
        'Sharing your position',
      );
      expect(server.listRows('member')).toContainEqual(
        expect.objectContaining({ id: account.memberId, shareLocation: true }),
      );
    });

    await pressControl('Map', 'tab');
    await pressMarker('Stop 1, River Bottom');
    await pressControl('Hand off');
    await expectTexts('Waze is not installed on this device.');
    await pressControl(/^Copy coordinates/);
    await expectTexts('Coordinates copied.');
    expect(device.interactions.clipboardText).toBe("N40°48.000' W98°30.000'");
  });
});
