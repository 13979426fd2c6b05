import { compact, uniq } from 'es-toolkit';

import { catchImportError, ImportError } from '@/console/src/import/importIssues';
import type { CardRow } from '@/console/src/import/rows/cardRows';
import { hasOrderedDates } from '@/domain/certifications/cardDetails';
import { isOfficeCard } from '@/domain/certifications/cardRules';
import { expiresAfter } from '@/domain/certifications/certificationStatus';
import type { Certification } from '@/domain/certifications/types';
import { createEdit } from '@/domain/editedFields';
import { MAX_CARD_LINE_COUNT, type CardImportLine } from '@/domain/imports/importCertifications';
import { formatCardExpiryDate } from '@/lib/formatCards';
import { formatCalendarDate } from '@/lib/formatTime';

import { CardResolver, toCardTypeKey } from './CardResolver';
import { CellHashes } from './CellHashes';
import { createEarlierRecordCheck } from './earlierImports';
import {
  createAbsentRow,
  hasRowChoice,
  previewRow,
  type PlanContext,
  type RecordPlan,
  type RowDecision,
  type RowNote,
} from './importPlan';
import { packLines, type PlannedLine } from './packLines';
import { RowComparison } from './RowComparison';
import { mapInSteps, type Steps } from './steps';

/** Stands for the expiry of a card that does not expire, because an empty cell compares with nothing. Its hash is stored. */
const PERMANENT_CELL = 'permanent';

type CardDecision = Pick<RowDecision, 'action' | 'notes' | 'hasLaterEdit'>;

function compareCard(context: PlanContext, row: CardRow, card?: Certification) {
  const { t } = context;
  const comparison = new RowComparison(context, card?.id, card?.importedCellHashes);
  const formatValue = (value: string | number) =>
    value === PERMANENT_CELL ? t('certifications.noExpiry') : formatCalendarDate(t, String(value));
  const changes = comparison.pickChanges(
    { ...row, expiresOn: row.expiresOn ?? PERMANENT_CELL },
    card && { ...card, cardNumber: card.number, expiresOn: card.expiresOn ?? PERMANENT_CELL },
    ['cardNumber', 'issuedOn', 'expiresOn'],
    {
      cardNumber: { stamp: card?.editStamps?.number },
      issuedOn: { formatValue },
      expiresOn: { formatValue },
    },
  );
  return { comparison, changes, importedCellHashes: comparison.cells.toString() };
}

/**
 * A card is identified by its person, type and expiry. A later expiry is a renewal, and so a new card. An earlier
 * one corrects the card that an earlier version of the file made, which would otherwise count in its place.
 */
export function* planCards(context: PlanContext, rows: readonly CardRow[]): Steps<RecordPlan> {
  const { t, source } = context;
  const resolver = new CardResolver(context);
  const storedCards = source.listRecords('certifications');
  const expiringTypeKeys = new Set(
    uniq([
      ...rows.flatMap((row) => (row.expiresOn && !hasRowChoice(context, row, 'skip') ? row.cardType : [])),
      ...storedCards.flatMap((card) => (card.expiresOn && card.state === 'verified' ? card.type : [])),
    ]).map(toCardTypeKey),
  );
  const lines: PlannedLine<CardImportLine>[] = [];
  const rowNumbersByKey = new Map<string, number>();

  function listTypeCards(row: CardRow): Certification[] {
    return source
      .queryRecords('certifications', 'userId', resolver.resolveHolder(row).id)
      .filter(({ type }) => toCardTypeKey(type) === toCardTypeKey(row.cardType));
  }

  function findSameCard(row: CardRow): Certification | undefined {
    const cards = listTypeCards(row);
    const cell = row.expiresOn ?? PERMANENT_CELL;
    return (
      cards.find((card) => card.expiresOn === row.expiresOn) ??
      cards.find((card) => new CellHashes(card.importedCellHashes).hasCell('expiresOn', cell))
    );
  }

  const matches = yield* mapInSteps(rows, (row) => catchImportError(() => findSameCard(row)?.id));
  const matchedIds = new Set(matches.filter((match) => typeof match === 'string'));
  const isEarlierRecord = createEarlierRecordCheck(context, matchedIds);
  const isAbsent = (card: Certification) => !matchedIds.has(card.id) && isEarlierRecord(card);

  function planUpdate(row: CardRow, card: Certification): CardDecision {
    matchedIds.add(card.id);
    const stateNotes: RowNote[] = card.state === 'verified' ? [] : [{ code: `${card.state}CardKept` }];
    if (!isOfficeCard(card)) return { action: 'unchanged', notes: stateNotes };
    const { comparison, changes, importedCellHashes } = compareCard(context, row, card);
    const decision = { notes: [...comparison.notes, ...stateNotes], hasLaterEdit: comparison.hasLaterEdit };
    if (Object.keys(changes).length === 0) return { ...decision, action: 'unchanged' };
    const details = {
      type: card.type,
      number: changes.cardNumber ?? card.number,
      issuedOn: changes.issuedOn ?? card.issuedOn,
      expiresOn: changes.expiresOn ? row.expiresOn : card.expiresOn,
    };
    if (!hasOrderedDates(details)) throw new ImportError('expiresBeforeIssue');
    const edit = { certificationId: card.id, ...createEdit(details, card) };
    lines.push({ line: { edit, importedCellHashes }, rowNumbers: [row.rowNumber] });
    return { ...decision, action: 'update' };
  }

  function planRow(row: CardRow): CardDecision {
    const { rowNumber, cardType, cardNumber, issuedOn, expiresOn } = row;
    const userId = resolver.resolveHolder(row).id;
    const sameCard = findSameCard(row);
    const key = sameCard?.id ?? JSON.stringify([userId, toCardTypeKey(cardType), expiresOn]);
    const firstRowNumber = rowNumbersByKey.get(key);
    if (firstRowNumber) throw new ImportError('duplicateRow', { value: cardType, firstRowNumber });
    if (!sameCard && !expiresOn && !row.isPermanent && expiringTypeKeys.has(toCardTypeKey(cardType)))
      throw new ImportError('missingExpiry', { value: cardType });
    rowNumbersByKey.set(key, rowNumber);
    const longerCards = listTypeCards(row).filter(
      (card) => card.state !== 'rejected' && expiresAfter(card, row),
    );
    const card = sameCard ?? longerCards.find(isAbsent);
    if (card) return planUpdate(row, card);

    const type = resolver.resolveType(row);
    const { importedCellHashes } = compareCard(context, row);
    const details = { userId, type, number: cardNumber, issuedOn, expiresOn };
    lines.push({ line: { details, importedCellHashes }, rowNumbers: [rowNumber] });
    const notes = compact<RowNote | false>([
      resolver.newTypes.has(type) && { code: 'cardTypeAdded', params: { value: type } },
      longerCards.some(({ state }) => state === 'verified') && { code: 'longerCardKept' },
    ]);
    return { action: 'create', notes };
  }

  const plannedRows = yield* mapInSteps(rows, (row) =>
    previewRow(context, row.rowNumber, row.name, () => ({
      identifier: row.cardType,
      detail: formatCardExpiryDate(t, row),
      ...planRow(row),
    })),
  );
  return {
    rows: plannedRows,
    absentRows: storedCards.filter(isAbsent).map((card) =>
      createAbsentRow({
        id: card.id,
        identifier: card.type,
        name: source.getRecord('users', card.userId)?.displayName ?? '',
        detail: formatCardExpiryDate(t, card),
      }),
    ),
    operations: yield* packLines('importCertifications', context.importId, lines, MAX_CARD_LINE_COUNT),
    newRecordCounts: { certifications: lines.filter(({ line }) => 'details' in line).length },
  };
}
