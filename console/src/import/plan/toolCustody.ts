import { compact } from 'es-toolkit';

import type { ImportField } from '@/console/src/import/columns/columnNames';
import type { ToolRow } from '@/console/src/import/rows/toolRows';
import {
  getToolCondition,
  isUnmoved,
  TOOL_CONDITIONS,
  type ToolCondition,
} from '@/domain/imports/importedCustody';
import type { ToolImportLine } from '@/domain/imports/importTools';
import { MAX_NOTE_LENGTH } from '@/domain/schemas';
import { isAtRepairShop } from '@/domain/tools/toolStatus';
import type { Tool } from '@/domain/tools/types';

import type { PlanContext, RowNote } from './importPlan';
import type { RowLocation } from './locations';
import { isSameValue, type RowComparison } from './RowComparison';

/** The fields whose columns supply each of a row's three custody cells. */
const CELL_FIELDS = {
  holder: ['holderName', 'firstName', 'lastName', 'email'],
  place: ['placeName', 'areaName'],
  status: ['status', 'isArchived'],
} satisfies Record<string, ImportField[]>;
type CustodyCell = keyof typeof CELL_FIELDS;

interface RowCustody {
  holder: RowLocation | undefined;
  place: RowLocation | undefined;
  condition: ToolCondition | undefined;
}

export interface CustodyPlan {
  /** Undefined when the tool keeps its custody. */
  custody?: ToolImportLine['custody'];
  detail: string;
  notes: RowNote[];
}

function getFilledCells(row: ToolRow): Record<CustodyCell, boolean> {
  return { holder: !!(row.holderName ?? row.holderEmail), place: !!row.placeName, status: row.hasStatus };
}

export function hasCustodyCell(row: ToolRow): boolean {
  return Object.values(getFilledCells(row)).includes(true);
}

/** Returns what the cells of a row say. A place in the holder's cell wins over that in the place's. */
function readCustody({ locations, questionnaire }: PlanContext, row: ToolRow) {
  const lookups = compact([
    locations.lookUpHolder(row),
    row.placeName && locations.lookUpPlace(row.placeName),
  ]);
  const findLocation = (collection: RowLocation['collection']) =>
    lookups.find(({ location }) => location?.collection === collection)?.location;
  const statusQuestion = row.unknownStatus
    ? questionnaire.getQuestion('status', row.unknownStatus, [...TOOL_CONDITIONS, 'usable'], 'damaged')
    : undefined;
  const condition =
    row.condition ?? TOOL_CONDITIONS.find((candidate) => candidate === statusQuestion?.answer);
  return { holder: findLocation('users'), place: findLocation('places'), condition, lookups, statusQuestion };
}

export function getRowLocationId(context: PlanContext, row: ToolRow): string {
  const { holder, place } = readCustody(context, row);
  return (holder ?? place ?? context.locations.defaultPlace)?.id ?? '';
}

function isInService(condition: ToolCondition | undefined): boolean {
  return condition !== 'missing' && condition !== 'retired';
}

/** Lists the locations that a tool keeps: no holder while it is missing, and none at all once it is retired. */
function listStoredLocations({ holder, place, condition }: RowCustody): RowLocation[] {
  return compact([isInService(condition) && holder, condition !== 'retired' && place]);
}

function getCustodyKey(custody: RowCustody): string {
  return [custody.condition, ...listStoredLocations(custody).map(({ id }) => id)].join();
}

function describeCustody({ t }: PlanContext, custody: RowCustody): string {
  const labels = listStoredLocations(custody).map(({ label }) => label);
  return compact([...labels, custody.condition && t(`toolStatuses.${custody.condition}`)]).join(' · ');
}

/** Asks the questions of a row whose cells decide custody. A cell that no field expresses goes into the history. */
function applyCustody(context: PlanContext, row: ToolRow, custody: RowCustody): CustodyPlan {
  const { t, locations } = context;
  const { holder, place, condition } = custody;
  const { lookups, statusQuestion } = readCustody(context, row);
  const unusedLookups = lookups.filter(
    ({ location }) => !location || ![holder?.id, place?.id].includes(location.id),
  );
  statusQuestion?.rowNumbers.add(row.rowNumber);
  for (const lookup of lookups) locations.applyLookup(lookup, row.rowNumber);
  const cellTexts = compact([
    ...unusedLookups.map(({ kind, value }) => `${t(`console.fields.${kind}Name`)}: ${value}`),
    statusQuestion && `${t('console.fields.status')}: ${row.unknownStatus}`,
    context.quantityMode === 'single' &&
      row.quantity > 1 &&
      `${t('console.fields.quantity')}: ${row.quantity}`,
  ]);
  const note = cellTexts.join(' · ').slice(0, MAX_NOTE_LENGTH) || undefined;
  return {
    custody: { holderUserId: holder?.id, placeId: place?.id, condition, note },
    detail: describeCustody(context, custody),
    notes: note ? [t('console.importPlan.notes.keptInHistory', { note })] : [],
  };
}

export function planNewCustody(context: PlanContext, row: ToolRow): CustodyPlan {
  const { holder, place, condition } = readCustody(context, row);
  const defaultPlace = !holder && isInService(condition) ? context.locations.defaultPlace : undefined;
  return applyCustody(context, row, { holder, place: place ?? defaultPlace, condition });
}

/** Records which custody cells are filled. Returns those that are filled, or were filled and have been emptied. */
export function rememberCustodyCells(
  { mapping }: PlanContext,
  row: ToolRow,
  { cells }: RowComparison,
  clearsCells = false,
): CustodyCell[] {
  const filledCells = getFilledCells(row);
  return (Object.keys(CELL_FIELDS) as CustodyCell[]).filter((cell) => {
    const hasColumn = clearsCells && CELL_FIELDS[cell].some((field) => mapping[field]?.length);
    const isStated = filledCells[cell] || (hasColumn && cells.hasField(cell));
    if (isStated) cells.setCell(cell, filledCells[cell] ? cell : null);
    return isStated;
  });
}

/**
 * A tool follows its row until it first moves. `clearsCells` is false for a file whose custody columns are all empty,
 * such as a template that was used to correct other cells.
 */
export function planCustodyChange(
  context: PlanContext,
  fileRow: ToolRow,
  tool: Tool,
  comparison: RowComparison,
  clearsCells: boolean,
): CustodyPlan {
  const { factory, defaultPlace } = context.locations;
  const current = {
    holder: factory.getUser(tool.holderUserId),
    place: factory.getPlace(tool.expectedPlaceId),
    condition: getToolCondition(tool),
  };
  const statedCells = rememberCustodyCells(context, fileRow, comparison, clearsCells);
  // The holder may have been disabled, or share their name with a colleague.
  const namesHolder =
    !!current.holder &&
    isSameValue(fileRow.holderName, current.holder.label) &&
    !(fileRow.holderEmail && readCustody(context, fileRow).holder);
  const row = namesHolder ? { ...fileRow, holderName: null, holderEmail: null } : fileRow;
  const stated = readCustody(context, row);
  // Either cell can have named a person or a place, so one that is alone replaces both.
  const replacesLocation = (cell: CustodyCell, otherCell: CustodyCell) =>
    statedCells.includes(cell) ||
    (statedCells.includes(otherCell) &&
      comparison.previousCells.hasField(otherCell) &&
      !comparison.previousCells.hasField(cell));
  const holder =
    stated.holder ?? (namesHolder || !replacesLocation('holder', 'place') ? current.holder : undefined);
  const leavesDefaultPlace = !!holder && !current.holder && !comparison.previousCells.hasField('place');
  // "In repair" reads as damage, but is also the status of an undamaged tool at a shop.
  const statesRepair = stated.condition === 'damaged' && isAtRepairShop(context.source, tool);
  const condition = statedCells.includes('status') && !statesRepair ? stated.condition : current.condition;
  let place =
    stated.place ?? (replacesLocation('place', 'holder') || leavesDefaultPlace ? undefined : current.place);
  if (
    !holder &&
    isInService(condition) &&
    (current.holder || current.place || !isInService(current.condition))
  )
    place ??= defaultPlace;

  const custody = { holder, place, condition };
  const isChanged = getCustodyKey(custody) !== getCustodyKey(current);
  if (!isUnmoved(tool))
    return { detail: describeCustody(context, current), notes: isChanged ? [{ code: 'custodyKept' }] : [] };
  const plan = applyCustody(context, row, custody);
  if (!isChanged) return { detail: plan.detail, notes: [] };
  const previous = describeCustody(context, current);
  return {
    ...plan,
    notes: compact([
      previous && context.t('console.importPlan.notes.custodyReplaced', { previous }),
      ...plan.notes,
    ]),
  };
}
