import { uniq } from 'es-toolkit';

import type { ImportRecordType } from '@/console/src/import/columns/columnNames';
import type { ImportRowTypes, ParsedFile } from '@/console/src/import/parseImportFile';
import { toPlaceKey } from '@/console/src/import/rows/placePaths';
import { consoleI18n } from '@/console/src/locales/i18n';
import { listRestorationPayloads } from '@/domain/archive/removalPayloads';
import { MAX_KIT_LINE_COUNT } from '@/domain/imports/importKits';
import { MAX_PERSON_LINE_COUNT } from '@/domain/imports/importPeople';
import { MAX_PLACE_LINE_COUNT } from '@/domain/imports/importPlaces';
import { MAX_ANSWER_LINE_COUNT } from '@/domain/imports/saveImportAnswers';
import { RecordStore, type RecordSource } from '@/domain/records/RecordStore';
import { toRemovedRecord } from '@/domain/removal/removeRecord';
import { MAX_NAME_LENGTH } from '@/domain/schemas';

import { listArchivedIds, previewRestoration } from './archivedRows';
import {
  createRejectedRow,
  isChangedRow,
  type PlanContext,
  type PlanOptions,
  type RecordPlan,
} from './importPlan';
import { KitResolver } from './KitResolver';
import { LocationIndex } from './LocationIndex';
import { LocationResolver } from './LocationResolver';
import { LocationFactory } from './locations';
import { packLines, toPlannedLines, type PlannedOperation } from './packLines';
import { planCards } from './planCards';
import { planItems } from './planItems';
import { planTools } from './planTools';
import { planUsers } from './planUsers';
import { Questionnaire, type ImportQuestion } from './Questionnaire';
import { mapInSteps, type Steps } from './steps';

const PLANNERS: {
  [Type in ImportRecordType]: (context: PlanContext, rows: ImportRowTypes[Type][]) => Steps<RecordPlan>;
} = {
  tools: planTools,
  items: planItems,
  users: planUsers,
  certifications: planCards,
};

export interface ImportPlan extends RecordPlan {
  questions: ImportQuestion[];
  /** Restore archived records, and create the missing places, kits and holders. The plan must be made again after them. */
  setupOperations: PlannedOperation[];
}

function* createPlanContext(
  source: RecordSource,
  recordType: ImportRecordType,
  { rows, layout }: ParsedFile<ImportRecordType>,
  options: PlanOptions,
): Steps<PlanContext> {
  const removedSource = new RecordStore();
  yield* mapInSteps(source.listRecords('removedRecords'), (entry) =>
    removedSource.writeRecord(entry.collection, toRemovedRecord(entry.collection, entry)),
  );
  // Only a tool can be with a person.
  const acceptsPeople = recordType === 'tools';
  const questionnaire = new Questionnaire(source, acceptsPeople, options.answers);
  const placeNames = uniq(rows.flatMap((row) => ('placeName' in row && row.placeName) || []));
  const sheetSuffix = layout && layout.sheetNames.length > 1 ? ` · ${layout.sheetName}` : '';
  return {
    ...options,
    fileName: (options.fileName + sheetSuffix).slice(-MAX_NAME_LENGTH).trim(),
    t: consoleI18n.getFixedT(options.locale),
    source,
    removedSource,
    mapping: layout?.mapping ?? {},
    questionnaire,
    locations: new LocationResolver(
      new LocationIndex(source, options.importId, acceptsPeople),
      new LocationFactory(source, removedSource, options.locale),
      questionnaire,
      new Set(placeNames.map(toPlaceKey)),
    ),
    kits: new KitResolver(source, removedSource),
  };
}

/** Compares a file with the company's records and returns what importing it would do. Writes nothing. */
export function* planImport<Type extends ImportRecordType>(
  source: RecordSource,
  recordType: Type,
  file: ParsedFile<Type>,
  options: PlanOptions,
): Steps<ImportPlan> {
  let context = yield* createPlanContext(source, recordType, file, options);
  let plan = yield* PLANNERS[recordType](context, file.rows);
  // The plan that follows the setup must need no further one. The server restores what it still names, unchanged.
  const archivedIds = source.getRecord('imports', options.importId)
    ? []
    : listArchivedIds(source, plan.operations);
  if (archivedIds.length > 0) {
    context = yield* createPlanContext(
      yield* previewRestoration(source, archivedIds),
      recordType,
      file,
      options,
    );
    const newRowIds = new Set(plan.rows.flatMap((row) => (row.action === 'create' ? row.id : [])));
    plan = yield* PLANNERS[recordType](context, file.rows);
    for (const row of plan.rows)
      if (row.action === 'unchanged' && newRowIds.has(row.id)) row.action = 'update';
  }
  const { importId, fileName, locations, kits, questionnaire } = context;
  const unreadableRows = file.errors.map(({ rowNumber, message, name }) => ({
    ...createRejectedRow(rowNumber ?? 0, message, name),
    isUnreadable: true,
  }));
  const rows = [...plan.rows, ...unreadableRows].sort(
    (left, right) => (left.rowNumber ?? 0) - (right.rowNumber ?? 0),
  );
  const refusedNames = new Set(rows.flatMap(({ action, name }) => (action === 'refuse' ? name : [])));

  const payload = { importId, recordType, fileName, rowCount: rows.filter(isChangedRow).length };
  const prependStart = (operations: PlannedOperation[]): PlannedOperation[] =>
    operations.length === 0 || source.getRecord('imports', importId)
      ? operations
      : [{ op: 'startImport', payload, rowNumbersByLine: [] }, ...operations];
  return {
    ...plan,
    rows,
    absentRows: plan.absentRows.filter(({ name }) => !refusedNames.has(name)),
    questions: questionnaire.listQuestions(),
    newRecordCounts: {
      places: locations.newPlaceIds.size,
      kits: kits.newKitLines.length,
      users: locations.personLinesById.size,
      ...plan.newRecordCounts,
    },
    setupOperations: prependStart([
      ...listRestorationPayloads(source, archivedIds).map((restoration): PlannedOperation => ({
        op: 'restoreRecords',
        payload: restoration,
        rowNumbersByLine: [],
      })),
      ...(yield* packLines(
        'importPlaces',
        importId,
        toPlannedLines(locations.placeLinesById.values()),
        MAX_PLACE_LINE_COUNT,
      )),
      ...(yield* packLines('importKits', importId, toPlannedLines(kits.newKitLines), MAX_KIT_LINE_COUNT)),
      ...(yield* packLines(
        'importPeople',
        importId,
        toPlannedLines(locations.personLinesById.values()),
        MAX_PERSON_LINE_COUNT,
      )),
    ]),
    // The answers come first, so that a stopped import continues with them.
    operations: prependStart([
      ...(yield* packLines(
        'saveImportAnswers',
        importId,
        toPlannedLines(questionnaire.listAnswerLines()),
        MAX_ANSWER_LINE_COUNT,
      )),
      ...plan.operations,
    ]),
  };
}
