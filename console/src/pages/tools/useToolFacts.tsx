import { useTranslation } from 'react-i18next';

import { getDueTone } from '@/components/theme/dueTones';
import { PhotoLink } from '@/console/src/components/PhotoLink';
import { StatusPill, ToolStatusPill } from '@/console/src/components/StatusPill';
import { createLinkFact, type RecordFact } from '@/console/src/records/RecordPage';
import { getCustodian } from '@/domain/custody/custodians';
import { getDestinationName } from '@/domain/custody/destinations';
import { getDueDate } from '@/domain/custody/loanTerms';
import { listScheduleNames } from '@/domain/inspections/dueInspections';
import { listPhotoSources } from '@/domain/photos/photos';
import { getPlaceLabel } from '@/domain/places/placeTree';
import { getUnitPoolId } from '@/domain/pools/poolRecords';
import { findPriceCents } from '@/domain/prices/priceHistory';
import { findCategory } from '@/domain/tools/categories';
import { getMissingReport, getMovedAt } from '@/domain/tools/custodyMarks';
import { listDayRateHistories } from '@/domain/tools/dayRates';
import { BLANK_PURCHASE } from '@/domain/tools/toolPurchases';
import { getDisplayStatus } from '@/domain/tools/toolStatus';
import type { Tool } from '@/domain/tools/types';
import { useHistoryLoad, usePendingText } from '@/hooks/data/useHistoryLoad';
import { useCompany, useRecord, useRecordSelector } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';
import { formatDueStatus } from '@/lib/formatLoanTerms';
import { formatMoney, formatPrice } from '@/lib/formatMoney';
import { formatCalendarDate, formatDateTime } from '@/lib/formatTime';

/** Who has the tool, where it should be, and when it was last seen. */
export function useCustodyFacts(tool: Tool): RecordFact[] {
  const { t } = useTranslation();
  const today = useToday();
  const line = useRecord('transferLines', tool.pendingLineId);
  const kit = useRecord('kits', tool.kitId);
  const pool = useRecord('pools', getUnitPoolId(tool));
  const {
    status,
    custodian,
    dueDate,
    destinationName,
    placeLabel,
    seenPlaceLabel,
    failedNames,
    overdueNames,
  } = useRecordSelector((view) => ({
    status: getDisplayStatus(view, tool),
    custodian: getCustodian(view, tool),
    dueDate: getDueDate(view, tool),
    destinationName: line && getDestinationName(view, line),
    placeLabel: getPlaceLabel(view, tool.expectedPlaceId),
    seenPlaceLabel: getPlaceLabel(view, tool.lastSeenPlaceId),
    overdueNames: listScheduleNames(view, tool, 'overdue', today).join(', '),
    failedNames: listScheduleNames(view, tool, 'failed', today).join(', '),
  }));
  const person = useRecord('users', custodian?.userId);
  const { lastSeenAt, lastSeenPlaceAt } = tool;
  return [
    { label: t('console.fields.status'), value: <ToolStatusPill status={status} /> },
    createLinkFact(
      t('console.recordPage.destination'),
      line?.toType === 'person' ? 'users' : 'places',
      line?.toId,
      destinationName,
    ),
    createLinkFact(
      t(`console.recordPage.custodians.${custodian?.relation ?? 'holder'}`),
      'users',
      person?.id,
      person?.displayName,
    ),
    createLinkFact(t('console.fields.placeName'), 'places', tool.expectedPlaceId, placeLabel),
    {
      label: t('console.reports.since'),
      value: formatDateTime(t, line?.createdAt ?? getMissingReport(tool)?.at ?? getMovedAt(tool)),
    },
    {
      label: t('loans.dueBack'),
      value: dueDate && (
        <StatusPill tone={getDueTone(dueDate, today)} label={formatDueStatus(t, dueDate, today)} />
      ),
    },
    {
      label: t('console.recordPage.failedInspection'),
      value: failedNames && <StatusPill tone="danger" label={failedNames} />,
    },
    {
      label: t('console.recordPage.overdueService'),
      value: overdueNames && <StatusPill tone="danger" label={overdueNames} />,
    },
    createLinkFact(t('kits.kit'), 'kits', kit?.id, kit?.name),
    createLinkFact(t('console.recordPage.pool'), 'pools', pool?.id, pool?.name),
    {
      label: t('toolCard.lastPlace'),
      value: seenPlaceLabel && lastSeenPlaceAt && `${seenPlaceLabel} · ${formatDateTime(t, lastSeenPlaceAt)}`,
    },
    { label: t('toolCard.lastDetected'), value: lastSeenAt && formatDateTime(t, lastSeenAt) },
  ];
}

/** The rate that jobs are charged today for `tool`, whether it is the tool's, its pool's or its category's. */
export function useDayRateFact(tool: Tool | undefined): RecordFact {
  const { t } = useTranslation();
  const { currency } = useCompany();
  const today = useToday();
  const pendingText = usePendingText(useHistoryLoad().status);
  const rateCents = useRecordSelector((view) =>
    tool ? findPriceCents(listDayRateHistories(view, tool), today) : null,
  );
  return {
    label: t('fieldNames.dayRateCents'),
    value: rateCents !== null && (pendingText ?? formatPrice(t, rateCents, currency)),
  };
}

export function useDetailFacts(tool: Tool): RecordFact[] {
  const { t } = useTranslation();
  const { currency } = useCompany();
  const today = useToday();
  const category = useRecordSelector((view) => findCategory(view, tool.category));
  const purchase = useRecord('toolPurchases', tool.id);
  const { costCents, purchaseDate, vendor, warrantyEndDate, extraFields } = purchase ?? BLANK_PURCHASE;
  const receipt = purchase && listPhotoSources(purchase)[0];
  return [
    { label: t('fieldNames.assetNo'), value: tool.assetNo },
    { label: t('fieldNames.category'), value: category?.name ?? tool.category },
    { label: t('fieldNames.serialNumber'), value: tool.serialNumber },
    { label: t('fieldNames.barcode'), value: tool.barcode },
    { label: t('fieldNames.requiredCardTypes'), value: category?.requiredCardTypes.join(', ') },
    { label: t('fieldNames.costCents'), value: costCents !== null && formatMoney(t, costCents, currency) },
    useDayRateFact(tool),
    { label: t('fieldNames.purchaseDate'), value: purchaseDate && formatCalendarDate(t, purchaseDate) },
    { label: t('fieldNames.vendor'), value: vendor },
    {
      label: t((warrantyEndDate ?? '') < today ? 'toolRecord.warrantyEnded' : 'toolRecord.warrantyUntil'),
      value: warrantyEndDate && formatCalendarDate(t, warrantyEndDate),
    },
    {
      label: t('toolRecord.receipt'),
      value: receipt && <PhotoLink source={receipt} label={t('toolRecord.receipt')} />,
    },
    ...extraFields.map(({ name, value }) => ({ label: name, value })),
    { label: t('console.fields.aliasCodes'), value: tool.aliasCodes.join('\n'), isWide: true },
    { label: t('fieldNames.notes'), value: tool.notes, isWide: true },
  ];
}
