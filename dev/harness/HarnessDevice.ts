import {
  computeBounds,
  computeDistanceM,
  getBoundsCenter,
  type LonLat,
} from '@swathline/domain';
import { capitalize, minBy } from 'es-toolkit';
import { createRef } from 'react';
import type { MapSnapshot } from '../adapters/map/MapRegistry';
import type { DemoMemberKey } from '../demo/demoMembers';
import type { HarnessEnvironment } from '../environment/harnessApi';
import { DeviceSimulator } from '../simulator/DeviceSimulator';

export interface ScreenSize {
  width: number;
  height: number;
}

/** A device as the harness page sees it: its simulator and the frame that runs its app. */
export class HarnessDevice {
  readonly frameRef = createRef<HTMLIFrameElement>();
  readonly simulator: DeviceSimulator;
  readonly label: string;
  readonly initialUrl: string;

  constructor(
    readonly environment: HarnessEnvironment,
    readonly name: string,
    readonly screenSize: ScreenSize,
    /** The demo member that the device's first boot signs in. */
    initialMemberKey: DemoMemberKey,
  ) {
    this.simulator = new DeviceSimulator(environment.storageId, name);
    this.label = capitalize(name);
    this.initialUrl = this.simulator.hasStoredState()
      ? `/?device=${name}`
      : this.getSignInUrl(initialMemberKey);
  }

  signIn(memberKey: string): void {
    this.frameRef.current?.contentWindow?.location.replace(
      this.getSignInUrl(memberKey),
    );
  }

  getMapSnapshot(): MapSnapshot | null {
    return (
      this.frameRef.current?.contentWindow?.deviceControls?.mapRegistry.getSnapshot() ??
      null
    );
  }

  /** The outer ring of the field nearest the center of the map on screen. */
  findOpenField(): LonLat[] | undefined {
    const snapshot = this.getMapSnapshot();
    if (!snapshot) {
      return undefined;
    }
    const outerRings = snapshot.scene.polygons
      .filter(({ id }) => id.startsWith('field:'))
      .flatMap(({ rings }) => rings.slice(0, 1));
    return minBy(outerRings, ring =>
      computeDistanceM(
        getBoundsCenter(computeBounds(ring)),
        snapshot.viewport.center,
      ),
    );
  }

  private getSignInUrl(memberKey: string): string {
    return `/?device=${this.name}&member=${memberKey}`;
  }
}
