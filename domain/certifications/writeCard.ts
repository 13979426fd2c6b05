import type { RecordTransaction } from '@/domain/operations/context';
import { updateQualifications } from '@/domain/qualifications/qualifications';
import type { RecordFields } from '@/domain/records/types';

import type { Certification } from './types';

/** Every write of a card, other than of its photo, ends here. */
export function writeCard(transaction: RecordTransaction, card: Certification): Certification {
  transaction.writeRecord('certifications', card);
  updateQualifications(transaction, card.userId);
  return card;
}

export function createCard(
  transaction: RecordTransaction,
  fields: RecordFields<'certifications'>,
  index?: number,
): Certification {
  return writeCard(transaction, transaction.createRecord('certifications', fields, index));
}

export function updateCard(
  transaction: RecordTransaction,
  id: string,
  changes: Partial<Certification>,
): Certification {
  return writeCard(transaction, { ...transaction.requireRecord('certifications', id), ...changes });
}
