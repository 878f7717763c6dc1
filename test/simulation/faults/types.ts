import type { SimulatedDevice } from '../environment/SimulatedDevice';
import type { Simulation } from '../Simulation';

export interface FaultTarget {
  simulation: Simulation;
  device: SimulatedDevice;
  /** Call it each time the fault takes effect. */
  countOccurrence(): void;
}

/** Ends a lasting fault. */
export type Recovery = () => unknown;

export interface SimulatedFault {
  weight: number;
  inject(target: FaultTarget): Recovery | void | Promise<Recovery | void>;
}

export type FaultTable = Record<string, SimulatedFault>;
