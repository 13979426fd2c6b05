import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';

import type { DocumentBlock, DocumentCell, PrintableDocument } from '@/console/src/pdf/documentBlocks';
import { groupInOrder } from '@/domain/pools/unitGroups';
import type { RecordReader } from '@/domain/records/types';
import type { Tool } from '@/domain/tools/types';
import { countUnpricedTools, getToolValueCents, sumToolValueCents } from '@/domain/valuation/toolValues';
import { formatMoney } from '@/lib/formatMoney';
import { formatCalendarDate } from '@/lib/formatTime';

import type { TheftRow } from './theftRows';

/** The document takes each tool's details as they are now, so that a serial number or cost can be added afterwards. */
export function createTheftDocument(
  t: TFunction,
  reader: RecordReader,
  { stolenTools, recoveredTools, ...report }: TheftRow,
  currency: string,
): PrintableDocument {
  const getPurchaseDate = ({ id }: Tool) => reader.getRecord('toolPurchases', id)?.purchaseDate;

  function formatValue(tools: readonly Tool[]): string {
    const cents = tools.length > 0 ? sumToolValueCents(reader, tools) : 0;
    return cents === null ? t('console.reports.theft.noValue') : formatMoney(t, cents, currency);
  }

  /** Equal for the units of a pool whose rows would read the same. */
  function getRowKey(tool: Tool): string {
    const { id, poolId, name, make, model, serialNumber } = tool;
    if (!poolId || serialNumber) return id;
    return JSON.stringify([poolId, name, make, model, getPurchaseDate(tool), getToolValueCents(reader, id)]);
  }

  function listCells(tools: [Tool, ...Tool[]]): DocumentCell[] {
    const [tool] = tools;
    const { name, rentalVendor: vendor } = tool;
    const purchaseDate = getPurchaseDate(tool);
    const title =
      tools.length > 1 ? t('pools.unitCount', { quantity: tools.length, name }) : `${name}\n${tool.assetNo}`;
    return [
      { photoUrl: tools.find((unit) => unit.photoUrl)?.photoUrl ?? null },
      compact([title, vendor && t('rentals.rentedFrom', { vendor })]).join('\n'),
      tool.make ?? '',
      tool.model ?? '',
      tool.serialNumber ?? '',
      purchaseDate ? formatCalendarDate(t, purchaseDate) : '',
      formatValue(tools),
    ];
  }

  function listTableBlocks(heading: string, tools: readonly Tool[]): DocumentBlock[] {
    if (tools.length === 0) return [];
    const count = countUnpricedTools(reader, tools);
    return compact<DocumentBlock | false>([
      { type: 'heading', text: `${heading} (${tools.length})` },
      {
        type: 'table',
        columns: [
          { header: t('console.reports.theft.photo'), weight: 1.05 },
          { header: t('console.reports.cardWarnings.tool'), weight: 2.1 },
          { header: t('console.fields.make'), weight: 1.2 },
          { header: t('console.fields.model'), weight: 1.2 },
          { header: t('console.fields.serialNumber'), weight: 2.1 },
          { header: t('console.fields.purchaseDate'), weight: 1.3 },
          { header: t('console.reports.toolValue'), weight: 1.35, alignment: 'right' },
        ],
        rows: groupInOrder(tools, getRowKey).map(([, group]) => listCells(group)),
        totals: [t('console.table.total'), '', '', '', '', '', formatValue(tools)],
      },
      count > 0 && { type: 'paragraph', text: t('console.reports.unpricedTools', { count }) },
    ]);
  }

  const fields = [
    {
      label: t('fieldNames.caseNumber'),
      value: report.caseNumber ?? t('console.reports.theft.noCaseNumber'),
    },
    { label: t('fieldNames.theftDate'), value: formatCalendarDate(t, report.theftDate) },
    { label: t('console.reports.theft.place'), value: report.placeName },
    {
      label: t('console.reports.theft.reportedBy'),
      value: reader.getRecord('users', report.userId)?.displayName ?? '',
    },
    { label: t('console.reports.theft.totalValue'), value: formatValue(stolenTools) },
  ];
  return {
    title: t('console.reports.theft.documentTitle', { placeName: report.placeName }),
    blocks: compact<DocumentBlock | false>([
      { type: 'fields', fields },
      report.note !== null && { type: 'paragraph', text: report.note },
      ...listTableBlocks(t('console.reports.theft.stolenTools'), stolenTools),
      ...listTableBlocks(t('console.reports.theft.recoveredTools'), recoveredTools),
      {
        type: 'signature',
        labels: [t('console.reports.theft.signature'), t('console.reports.signatureDate')],
      },
    ]),
  };
}
