import { ROLES } from '@/domain/roles';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { LINK_MODES } from '@/tests/support/memoryLink';

export function changeLink(simulation, phone) {
  const mode = phone.link.mode === 'online' ? simulation.random.pickOne(LINK_MODES) : 'online';
  simulation.recordEvent(phone, `link is ${mode}`);
  phone.link.setMode(mode);
}

/** Kills the app at once, or at one of its next storage writes. */
export function killApp(simulation, phone) {
  const stepCount = simulation.random.getInteger(0, 12);
  simulation.recordEvent(phone, `is killed after ${stepCount} storage steps`);
  if (stepCount === 0) phone.killApp();
  else phone.disk.killAtStep = phone.disk.stepCount + stepCount;
}

export function changeQuota(simulation, { disk, ...phone }) {
  disk.freeBytes =
    disk.freeBytes === Infinity ? simulation.random.pickOne([-1e9, 0, 1000, 20_000]) : Infinity;
  simulation.recordEvent(phone, `has ${disk.freeBytes} free bytes`);
}

export function corruptReplica(simulation, phone) {
  const { random } = simulation;
  const { disk } = phone;
  const key = random.pickOne(disk.listKeys(`replica/${phone.caller.companyId}/${phone.caller.userId}/`));
  if (!key) return;
  simulation.recordEvent(phone, `is killed and ${key} is corrupted`);
  phone.killApp();
  if (random.getBoolean()) disk.values.delete(key);
  else disk.values.set(key, random.pickOne([disk.values.get(key).slice(0, -10), '{}', 'null']));
}

export function changeClock(simulation, phone) {
  const { random } = simulation;
  phone.clockOffsetMs = random.pickOne([0, MINUTE_MS, HOUR_MS, 400 * DAY_MS]) * random.pickOne([-1, 1]);
  simulation.recordEvent(phone, `clock is off by ${phone.clockOffsetMs} ms`);
}

export function returnToForeground(simulation, phone) {
  simulation.recordEvent(phone, 'returns to the foreground');
  if (phone.isRunning) phone.client.restartSync();
}

export function skipDays(simulation) {
  const dayCount = simulation.random.pickOne([1, 15, 31]);
  simulation.recordEvent(null, `${dayCount} days pass`);
  simulation.clock.skipTime(dayCount * DAY_MS);
}

/** The office changes the role or the access of the phone's user. */
export function changeAccess(simulation, phone) {
  const { random } = simulation;
  const { userId } = phone.caller;
  const op = random.pickOne(['changeRole', 'changeRole', 'disableUser', 'revokeSessions']);
  const roleFields = op === 'changeRole' && { role: random.pickOne(ROLES), isAdmin: random.getBoolean(0.2) };
  return simulation.pushOfficeOperation(op, { userId, ...roleFields });
}

export function startNewGeneration(simulation) {
  simulation.recordEvent(null, 'starts a new replica generation');
  return simulation.server.startNewGeneration();
}

export function runServerJob(simulation) {
  const [name, runJob] = simulation.random.pickOne(simulation.serverJobs) ?? [];
  if (!name) return undefined;
  simulation.recordEvent(null, `runs ${name}`);
  return simulation.server.commitChanges(runJob);
}

/** Ends each lasting fault of `phone` with some probability, so that most phones work most of the time. */
export async function recoverPhone(simulation, phone) {
  const { random, server } = simulation;
  const { userId } = phone.caller;
  if (phone.link.mode !== 'online' && random.getBoolean(0.15)) changeLink(simulation, phone);
  if (phone.disk.freeBytes !== Infinity && random.getBoolean(0.25)) changeQuota(simulation, phone);
  if (!phone.appProcess.isAlive) {
    simulation.recordEvent(phone, 'starts');
    await phone.startApp();
  } else if (server.records.getRecord('users', userId).status === 'disabled') {
    if (random.getBoolean()) await simulation.pushOfficeOperation('enableUser', { userId });
  } else if (phone.isRunning && !phone.isSigningOut && phone.status.access === 'revoked') {
    simulation.recordEvent(phone, 'signs in again');
    await phone.switchUser(userId);
  }
}
