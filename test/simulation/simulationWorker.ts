import { startSimulationServer } from './environment/SimulationServer';
import { runSeed } from './runSeed';

/** Sends each SeedResult to the parent process. An interrupt ends the run after the current seed, so the database is dropped. */
async function runSeeds(seeds: number[]): Promise<void> {
  const server = await startSimulationServer();
  try {
    for (const seed of seeds) {
      const result = await runSeed(server, seed);
      await new Promise(resolve => process.send?.(result, resolve));
      if (!process.connected) {
        return;
      }
    }
    process.disconnect();
  } finally {
    await server.close();
  }
}

process.on('SIGINT', () => {});
process.once('message', runSeeds);
