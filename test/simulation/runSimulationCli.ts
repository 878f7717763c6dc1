import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { range } from 'es-toolkit';
import { z } from 'zod';
import type { EventCounts } from './EventLog';
import { describeFailure, type SeedResult } from './SeedResult';

const USAGE =
  'usage: npm run test:simulation -- [--seed-count N] [--first-seed K] [--workers N] [--trace]';

const optionsSchema = z.object({
  'seed-count': z.coerce.number().int().min(1).default(100),
  'first-seed': z.coerce.number().int().min(0).default(1),
  workers: z.coerce
    .number()
    .int()
    .min(1)
    .default(Math.min(availableParallelism(), 8)),
  trace: z.boolean().default(false),
});

function parseOptions() {
  try {
    const { values } = parseArgs({
      options: {
        'seed-count': { type: 'string' },
        'first-seed': { type: 'string' },
        workers: { type: 'string' },
        trace: { type: 'boolean' },
      },
    });
    return optionsSchema.parse(values);
  } catch (error) {
    console.error(
      error instanceof z.ZodError ? z.prettifyError(error) : String(error),
    );
    console.error(USAGE);
    return process.exit(2);
  }
}

async function runWorker(
  seeds: number[],
  onResult: (result: SeedResult) => void,
) {
  const worker = fork(join(__dirname, 'simulationWorker.ts'));
  worker.on('message', onResult);
  worker.send(seeds);
  process.once('SIGINT', () => worker.connected && worker.disconnect());
  await once(worker, 'exit');
}

async function runSimulationCli(): Promise<void> {
  const options = parseOptions();
  const { 'first-seed': firstSeed, 'seed-count': seedCount } = options;
  const workerCount = Math.min(options.workers, seedCount);
  const totals: EventCounts = {};
  let passedCount = 0;
  let failedCount = 0;

  function handleResult(result: SeedResult) {
    if (options.trace) {
      console.log(result.trace.join('\n'));
    }
    if (result.failure !== null) {
      failedCount += 1;
      console.log(describeFailure(result));
    } else if (++passedCount % 100 === 0) {
      console.log(`${passedCount} seeds passed`);
    }
    for (const [name, count] of Object.entries(result.counts)) {
      totals[name] = (totals[name] ?? 0) + count;
    }
  }

  await Promise.all(
    range(workerCount).map(index =>
      runWorker(
        range(firstSeed + index, firstSeed + seedCount, workerCount),
        handleResult,
      ),
    ),
  );
  for (const name of Object.keys(totals).sort()) {
    console.log(`${String(totals[name]).padStart(8)}  ${name}`);
  }
  console.log(
    `${passedCount} of ${seedCount} seeds passed and ${failedCount} failed in ${Math.round(process.uptime())} s`,
  );
  process.exitCode = passedCount === seedCount ? 0 : 1;
}

void runSimulationCli();
