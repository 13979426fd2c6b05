import { compact, orderBy, sortBy } from 'es-toolkit';

import type { RecordTransaction } from '@/domain/operations/context';
import type { User } from '@/domain/people/types';
import { formatPhotoPath, MEDIA_URL_PREFIX } from '@/domain/photos/photos';
import type { RecordReader } from '@/domain/records/types';
import { CATALOG_ROLES, hasRole } from '@/domain/roles';
import type { Tool } from '@/domain/tools/types';

import type { Inspection } from './types';

/** With two, a phone without signal shows the right due date after the latest pass is voided. */
const RETAINED_PASS_COUNT = 2;

/** Sorts the latest first, in an order that does not depend on when results reached the server. */
export function sortInspections(inspections: readonly Inspection[]): Inspection[] {
  return orderBy(inspections, ['date', 'occurredAt', 'id'], ['desc']);
}

/**
 * Derives a tool's state for one schedule, and which of its results are the latest. `toolInspections` must include
 * every result that is or can become one of those. `previousState` stands in for results that a phone has not loaded.
 */
export function deriveInspectionState(
  transaction: RecordTransaction,
  { toolId, scheduleId }: Inspection,
  toolInspections: readonly Inspection[],
  previousState?: Tool['inspectionStates'][number],
): void {
  const tool = transaction.requireRecord('tools', toolId);
  const inspections = sortInspections(toolInspections.filter((other) => other.scheduleId === scheduleId));
  const validInspections = inspections.filter(({ voidedAt }) => voidedAt === null);
  const [lastResult] = validInspections;
  const passes = validInspections.filter(({ outcome }) => outcome === 'pass').slice(0, RETAINED_PASS_COUNT);
  for (const inspection of inspections) {
    const latestOfToolId = inspection === lastResult || passes.includes(inspection) ? toolId : null;
    const closedAt = latestOfToolId ? tool.retiredAt : transaction.now;
    if (latestOfToolId !== inspection.latestOfToolId)
      transaction.updateRecord('inspections', inspection.id, { latestOfToolId, closedAt });
  }
  const states = tool.inspectionStates.filter((state) => state.scheduleId !== scheduleId);
  if (lastResult) {
    const failDate = lastResult.outcome === 'fail' ? lastResult.date : null;
    const previousFailDate = previousState?.failDate;
    states.push({
      scheduleId,
      passDate: compact([passes[0]?.date, previousState?.passDate]).sort().at(-1) ?? null,
      failDate: previousFailDate && previousFailDate > lastResult.date ? previousFailDate : failDate,
    });
  }
  transaction.updateRecord('tools', toolId, { inspectionStates: sortBy(states, ['scheduleId']) });
}

export function canVoidInspection(user: User, inspection: Inspection): boolean {
  return hasRole(user, ...CATALOG_ROLES) || (hasRole(user, 'foreman') && inspection.userId === user.id);
}

/** Voiding a failure ends the damage only if nobody has moved, repaired or reported the tool since. */
export function isOnlyCauseOfDamage({ causedDamage }: Inspection, tool: Tool): boolean {
  return (
    tool.isDamaged &&
    causedDamage?.custodyOperationId === tool.custodyOperationId &&
    causedDamage.damageReportCount === tool.damageReportCount
  );
}

/** Returns a record whose photo is the result's certificate, also after the photo's own record has left the phone. */
export function getCertificateRecord(reader: RecordReader, inspection: Inspection): Inspection {
  const { certificate } = inspection;
  if (!certificate || certificate.recordId === inspection.id) return inspection;
  const photoUrl = MEDIA_URL_PREFIX + formatPhotoPath({ collection: 'inspections', ...certificate });
  return reader.getRecord('inspections', certificate.recordId) ?? { ...inspection, photoUrl };
}
