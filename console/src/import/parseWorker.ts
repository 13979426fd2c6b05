import type { ImportRecordType } from './columns/columnNames';
import { parseImportFile, type ParseOptions } from './parseImportFile';
import { MAX_PADDED_FILE_MEGABYTES, MEGABYTE } from './read/limits';

export interface ParseRequest {
  file: File;
  recordType: ImportRecordType;
  options: ParseOptions;
}

async function answerRequest({ file, recordType, options }: ParseRequest): Promise<void> {
  // One byte past the limit is enough to refuse a file of any size.
  const bytes = await file.slice(0, MAX_PADDED_FILE_MEGABYTES * MEGABYTE + 1).arrayBuffer();
  postMessage(await parseImportFile(new Uint8Array(bytes), file.name, recordType, options));
}

// `reportError` raises the worker's error event, which a rejected promise does not.
addEventListener(
  'message',
  ({ data }: MessageEvent<ParseRequest>) => void answerRequest(data).catch(reportError),
);
