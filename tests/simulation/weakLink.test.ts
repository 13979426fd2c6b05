import { expect, test } from 'vitest';

import { formatFailedRun } from './Simulation';
import { WeakLinkSimulation } from './WeakLinkSimulation';
import { WEAK_LINK_WORKLOADS } from './weakLinkWorkloads';

const WORKLOAD_NAMES = Object.keys(WEAK_LINK_WORKLOADS);
const RUNS = [...WORKLOAD_NAMES, ...WORKLOAD_NAMES].map((name, index) => [name, index + 1]);

test.each(RUNS)(
  '%s converges while the link stays weak, seed %i',
  { timeout: 60_000 },
  async (name, seed) => {
    const simulation = new WeakLinkSimulation(seed);
    const run = await simulation.runSteps();
    expect(simulation.workloadName).toBe(name);
    expect(run.violations, formatFailedRun(seed, run)).toEqual([]);
  },
);
