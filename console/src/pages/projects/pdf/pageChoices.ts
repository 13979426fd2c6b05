import { countBy } from 'es-toolkit';
import { z } from 'zod';

import { calendarDateSchema } from '@/domain/calendarDate';
import { listPageKeys } from '@/domain/projects/sheetRevisions';
import type { PlanSheet } from '@/domain/projects/types';
import { MAX_NAME_LENGTH, nullableIdSchema, typedTextSchema } from '@/domain/schemas';
import { foldText } from '@/domain/text';

export interface PdfPage {
  pageNumber: number;
  pageKey: string;
  /** The PDF's own name for the page, often its sheet number. */
  label: string;
}

const pageChoiceSchema = z
  .object({
    pageNumber: z.number(),
    pageKey: z.string(),
    isChosen: z.boolean(),
    title: typedTextSchema.max(MAX_NAME_LENGTH),
    /** The sheet that the page revises. Null makes it a new sheet. */
    sheetId: nullableIdSchema,
  })
  .refine(({ isChosen, sheetId, title }) => !isChosen || sheetId || title, {
    path: ['title'],
    params: { messageKey: 'required' },
  });

export type PageChoice = z.output<typeof pageChoiceSchema>;

export const pageChoicesSchema = z.object({
  revisionDate: calendarDateSchema,
  choices: z.array(pageChoiceSchema).superRefine((choices, context) => {
    const countsBySheetId = countBy(choices, ({ isChosen, sheetId }) => (isChosen && sheetId) || '');
    choices.forEach(({ isChosen, sheetId }, index) => {
      if (isChosen && sheetId && countsBySheetId[sheetId] !== 1)
        context.addIssue({
          code: 'custom',
          path: [index, 'sheetId'],
          params: { messageKey: 'sheetRevisedTwice' },
        });
    });
  }),
});

export type PageChoices = z.output<typeof pageChoicesSchema>;

export function removeFileExtension(fileName: string): string {
  return fileName.replace(/\.\w+$/, '');
}

export function indexSheetsByPageKey(sheets: readonly PlanSheet[]): Map<string, PlanSheet> {
  return new Map(sheets.flatMap((sheet) => listPageKeys(sheet).map((pageKey) => [pageKey, sheet] as const)));
}

function getDefaultTitle({ label, pageNumber }: PdfPage, fileName: string, pageCount: number): string {
  if (/\p{L}/u.test(label)) return label.trim().slice(0, MAX_NAME_LENGTH);
  const suffix = pageCount > 1 ? ` ${pageNumber}` : '';
  return removeFileExtension(fileName).slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
}

/**
 * Chooses every page that `sheets` lack, as a revision where its title is a sheet's. With `revisedSheet`, every page
 * would revise that sheet, and only a page that is evidently meant is chosen.
 */
export function createPageChoices(
  { fileName, pages }: { fileName: string; pages: readonly PdfPage[] },
  sheets: readonly PlanSheet[],
  revisedSheet?: PlanSheet,
): PageChoice[] {
  const sheetsByPageKey = indexSheetsByPageKey(sheets);
  const sheetIdsByTitle = new Map(sheets.map(({ id, title }) => [foldText(title), id]));
  return pages.map((page) => {
    const { pageNumber, pageKey } = page;
    const title = getDefaultTitle(page, fileName, pages.length);
    const matchedSheetId = sheetIdsByTitle.get(foldText(title)) ?? null;
    const isCandidate = !revisedSheet || pages.length === 1 || matchedSheetId === revisedSheet.id;
    const isChosen = isCandidate && !sheetsByPageKey.has(pageKey);
    return { pageNumber, pageKey, isChosen, title, sheetId: revisedSheet?.id ?? matchedSheetId };
  });
}
