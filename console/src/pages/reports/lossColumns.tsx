import { Text } from '@mantine/core';
import { memoize } from 'es-toolkit';
import type { TFunction } from 'i18next';

import type { Tone } from '@/components/theme/tokens';
import { StatusPill } from '@/console/src/components/StatusPill';
import type { Column } from '@/console/src/tables/columns';
import { definePlaceColumn, defineUserColumn } from '@/console/src/tables/linkColumns';
import { getUserName, type ColumnFactory } from '@/console/src/tables/useColumns';
import { getPlaceLabel } from '@/domain/places/placeTree';
import type { RecordSource } from '@/domain/records/RecordStore';
import { toZonedDate } from '@/domain/timeZones';
import type { IncidentKind, IncidentOutcome } from '@/domain/valuation/lossIncidents';
import type { LossGrouping, LossTotals } from '@/domain/valuation/lossTotals';
import { sumKnownCents } from '@/domain/valuation/toolValues';

import { formatMonth } from './DateRangeControl';
import { MONEY_TOTAL, NUMBER_TOTAL } from './valueColumns';

const OUTCOME_TONES: Record<IncidentOutcome, Tone> = {
  missing: 'danger',
  found: 'success',
  damaged: 'warning',
  repaired: 'success',
  written_off: 'danger',
  returned_to_vendor: 'neutral',
};
const COUNT_FIELDS = ['lostCount', 'foundCount', 'damagedCount'] as const;
const MONEY_FIELDS = ['lostCents', 'repairCents', 'totalCents'] as const;

function defineTotalColumn(
  t: TFunction,
  id: (typeof COUNT_FIELDS | typeof MONEY_FIELDS)[number],
): Column<LossTotals> {
  return {
    ...(id.endsWith('Cents') ? MONEY_TOTAL : NUMBER_TOTAL),
    id,
    header: t(`console.reports.losses.columns.${id}`),
    getValue: (row) => row[id],
    width: 108,
  };
}

function listTotalColumns(t: TFunction): Column<LossTotals>[] {
  return [...COUNT_FIELDS, ...MONEY_FIELDS].map((id) => defineTotalColumn(t, id));
}

function getToolText(t: TFunction, view: RecordSource, { incidents }: LossTotals): string {
  const [{ tool }] = incidents;
  const pool = view.getRecord('pools', tool.poolId);
  return pool
    ? t('pools.unitCount', { quantity: incidents.length, name: pool.name })
    : `${tool.name} (${tool.assetNo})`;
}

const createIncidentColumns: ColumnFactory<LossTotals> = (t, view) => {
  const timeZone = view.listRecords('companies')[0]?.timeZone ?? null;
  const getKindLabel = memoize((kind: IncidentKind) => t(`console.reports.losses.kinds.${kind}`));
  const getOutcomeLabel = memoize((outcome: IncidentOutcome) =>
    t(`console.reports.losses.outcomes.${outcome}`),
  );
  return [
    {
      id: 'date',
      header: t('console.reports.when'),
      getValue: ({ incidents: [{ occurredAt }] }) => toZonedDate(occurredAt, timeZone),
      getSortValue: ({ incidents: [{ occurredAt }] }) => occurredAt,
      type: 'calendarDate',
      width: 115,
    },
    {
      id: 'tool',
      header: t('console.reports.cardWarnings.tool'),
      getValue: (row) => getToolText(t, view, row),
      renderCell(row) {
        const { poolId, name, assetNo } = row.incidents[0].tool;
        if (poolId) return getToolText(t, view, row);
        return (
          <>
            {name}
            <Text component="span" display="block" size="xs" c="dimmed">
              {assetNo}
            </Text>
          </>
        );
      },
      getLinkTarget: ({ incidents: [{ tool }] }) =>
        tool.poolId ? { collection: 'pools', id: tool.poolId } : { collection: 'tools', id: tool.id },
      width: 160,
      isWrapped: true,
    },
    {
      id: 'kind',
      header: t('console.common.type'),
      getValue: ({ incidents: [{ kind }] }) => getKindLabel(kind),
      width: 100,
    },
    defineUserColumn(
      view,
      t('console.reports.losses.columns.person'),
      ({ incidents: [{ responsibleUserId }] }) => responsibleUserId,
      { id: 'person', width: 120 },
    ),
    definePlaceColumn(
      view,
      t('console.fields.placeName'),
      ({ incidents: [{ expectedPlaceId }] }) => expectedPlaceId,
      { id: 'place', width: 120 },
    ),
    {
      id: 'outcome',
      header: t('console.reports.losses.columns.outcome'),
      getValue: ({ incidents: [{ outcome }] }) => getOutcomeLabel(outcome),
      renderCell: ({ incidents: [{ outcome }] }) => (
        <StatusPill tone={OUTCOME_TONES[outcome]} label={getOutcomeLabel(outcome)} />
      ),
      width: 145,
    },
    {
      id: 'value',
      header: t('console.reports.toolValue'),
      getValue: ({ incidents }) => sumKnownCents(incidents.map((incident) => incident.valueCents)),
      type: 'money',
      width: 100,
    },
    ...MONEY_FIELDS.map((id) => ({ ...defineTotalColumn(t, id), isHidden: id !== 'totalCents' })),
  ];
};

function defineGroupColumn(
  header: string,
  collection: 'users' | 'places',
  getName: (id: string) => string,
): Column<LossTotals> {
  return {
    header,
    getValue: ({ id }) => getName(id),
    getLinkTarget: ({ id }) => ({ collection, id }),
    width: 200,
    isWrapped: true,
  };
}

export const LOSS_COLUMN_FACTORIES: Record<LossGrouping, ColumnFactory<LossTotals>> = {
  incident: createIncidentColumns,
  person: (t, view) => [
    defineGroupColumn(
      t('console.reports.losses.columns.person'),
      'users',
      (id) => getUserName(view, id) || t('console.reports.losses.noPerson'),
    ),
    ...listTotalColumns(t),
  ],
  job: (t, view) => [
    defineGroupColumn(
      t('console.reports.jobCost.job'),
      'places',
      (id) => getPlaceLabel(view, id) || t('console.reports.losses.noJob'),
    ),
    ...listTotalColumns(t),
  ],
  month: (t) => [
    {
      header: t('console.reports.losses.columns.month'),
      getValue: ({ id }) => formatMonth(t('time.locale'), id),
      getSortValue: ({ id }) => id,
      width: 200,
    },
    ...listTotalColumns(t),
  ],
};
