import { ScriptedClock } from '../adapters';
import type { Account, Replica } from './environment/Replica';
import { SeededRandom } from './environment/SeededRandom';
import type { SimulatedDevice } from './environment/SimulatedDevice';
import { SimulatedNetwork } from './environment/SimulatedNetwork';
import type { SimulationServer } from './environment/SimulationServer';
import { EventLog } from './EventLog';
import type { ModelState } from './model/ModelState';
import { ReferenceModel } from './model/ReferenceModel';

export interface EmittedFix {
  /** Unique within the track, so it identifies the point. */
  altitudeM: number;
  /** The recorder has counted it as stored. */
  isConfirmed: boolean;
}

/** The state of one seed's run. */
export class Simulation {
  readonly clock = new ScriptedClock();
  readonly log = new EventLog();
  readonly model = new ReferenceModel();
  readonly random: SeededRandom;
  readonly network: SimulatedNetwork;
  readonly accounts: Account[] = [];
  readonly devices: SimulatedDevice[] = [];
  readonly replicasByToken = new Map<string, Replica>();
  readonly photoBytesById = new Map<string, Buffer>();
  readonly fixesByTrackId = new Map<string, EmittedFix[]>();
  backupState: ModelState | null = null;
  /** The ends of the lasting faults. */
  readonly recoveries: { stepIndex: number; recover(): unknown }[] = [];

  constructor(
    readonly server: SimulationServer,
    seed: number,
  ) {
    this.random = new SeededRandom(`decisions/${seed}`);
    this.network = new SimulatedNetwork(server, this.random, this.log);
  }
}
