import { sumBy } from 'es-toolkit';

import { getRootPlace } from '@/domain/places/placeTree';
import { groupInOrder } from '@/domain/pools/unitGroups';
import type { RecordReader } from '@/domain/records/types';
import { toZonedDate } from '@/domain/timeZones';

import type { LossIncident } from './lossIncidents';
import { sumKnownCents } from './toolValues';

export const LOSS_GROUPINGS = ['incident', 'person', 'job', 'month'] as const;
export type LossGrouping = (typeof LOSS_GROUPINGS)[number];

/** The key of the incidents without a known person or job. No record ID has this form. */
export const NO_LOSS_GROUP_ID = '-';

export interface LossTotals {
  /** By grouping: a user's ID, a jobsite's ID, or a month as `YYYY-MM`. */
  id: string;
  incidents: [LossIncident, ...LossIncident[]];
  lostCount: number;
  foundCount: number;
  damagedCount: number;
  /** The lost tools that have no value, and so add nothing to `lostCents`. */
  unpricedCount: number;
  lostCents: number | null;
  repairCents: number | null;
  totalCents: number | null;
}

type GroupKeyGetter = (incident: LossIncident, reader: RecordReader, timeZone: string | null) => string;

const GROUP_KEY_GETTERS: Record<LossGrouping, GroupKeyGetter> = {
  // The units of a pool that were reported together are one row.
  incident: ({ id, tool, kind, occurredAt, outcome, responsibleUserId, expectedPlaceId }) =>
    tool.poolId ? [tool.poolId, kind, occurredAt, outcome, responsibleUserId, expectedPlaceId].join('/') : id,
  person: (incident) => incident.responsibleUserId ?? NO_LOSS_GROUP_ID,
  job(incident, reader) {
    const place = getRootPlace(reader, incident.expectedPlaceId);
    return place?.type === 'jobsite' ? place.id : NO_LOSS_GROUP_ID;
  },
  month: (incident, _reader, timeZone) => toZonedDate(incident.occurredAt, timeZone).slice(0, 7),
};

export function sumLosses(
  reader: RecordReader,
  allIncidents: readonly LossIncident[],
  grouping: LossGrouping,
  timeZone: string | null,
): LossTotals[] {
  const getKey = (incident: LossIncident) => GROUP_KEY_GETTERS[grouping](incident, reader, timeZone);
  return groupInOrder(allIncidents, getKey).map(([id, incidents]) => {
    const lostValues = incidents
      .filter((incident) => incident.isValueLost)
      .map(({ valueCents }) => valueCents);
    const lostCents = sumKnownCents(lostValues);
    const repairCents = sumKnownCents(incidents.map((incident) => incident.repairCents));
    return {
      id,
      incidents,
      lostCount: lostValues.length,
      foundCount: sumBy(incidents, ({ outcome }) => Number(outcome === 'found')),
      damagedCount: sumBy(incidents, ({ kind }) => Number(kind === 'damaged')),
      unpricedCount: sumBy(lostValues, (cents) => Number(cents === null)),
      lostCents,
      repairCents,
      totalCents: sumKnownCents([lostCents, repairCents]),
    };
  });
}
