import { z } from 'zod';

import { deriveRecordId } from '@/domain/records/recordIds';

import { defineImport } from './defineImport';
import { QUESTION_KINDS } from './types';

export const MAX_ANSWER_LINE_COUNT = 500;
export const MAX_VALUE_KEY_LENGTH = 1000;
const MAX_ANSWER_LENGTH = 200;

/** Remembers what values in the company's files mean. The latest answer for a value wins. */
export const saveImportAnswers = defineImport({
  lineSchema: z.object({
    kind: z.enum(QUESTION_KINDS),
    valueKey: z.string().max(MAX_VALUE_KEY_LENGTH),
    answer: z.string().max(MAX_ANSWER_LENGTH),
  }),
  maxLineCount: MAX_ANSWER_LINE_COUNT,
  listLineReads: () => [],
  applyLine(context, line) {
    const id = deriveRecordId(JSON.stringify([line.kind, line.valueKey]), 'importAnswers');
    context.setRecord('importAnswers', { ...line, id });
  },
});
