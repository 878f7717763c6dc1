import { expect } from '@playwright/test';
import { createLocalProjection } from '@swathline/domain';
import { TEST_CENTER } from '../../builders';
import type { TestDevice } from './TestDevice';

/** Furlongs east and north of TEST_CENTER. A square furlong is 10 ac. */
type GridPoint = [x: number, y: number];

const FURLONG_M = 201.168;
/** A tap is rounded to a whole pixel, which is several metres. */
const ACRES_TOLERANCE = 0.04;

const toLonLat = ([x, y]: GridPoint) =>
  createLocalProjection(TEST_CENTER).unproject([x * FURLONG_M, y * FURLONG_M]);

export class FieldEditorPage {
  constructor(private readonly device: TestDevice) {}

  getButton(name: string) {
    return this.device.page.getByRole('button', { name, exact: true });
  }

  /** Resolves once the map shows the device's position. */
  async openNewField(): Promise<void> {
    await this.device.page.getByRole('tab', { name: 'Fields' }).click();
    await this.getButton('New field').click();
    await this.waitForMap();
  }

  /** Waits until the own position's marker has stopped moving. */
  async waitForMap(): Promise<void> {
    await this.getButton('Go to a place').waitFor();
    await this.device.page
      .getByRole('button', { name: /^Your position/ })
      .hover();
  }

  async selectTool(name: string): Promise<void> {
    await this.device.page.getByRole('radio', { name }).click();
  }

  async tapPoints(...points: GridPoint[]): Promise<void> {
    for (const point of points) {
      await this.device.tapMap(toLonLat(point));
    }
  }

  async dragMarker(name: string, point: GridPoint): Promise<void> {
    const { page } = this.device;
    await this.getButton(name).hover();
    const { x, y } = await page.evaluate(
      value => window.deviceControls.mapRegistry.projectPoint(value),
      toLonLat(point),
    );
    await page.mouse.down();
    await page.mouse.move(x, y, { steps: 3 });
    await page.mouse.up();
  }

  async expectAcres(expectedAcres: number): Promise<void> {
    const label = this.device.page.getByRole('status').getByText(/^[\d.]+ ac$/);
    await expect
      .poll(async () =>
        Math.abs(parseFloat(await label.innerText()) / expectedAcres - 1),
      )
      .toBeLessThan(ACRES_TOLERANCE);
  }
}
