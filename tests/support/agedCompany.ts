import { mapValues, range } from 'es-toolkit';

import { HISTORY_RETENTION_MS } from '@/domain/records/defineCollection';
import { getReplicaExpiresAt } from '@/domain/registry/retention';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { storeCompany } from '@/functions/demo/storeCompany';
import { OPERATIONS_PER_WORKDAY } from '@/tests/bench/cost/assumptions';

import { addLargeCatalog } from './largeCompany';
import { createLargeFieldCompany } from './largeFieldCompany';
import { createRandom } from './random';
import { createTagId } from './tags';
import { createTestCompany } from './testCompany';
import { Workload } from './Workload';

const MONTH_DAY_COUNT = 365.25 / 12;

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

/**
 * Returns the typical company at `now`, after `monthCount` months of the `Workload` on every weekday. It has the
 * users and places of `createTestCompany`.
 *
 * Days whose history has left phones get only their replaced tools, tasks and comments.
 * `hasAllHistory` runs every operation of those days too.
 */
export function createAgedCompany({
  seed,
  monthCount,
  toolCount = 5000,
  hasAllHistory = false,
  now = Date.UTC(2027, 0, 15, 12),
  ...companyOptions
}) {
  const dayCount = Math.round(monthCount * MONTH_DAY_COUNT);
  const company = createTestCompany({ ...companyOptions, now: now - dayCount * DAY_MS - HOUR_MS });
  const { users, places } = addLargeCatalog(company, { seed, toolCount });
  createLargeFieldCompany({ seed, scale: toolCount / 5000, company, users });
  company
    .listRecords('tools')
    .forEach((tool, index) => company.updateRecord('tools', tool.id, { bleTagId: createTagId(index) }));

  const workload = new Workload(company, {
    random: createRandom(seed + 1),
    users: [...users, ...['crew', 'foreman'].map((id) => company.getRecord('users', id))],
    places,
  });
  let sample;
  for (const time of listWorkdayTimes(now, dayCount)) {
    company.now = time;
    if (hasAllHistory || time > now - HISTORY_RETENTION_MS - DAY_MS) {
      workload.runWorkday();
    } else {
      workload.replaceTools();
      copyCompletedTasks(company, (sample ??= workload.addCompletedTask()));
    }
  }
  company.now = now;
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
