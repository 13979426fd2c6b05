import { z } from 'zod';

import { calendarDateSchema } from '@/domain/calendarDate';
import type { OperationContext } from '@/domain/operations/context';
import { OperationError } from '@/domain/operations/errors';
import { createOptionalTextSchema, idSchema, nameSchema } from '@/domain/schemas';

import type { Certification } from './types';

const MAX_CARD_NUMBER_LENGTH = 64;

export const CARD_DETAIL_FIELDS = {
  type: nameSchema,
  number: createOptionalTextSchema(MAX_CARD_NUMBER_LENGTH).transform((number) => number ?? ''),
  // An emptied date input holds an empty string.
  issuedOn: z
    .string()
    .nullish()
    .transform((date) => date || null)
    .pipe(calendarDateSchema.nullable()),
  expiresOn: calendarDateSchema.nullable(),
};

export function hasOrderedDates({
  issuedOn,
  expiresOn,
}: Pick<Certification, 'issuedOn' | 'expiresOn'>): boolean {
  return !issuedOn || !expiresOn || issuedOn <= expiresOn;
}

export const cardDetailsSchema = z
  .object(CARD_DETAIL_FIELDS)
  .refine(hasOrderedDates, { path: ['expiresOn'], params: { messageKey: 'expiresBeforeIssue' } });
export const certificationDetailsSchema = cardDetailsSchema.safeExtend({ photoId: idSchema });
export const officeCardSchema = cardDetailsSchema.safeExtend({ userId: idSchema });

export function assertCertificationType(context: OperationContext, type: string): void {
  if (!context.company.certificationTypes.includes(type)) {
    throw new OperationError('certification_type_unknown', { type });
  }
}
