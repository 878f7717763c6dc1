import { afterAll, expect, test } from 'vitest';
import { startSimulationServer } from './environment/SimulationServer';
import { runSeed } from './runSeed';
import { describeFailure } from './SeedResult';

const server = await startSimulationServer();
afterAll(() => server.close());

test.each([1, 2, 3, 4, 5])('seed %d keeps G1 to G8', async seed => {
  const result = await runSeed(server, seed);
  expect(result.failure, describeFailure(result)).toBeNull();
});

test('a seed replays the same events', async () => {
  const { trace, failure } = await runSeed(server, 6);
  expect(failure).toBeNull();
  expect(trace.length).toBeGreaterThan(300);
  expect((await runSeed(server, 6)).trace).toEqual(trace);
});
