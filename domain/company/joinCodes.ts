import { z } from 'zod';

import type { RecordTransaction } from '@/domain/operations/context';
import { OperationError } from '@/domain/operations/errors';
import { deriveRecordId } from '@/domain/records/recordIds';

/** Characters of Crockford's base 32, which makes 40 random bits. */
export const JOIN_CODE_LENGTH = 8;

/** Accepts any letter case and separators, and the letters that are mistaken for 0 and 1. */
export const joinCodeSchema = z
  .string()
  .trim()
  .min(1)
  .max(40)
  .transform((text) =>
    text
      .toUpperCase()
      .replace(/[^0-9A-Z]/g, '')
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1'),
  )
  .refine((code) => code.length === JOIN_CODE_LENGTH, { params: { messageKey: 'joinCode' } });

/** Returns the code as people read it, such as "7K2M-9QXD". */
export function formatJoinCode(joinCode: string): string {
  return `${joinCode.slice(0, JOIN_CODE_LENGTH / 2)}-${joinCode.slice(JOIN_CODE_LENGTH / 2)}`;
}

export function getJoinCodeId(joinCode: string): string {
  return deriveRecordId(joinCode, 'joinCodes');
}

/** Makes `joinCode` the company's only code. */
export function setJoinCode(transaction: RecordTransaction, joinCode: string): void {
  const { companyId } = transaction;
  const secret = transaction.getRecord('companySecrets', companyId);
  if (transaction.getRecord('joinCodes', getJoinCodeId(joinCode)))
    throw new OperationError('join_code_taken');
  const previousEntry = secret && transaction.getRecord('joinCodes', getJoinCodeId(secret.joinCode));
  if (previousEntry) transaction.deleteRecord('joinCodes', previousEntry.id);
  transaction.setRecord('joinCodes', { id: getJoinCodeId(joinCode), companyId });
  transaction.setRecord('companySecrets', { id: companyId, joinCode });
}
