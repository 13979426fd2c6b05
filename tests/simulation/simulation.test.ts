import { difference } from 'es-toolkit';
import { beforeAll, expect, test } from 'vitest';

import { OPERATIONS } from '@/domain/registry/operations';

import { loadAreas } from './loadAreas';
import { formatFailedRun, Simulation } from './Simulation';

/** Seeds start at 1. Runs beyond the minimum happen only until the rarest operation was applied. */
const MIN_RUN_COUNT = 50;
const MAX_RUN_COUNT = 150;

let areas;

beforeAll(async () => {
  areas = await loadAreas();
});

test('has a payload generator for every operation that a user submits', () => {
  const generatedNames = areas.flatMap((area) => Object.keys(area.payloadGenerators));
  // The photo queue submits `attachPhoto` by itself.
  expect(difference(Object.keys(OPERATIONS), generatedNames)).toEqual(['attachPhoto']);
});

test(
  'keeps every invariant under random faults, and applies every operation',
  { timeout: 300_000 },
  async () => {
    let unappliedNames = Object.keys(OPERATIONS);
    for (let seed = 1; seed <= (unappliedNames.length > 0 ? MAX_RUN_COUNT : MIN_RUN_COUNT); seed += 1) {
      const run = await new Simulation(areas, seed).runSteps();
      expect(run.violations, formatFailedRun(seed, run)).toEqual([]);
      unappliedNames = difference(unappliedNames, run.appliedOperationNames);
    }
    expect(unappliedNames).toEqual([]);
  },
);

test('repeats a run exactly from its seed', async () => {
  const { trace } = await new Simulation(areas, 1).runSteps();
  expect((await new Simulation(areas, 1).runSteps()).trace).toEqual(trace);
  expect((await new Simulation(areas, 2).runSteps()).trace).not.toEqual(trace);
});
