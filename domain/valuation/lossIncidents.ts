import { groupBy, union } from 'es-toolkit';

import { THEFT_REASON_CODE, THEFT_WITHDRAWAL_REASON_CODE } from '@/domain/condition/theftReasons';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { Timestamp } from '@/domain/records/types';
import type { Repair } from '@/domain/repairs/types';
import { sortToolEvents } from '@/domain/tools/toolHistory';
import { isUnretired } from '@/domain/tools/toolRecords';
import { isReturnedToVendor } from '@/domain/tools/toolStatus';
import type { Custody, Tool, ToolEvent, ToolEventType } from '@/domain/tools/types';

import { getToolValueCents, sumKnownCents } from './toolValues';

export const MISSING_HISTORY_TYPES: readonly ToolEventType[] = ['missing', 'found', 'reinstate', 'merge'];
export const DAMAGE_HISTORY_TYPES: readonly ToolEventType[] = ['damaged', 'repaired', 'repair_end'];
/** Release 1.0.0 recorded such damage only on the `reject` event. */
export const DAMAGE_REJECTION_REASON_CODE = 'arrived_damaged';
/** An event with one of these ends a condition that was entered by mistake. */
const CORRECTION_REASON_CODES = [THEFT_WITHDRAWAL_REASON_CODE, 'voided_inspection'];

/** `repair` is a paid repair without a damage report. */
export type IncidentKind = 'missing' | 'stolen' | 'damaged' | 'repair';
export type IncidentOutcome =
  'missing' | 'found' | 'damaged' | 'repaired' | 'written_off' | 'returned_to_vendor';

/** One time that a tool was missing or damaged, with its custody when that was reported. */
export interface LossIncident extends Custody {
  id: string;
  tool: Tool;
  kind: IncidentKind;
  occurredAt: Timestamp;
  /** When an event ended the condition. */
  endedAt: Timestamp | null;
  outcome: IncidentOutcome;
  valueCents: number | null;
  repairCents: number | null;
  /** Set for at most one incident of a tool, so that its value counts once. */
  isValueLost: boolean;
}

type Condition = 'missing' | 'damaged';
const RESOLVED_OUTCOMES = {
  missing: 'found',
  stolen: 'found',
  damaged: 'repaired',
  repair: 'repaired',
} as const;

function createIncident(
  fields: Pick<LossIncident, 'id' | 'tool' | 'kind' | 'occurredAt' | 'valueCents' | keyof Custody>,
): LossIncident {
  const outcome = RESOLVED_OUTCOMES[fields.kind];
  return { ...fields, endedAt: null, outcome, repairCents: null, isValueLost: false };
}

export function getStartedCondition({ type, reasonCode }: ToolEvent): Condition | null {
  if (type === 'missing' || type === 'damaged') return type;
  return reasonCode === DAMAGE_REJECTION_REASON_CODE ? 'damaged' : null;
}

function getEndedCondition({ type, reasonCode }: ToolEvent): Condition | null {
  if (type === 'found' || type === 'reinstate') return 'missing';
  return type === 'repaired' || (type === 'repair_end' && reasonCode !== 'not_repaired') ? 'damaged' : null;
}

/** Sets the outcome of the incident whose `condition` the tool still has, or had when it was retired. */
function applyPresentState(incident: LossIncident, condition: Condition, isValueCounted: boolean): void {
  const { tool } = incident;
  const retiredOutcome = isReturnedToVendor(tool) ? 'returned_to_vendor' : 'written_off';
  incident.endedAt = null;
  incident.outcome = isUnretired(tool) ? condition : retiredOutcome;
  incident.isValueLost = !isValueCounted && ['missing', 'written_off'].includes(incident.outcome);
}

/** A further report of a condition that has not ended is part of the same incident. */
function listReportedIncidents(tool: Tool, valueCents: number | null, events: ToolEvent[]): LossIncident[] {
  const incidents = new Set<LossIncident>();
  const openIncidents = new Map<Condition | null, LossIncident>();
  let disappearanceAtMerge: LossIncident | undefined;
  for (const event of sortToolEvents(events).reverse()) {
    const { id, type, occurredAt, reasonCode } = event;
    if (type === 'merge') disappearanceAtMerge = openIncidents.get('missing');
    // A missing tool cannot be reported missing, so the merge has ended that disappearance.
    if (type === 'missing' && openIncidents.get('missing') === disappearanceAtMerge)
      openIncidents.delete('missing');
    const [startedCondition, endedCondition] = [getStartedCondition(event), getEndedCondition(event)];
    const endedIncident = openIncidents.get(endedCondition);
    if (endedIncident) {
      endedIncident.endedAt = occurredAt;
      openIncidents.delete(endedCondition);
      if (CORRECTION_REASON_CODES.includes(reasonCode ?? '')) incidents.delete(endedIncident);
    } else if (startedCondition && !openIncidents.has(startedCondition)) {
      const kind = reasonCode === THEFT_REASON_CODE ? 'stolen' : startedCondition;
      const custody = event.custody ?? deriveFormerCustody(tool, event, events);
      const incident = createIncident({ id, tool, kind, occurredAt, valueCents, ...custody });
      incidents.add(incident);
      openIncidents.set(startedCondition, incident);
    }
  }
  // A merge or an import can end a condition without an event, and damage can outlast a `repair_end`.
  const disappearance = ['missing', 'retired'].includes(tool.status) && openIncidents.get('missing');
  const damage = tool.isDamaged && Array.from(incidents).findLast(({ kind }) => kind === 'damaged');
  if (disappearance) applyPresentState(disappearance, 'missing', false);
  if (damage) applyPresentState(damage, 'damaged', !!disappearance);
  return Array.from(incidents);
}

/** Release 1.0.0 stored the place of a missing tool, and the person of its latest disappearance only. */
function deriveFormerCustody(tool: Tool, event: ToolEvent, events: readonly ToolEvent[]): Custody {
  if (event.type !== 'missing') return { responsibleUserId: null, expectedPlaceId: null };
  const isLatest = !events.some(({ type, at }) => type === 'missing' && at > event.at);
  return { responsibleUserId: isLatest ? tool.lastHolderUserId : null, expectedPlaceId: event.placeId };
}

/** Returns the damage that lasted at some time of `repair`. */
function findRepairedIncident(incidents: readonly LossIncident[], repair: Repair): LossIncident | undefined {
  return incidents.find(
    ({ kind, occurredAt, endedAt }) =>
      kind === 'damaged' &&
      occurredAt <= (repair.endedAt ?? Infinity) &&
      (endedAt ?? Infinity) >= repair.sentAt,
  );
}

function createRepairIncident(tool: Tool, valueCents: number | null, repair: Repair): LossIncident {
  const { id, sentAt: occurredAt, endedAt, costCents: repairCents } = repair;
  const { holderUserId: responsibleUserId, expectedPlaceId } = repair.previousCustody;
  return {
    ...createIncident({
      id,
      tool,
      kind: 'repair',
      occurredAt,
      valueCents,
      responsibleUserId,
      expectedPlaceId,
    }),
    outcome: endedAt === null ? 'damaged' : 'repaired',
    repairCents,
  };
}

export function listPaidRepairs(source: RecordSource): Repair[] {
  return source.listRecords('repairs').filter((repair) => repair.costCents);
}

/** `events` must include each tool's whole history of losses and damage. `source` should find removed records. */
export function listLossIncidents(source: RecordSource, events: readonly ToolEvent[]): LossIncident[] {
  const conditionEvents = events.filter(
    (event) => getStartedCondition(event) ?? getEndedCondition(event) ?? event.type === 'merge',
  );
  const eventsByToolId = groupBy(conditionEvents, (event) => event.toolId);
  const repairsByToolId = groupBy(listPaidRepairs(source), (repair) => repair.toolId);
  return union(Object.keys(eventsByToolId), Object.keys(repairsByToolId)).flatMap((toolId) => {
    const tool = source.getRecord('tools', toolId);
    if (!tool) return [];
    const valueCents = getToolValueCents(source, toolId);
    const incidents = listReportedIncidents(tool, valueCents, eventsByToolId[toolId] ?? []);
    for (const repair of repairsByToolId[toolId] ?? []) {
      const incident = findRepairedIncident(incidents, repair);
      if (incident) incident.repairCents = sumKnownCents([incident.repairCents, repair.costCents]);
      else incidents.push(createRepairIncident(tool, valueCents, repair));
    }
    return incidents;
  });
}
