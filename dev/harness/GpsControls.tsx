import {
  formatDecimalDegrees,
  MPS_PER_MPH,
  parseCoordinates,
  type LonLat,
} from '@swathline/domain';
import { useState } from 'react';
import { useStore } from 'zustand';
import { AIRSTRIP_POSITION } from '../demo/sectionGrid';
import type { Trip } from '../simulator/deviceState';
import {
  planRoadTrip,
  planSprayTrip,
  SPRAY_PROFILES,
} from '../simulator/planTrips';
import { ControlButton, ControlGroup, SelectControl } from './controls';
import type { HarnessDevice } from './HarnessDevice';

const TIME_SCALE_OPTIONS = [1, 2, 5, 10, 30, 60].map(
  scale => [scale, `${scale}×`] as const,
);
const ACCURACY_OPTIONS = [
  [4, 'Good, ±4 m'],
  [65, 'Poor, ±65 m'],
] as const;

export function GpsControls({ device }: { device: HarnessDevice }) {
  const { simulator } = device;
  const { position, trip, timeScale, accuracyM, clockOffsetMs } = useStore(
    simulator.store,
  );
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const clockOffsetMinutes = Math.round(clockOffsetMs / 60_000);

  function startFieldTrip(planTrip: (outerRing: LonLat[]) => Trip): void {
    const outerRing = device.findOpenField();
    setErrorMessage(
      outerRing ? null : 'Open a screen that shows the field on a map first.',
    );
    if (outerRing) {
      simulator.updateState({ trip: planTrip(outerRing) });
    }
  }

  function submitPosition(form: FormData): void {
    const result = parseCoordinates(String(form.get('position')));
    setErrorMessage(result.isValid ? null : result.message);
    if (result.isValid) {
      simulator.updateState({ position: result.point, trip: null });
    }
  }

  return (
    <ControlGroup title="GPS">
      <p className="control-row">
        <strong>{formatDecimalDegrees(position)}</strong>
        {trip ? `${Math.round(trip.speedMps / MPS_PER_MPH)} mph` : 'Stopped'}
      </p>
      <div className="button-grid">
        <ControlButton
          icon="airplane"
          label="Fly the field"
          onClick={() =>
            startFieldTrip(ring => planSprayTrip(ring, SPRAY_PROFILES.aerial))
          }
        />
        <ControlButton
          icon="tractor-variant"
          label="Spray by rig"
          onClick={() =>
            startFieldTrip(ring => planSprayTrip(ring, SPRAY_PROFILES.ground))
          }
        />
        <ControlButton
          icon="truck-outline"
          label="Drive to field"
          onClick={() =>
            startFieldTrip(ring => planRoadTrip(position, ring[0]!))
          }
        />
        <ControlButton
          icon="warehouse"
          label="Drive to base"
          onClick={() =>
            simulator.updateState({
              trip: planRoadTrip(position, AIRSTRIP_POSITION),
            })
          }
        />
        <ControlButton
          icon="stop"
          label="Stop"
          onClick={() => simulator.updateState({ trip: null })}
        />
        <ControlButton
          icon="backup-restore"
          label="Reset"
          onClick={() =>
            simulator.updateState({
              position: AIRSTRIP_POSITION,
              trip: null,
              clockOffsetMs: 0,
            })
          }
        />
      </div>
      <form className="control-row" action={submitPosition}>
        <input
          type="text"
          name="position"
          aria-label="Position"
          placeholder="Latitude, longitude"
        />
        <button type="submit">Set position</button>
      </form>
      {errorMessage && <p role="alert">{errorMessage}</p>}
      <SelectControl
        label="Speed"
        value={timeScale}
        options={TIME_SCALE_OPTIONS}
        onChange={value => simulator.updateState({ timeScale: value })}
      />
      <SelectControl
        label="Accuracy"
        value={accuracyM}
        options={ACCURACY_OPTIONS}
        onChange={value => simulator.updateState({ accuracyM: value })}
      />
      {clockOffsetMinutes > 0 && (
        <small>Fast trips put this clock {clockOffsetMinutes} min ahead.</small>
      )}
    </ControlGroup>
  );
}
