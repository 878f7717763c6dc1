import type { Entity, Member, MutableEntityName } from '@swathline/domain';
import type { UseCaseContext } from '../../../src/usecases/UseCaseContext';
import type { Replica } from '../environment/Replica';
import type { SeededRandom } from '../environment/SeededRandom';
import type { SimulatedDevice } from '../environment/SimulatedDevice';
import type { Values } from '../model/modelValues';
import type { Simulation } from '../Simulation';

export interface Actor {
  simulation: Simulation;
  random: SeededRandom;
  device: SimulatedDevice;
  replica: Replica;
  /** As the device knows the member; the server may know better. */
  member: Member;
  context: UseCaseContext;
}

/** The values that the member asked to save. */
export interface Intent {
  entity: MutableEntityName;
  entityId: string;
  values: Values;
}

export interface PreparedAction {
  /** The row in the editor, when it may be older than the visible one. */
  openedRow?: Entity;
  /** The app may not refuse it. */
  isFieldWork?: boolean;
  /** Checked once `run` has resolved, so `run` can add to it. */
  intents: Intent[];
  run(): Promise<unknown>;
}

export interface Action {
  weight: number;
  /** Returns nothing when the member's screens would not offer the action. */
  prepare(actor: Actor): PreparedAction | undefined;
}

export type ActionTable = Record<string, Action>;
