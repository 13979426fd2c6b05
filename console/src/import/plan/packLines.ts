import { MAX_PAYLOAD_LENGTH } from '@/domain/operations/protocol';
import type { OperationName, OperationPayload } from '@/domain/registry/operations';

import type { Steps } from './steps';

/** A line of a few characters writes several records, so this also keeps a commit under its size limit. */
const MAX_CHUNK_LENGTH = MAX_PAYLOAD_LENGTH * 0.4;

export interface PlannedOperation {
  op: OperationName;
  payload: OperationPayload<OperationName>;
  /** For each line of the payload, the file's rows that it stores. */
  rowNumbersByLine: number[][];
}

export interface PlannedLine<Line> {
  line: Line;
  rowNumbers?: number[];
}

type ImportOperationName = Extract<OperationName, `import${string}` | 'saveImportAnswers' | 'undoImport'>;

export function toPlannedLines<Line>(lines: Iterable<Line>): PlannedLine<Line>[] {
  return Array.from(lines, (line) => ({ line }));
}

/** Packs lines into as few operations as the limits on line count and payload length allow. */
export function* packLines<Name extends ImportOperationName>(
  op: Name,
  importId: string,
  plannedLines: readonly PlannedLine<OperationPayload<Name>['lines'][number]>[],
  maxLineCount: number,
): Steps<PlannedOperation[]> {
  const chunks: PlannedLine<unknown>[][] = [];
  let chunk: PlannedLine<unknown>[] = [];
  let chunkLength = Infinity;
  for (const plannedLine of plannedLines) {
    const lineLength = JSON.stringify(plannedLine.line).length;
    if (chunk.length === maxLineCount || chunkLength + lineLength > MAX_CHUNK_LENGTH) {
      chunks.push((chunk = []));
      chunkLength = 0;
    }
    chunk.push(plannedLine);
    chunkLength += lineLength;
    yield;
  }
  return chunks.map((lines) => ({
    op,
    payload: { importId, lines: lines.map(({ line }) => line) } as OperationPayload<ImportOperationName>,
    rowNumbersByLine: lines.map(({ rowNumbers = [] }) => rowNumbers),
  }));
}
