import { range } from 'es-toolkit';
import { beforeAll, expect, test } from 'vitest';

import { loadAreas } from './loadAreas';
import { formatFailedRun, Simulation } from './Simulation';

const SEEDS = range(1, 41);

let areas;

beforeAll(async () => {
  areas = await loadAreas();
});

test('keeps every invariant under random operations and faults', async () => {
  for (const seed of SEEDS) {
    const run = await new Simulation(areas, seed).runSteps();
    expect(run.violations, formatFailedRun(seed, run)).toEqual([]);
  }
});

test('repeats a run exactly from its seed', async () => {
  const { trace } = await new Simulation(areas, 1).runSteps();
  expect((await new Simulation(areas, 1).runSteps()).trace).toEqual(trace);
  expect((await new Simulation(areas, 2).runSteps()).trace).not.toEqual(trace);
});
