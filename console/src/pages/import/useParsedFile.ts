import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import type { ImportRecordType } from '@/console/src/import/columns/columnNames';
import type { ParsedFile, ParseOptions } from '@/console/src/import/parseImportFile';
import type { ParseRequest } from '@/console/src/import/parseWorker';
// Inlined, so that a page that has loaded can read a file without a connection.
import ParseWorker from '@/console/src/import/parseWorker.ts?worker&inline';

function parseInWorker(request: ParseRequest, signal: AbortSignal): Promise<ParsedFile<ImportRecordType>> {
  const worker = new ParseWorker();
  return new Promise<ParsedFile<ImportRecordType>>((resolve, reject) => {
    worker.addEventListener('message', ({ data }) => resolve(data));
    worker.addEventListener('error', ({ message }) => reject(new Error(`Import worker failed: ${message}`)));
    signal.addEventListener('abort', () => reject(signal.reason));
    worker.postMessage(request);
  }).finally(() => worker.terminate());
}

/** Reads `file` in a worker, so that a large one does not block the page. */
export function useParsedFile(file: File, recordType: ImportRecordType, options: ParseOptions) {
  return useQuery({
    queryKey: ['importFile', useId(), recordType, options],
    queryFn: ({ signal }) => parseInWorker({ file, recordType, options }, signal),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });
}
