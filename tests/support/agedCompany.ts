import { mapValues, noop, range } from 'es-toolkit';

import { HISTORY_RETENTION_MS } from '@/domain/records/defineCollection';
import { getReplicaExpiresAt } from '@/domain/registry/retention';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { storeCompany } from '@/functions/demo/storeCompany';
import { OPERATIONS_PER_WORKDAY } from '@/tests/bench/cost/assumptions';

import { addFeatureUsage, createFeatureWorkday } from './featureUsage';
import { addLargeCatalog } from './largeCompany';
import { createLargeFieldCompany } from './largeFieldCompany';
import { createRandom } from './random';
import { createTagId } from './tags';
import { createTestCompany } from './testCompany';
import { Workload } from './Workload';

const MONTH_DAY_COUNT = 365.25 / 12;

function countDays(monthCount) {
  return Math.round(monthCount * MONTH_DAY_COUNT);
}

/** Lists the start of each weekday in the `dayCount` days before `now`, oldest first. */
function listWorkdayTimes(now, dayCount) {
  return range(dayCount)
    .map((dayIndex) => now - (dayCount - dayIndex) * DAY_MS + HOUR_MS)
    .filter((time) => ![0, 6].includes(new Date(time).getUTCDay()));
}

/** Adds one workday's completed tasks and their comments as copies of `sample`, dated `company.now`. */
function copyCompletedTasks(company, sample) {
  function copyRecord(collection, record, changes) {
    const fields = mapValues(record, (value, field) =>
      value && /^at$|At$/.test(field) ? company.now : value,
    );
    return company.addRecord(collection, { ...fields, id: company.createUuid(), ...changes });
  }
  const tasks = range(OPERATIONS_PER_WORKDAY.completeTask).map(() => copyRecord('tasks', sample.task));
  for (const index of range(OPERATIONS_PER_WORKDAY.addComment))
    copyRecord('comments', sample.comment, { taskId: tasks[index % tasks.length].id });
}

/** Returns when a company that is `monthCount` months old at `now` was founded. */
export function getFoundingTime(now, monthCount) {
  return now - countDays(monthCount) * DAY_MS - HOUR_MS;
}

/**
 * Runs the `Workload` on every weekday of the `monthCount` months before `now`. Days whose history has left phones
 * get only their replaced tools, tasks and comments, unless `hasAllHistory` is set. `usesAllFeatures` adds loans,
 * rentals, repairs and inspections.
 */
export function ageCompany(
  company,
  { seed, monthCount, now, users, hasAllHistory, usesAllFeatures, ...workloadOptions },
) {
  const workload = new Workload(company, {
    random: createRandom(seed + 1),
    users: [...users, ...['crew', 'foreman'].map((id) => company.getRecord('users', id))],
    ...workloadOptions,
  });
  const runFeatureWorkday = usesAllFeatures ? createFeatureWorkday(company) : noop;
  let sample;
  for (const time of listWorkdayTimes(now, countDays(monthCount))) {
    company.now = time;
    if (hasAllHistory || time > now - HISTORY_RETENTION_MS - DAY_MS) {
      workload.runWorkday();
    } else {
      workload.replaceTools();
      copyCompletedTasks(company, (sample ??= workload.addCompletedTask()));
    }
    runFeatureWorkday();
  }
  company.now = now;
  if (usesAllFeatures)
    addFeatureUsage(
      company,
      workload.toolIds.map((id) => company.getRecord('tools', id)),
    );
}

/** Returns the typical company after `ageCompany`. It has the users and places of `createTestCompany`. */
export function createAgedCompany({
  seed,
  monthCount,
  toolCount = 5000,
  hasAllHistory = false,
  usesAllFeatures = false,
  now = Date.UTC(2027, 0, 15, 12),
  ...companyOptions
}) {
  const company = createTestCompany({ ...companyOptions, now: getFoundingTime(now, monthCount) });
  const { users, places } = addLargeCatalog(company, { seed, toolCount });
  createLargeFieldCompany({ seed, scale: toolCount / 5000, company, users });
  company
    .listRecords('tools')
    .forEach((tool, index) => company.updateRecord('tools', tool.id, { bleTagId: createTagId(index) }));
  ageCompany(company, { seed, monthCount, now, users, places, hasAllHistory, usesAllFeatures });
  return company;
}

/** Stores `company` on the emulator, without the records that no load reads: seen events and expired history. */
export function storeAgedCompany(server, company) {
  const writes = company
    .listWrites()
    .filter(
      ({ collection, record }) =>
        collection === 'tools' ||
        (collection !== 'seenEvents' && getReplicaExpiresAt(collection, record) > company.now),
    );
  return storeCompany(server, { companyId: company.companyId, mediaFiles: [], listWrites: () => writes });
}
