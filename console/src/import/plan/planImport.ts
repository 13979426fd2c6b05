import { sortBy, uniqBy } from 'es-toolkit';

import type { ImportRecordType } from '@/console/src/import/columns/columnNames';
import type { ImportRowTypes, ParsedFile } from '@/console/src/import/parseImportFile';
import { toNameKey } from '@/console/src/import/rows/placePaths';
import { consoleI18n } from '@/console/src/locales/i18n';
import { createRandomCode } from '@/console/src/randomCodes';
import { MAX_PLACE_LINE_COUNT, type RootPlaceType } from '@/domain/imports/importPlaces';
import type { RecordSource } from '@/domain/records/RecordStore';

import {
  createRefusedRow,
  packLines,
  type PlanContext,
  type PlannedOperation,
  type PlanOptions,
  type RecordPlan,
} from './importPlan';
import { inferPlaceType, PlaceResolver } from './PlaceResolver';
import { planItems } from './planItems';
import { planTools } from './planTools';
import { planUsers } from './planUsers';

const PLANNERS: {
  [Type in ImportRecordType]: (context: PlanContext, rows: ImportRowTypes[Type][]) => RecordPlan;
} = {
  tools: planTools,
  items: planItems,
  users: planUsers,
};

export interface ImportPlan extends RecordPlan {
  newRootPlaces: { name: string; type: RootPlaceType }[];
  /** Create the missing places and kits. The plan must be made again after them. */
  setupOperations: PlannedOperation[];
}

/** Compares a file with the company's records and returns what importing it would do. Writes nothing. */
export function planImport<Type extends ImportRecordType>(
  source: RecordSource,
  recordType: Type,
  file: ParsedFile<Type>,
  options: PlanOptions,
): ImportPlan {
  const places = new PlaceResolver(source);
  const plan = PLANNERS[recordType](
    { ...options, source, places, t: consoleI18n.getFixedT(options.locale) },
    file.rows,
  );
  const placeLines = places.listNewPaths().map((path) => {
    const [name = ''] = path;
    return {
      name,
      line: { path, rootType: options.placeTypes?.get(name) ?? inferPlaceType(name) },
      rowNumbers: [],
    };
  });
  const kitOperations = plan.newKitNames?.map((name): PlannedOperation => ({
    op: 'createKit',
    payload: { name, qrCode: createRandomCode() },
    rowNumbersByLine: [[]],
  }));
  const unreadableRows = file.errors.map(({ rowNumber, message }) =>
    createRefusedRow(rowNumber ?? 0, message),
  );
  return {
    ...plan,
    rows: sortBy([...plan.rows, ...unreadableRows], ['rowNumber']),
    newRootPlaces: uniqBy(placeLines, ({ name }) => toNameKey(name))
      .filter(({ name }) => !places.hasRoot(name))
      .map(({ name, line }) => ({ name, type: line.rootType })),
    setupOperations: [
      ...packLines('importPlaces', placeLines, MAX_PLACE_LINE_COUNT),
      ...(kitOperations ?? []),
    ],
  };
}
