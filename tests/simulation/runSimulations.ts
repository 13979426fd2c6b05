import { parseArgs } from 'node:util';

import { runScript, SetupError } from '@/dev/scripts/environment';
import { OPERATIONS } from '@/domain/registry/operations';

import { loadAreas } from './loadAreas';
import { formatFailedRun, Simulation } from './Simulation';
import { WeakLinkSimulation } from './WeakLinkSimulation';

const PROGRESS_INTERVAL = 500;

function parseCount(name, text) {
  if (!/^[1-9]\d{0,8}$/.test(text))
    throw new SetupError(`--${name} must be a positive integer, received ${text}`);
  return Number(text);
}

function formatCounts(countsByName) {
  return Object.entries(countsByName)
    .sort(([, left], [, right]) => left - right)
    .map((entry) => entry.join(' '))
    .join(', ');
}

runScript(async () => {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: '1' },
      runs: { type: 'string', default: '100' },
      'weak-link': { type: 'boolean' },
    },
  });
  const firstSeed = parseCount('seed', values.seed);
  const runCount = parseCount('runs', values.runs);
  const areas = await loadAreas();
  const appliedCounts = Object.fromEntries(Object.keys(OPERATIONS).map((name) => [name, 0]));
  const failureCounts = {};
  const startTime = performance.now();
  console.log(`Running seeds ${firstSeed} to ${firstSeed + runCount - 1}`);
  for (let seed = firstSeed; seed < firstSeed + runCount; seed += 1) {
    const simulation = values['weak-link'] ? new WeakLinkSimulation(seed) : new Simulation(areas, seed);
    const run = await simulation.runSteps();
    if (run.violations.length > 0) {
      // The script exits at once, which would cut off output that is still buffered for a pipe.
      await new Promise((resolve) => process.stdout.write(`${formatFailedRun(seed, run)}\n`, resolve));
      return 1;
    }
    for (const name of run.appliedOperationNames ?? []) appliedCounts[name] += 1;
    for (const code of run.failureCodes ?? []) failureCounts[code] = (failureCounts[code] ?? 0) + 1;
    if (seed % PROGRESS_INTERVAL === 0) console.log(`Passed up to seed ${seed}`);
  }
  if (!values['weak-link']) {
    console.log(`Applied operations: ${formatCounts(appliedCounts)}`);
    console.log(`Rejected by the server: ${formatCounts(failureCounts)}`);
  }
  console.log(`${runCount} runs passed, ${Math.round((performance.now() - startTime) / runCount)} ms each`);
  return 0;
});
