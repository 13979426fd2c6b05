import { format } from 'date-fns/format';
import { kebabCase } from 'es-toolkit';

import { foldText } from '@/domain/text';
import { MINUTE_MS } from '@/domain/time';

const CONTENT_TYPES = {
  csv: 'text/csv;charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  pdf: 'application/pdf',
  zip: 'application/zip',
};

/** Saves `content` under a name such as `who-has-what-2027-01-07.xlsx`. */
export function downloadFile(
  title: string,
  extension: keyof typeof CONTENT_TYPES,
  content: string | Uint8Array,
): void {
  const href = URL.createObjectURL(new Blob([content as BlobPart], { type: CONTENT_TYPES[extension] }));
  const download = `${kebabCase(foldText(title))}-${format(Date.now(), 'yyyy-MM-dd')}.${extension}`;
  Object.assign(document.createElement('a'), { href, download }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
}
