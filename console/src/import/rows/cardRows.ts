import { z } from 'zod';

import { ImportError } from '@/console/src/import/importIssues';
import { CARD_DETAIL_FIELDS, hasOrderedDates } from '@/domain/certifications/cardDetails';
import type { CalendarDate } from '@/domain/records/types';
import { nameSchema } from '@/domain/schemas';
import { foldText } from '@/domain/text';

import type { ImportRow, RowFormat } from './RowFormat';
import type { RowReader } from './RowReader';
import { readDate } from './typedValues';

export interface CardRow extends ImportRow {
  /** The person's name, or their email address in a row without one. */
  name: string;
  email: string;
  cardType: string;
  cardNumber: string;
  issuedOn: CalendarDate | null;
  expiresOn: CalendarDate | null;
  /** Set when the row says that the card does not expire, instead of leaving the date empty. */
  isPermanent: boolean;
}

const PERMANENT_TEXT =
  /^(?:none|never(?: expires)?|lifetime|permanente?|(?:no|non|does not|doesn['’]t)[ -]expir\w*(?: date)?|nunca|ningun[ao]|no (?:vence|caduca)|sin (?:vencimiento|caducidad))$/;
const UNVERIFIED_STATUS_TEXT =
  /\b(?:revo[kc]|reject|rechaz|pend|suspend|cancel|invalid|not |no |scheduled|programad|in progress|incomplet)/;
const EXPIRED_STATUS_TEXT = /expired|lapsed|vencid|caducad/;

const textsSchema = z.object({
  name: nameSchema,
  cardType: CARD_DETAIL_FIELDS.type,
  cardNumber: CARD_DETAIL_FIELDS.number,
});

/** A card keeps no other columns, so a date without a reading refuses its row. */
function readCardDate(reader: RowReader, field: 'issuedOn' | 'expiresOn'): CalendarDate | null {
  const date = readDate(reader, field);
  const index = reader.findFilledColumn(field);
  if (!date && index !== -1) throw reader.createError('notCardDate', index);
  return date;
}

export const cardRowFormat: RowFormat<CardRow> = {
  readRow(reader) {
    const [email, cardType] = [reader.readText('email'), reader.readText('cardType')];
    if (!cardType) throw new ImportError('missingCardType');
    const texts = reader.parseValues(textsSchema, {
      name: reader.readPersonName('name') || email,
      cardType,
      cardNumber: reader.readIdentifier('cardNumber'),
    });
    const isPermanent = PERMANENT_TEXT.test(
      foldText(reader.getText(reader.table.mapping.expiresOn?.[0] ?? -1)),
    );
    const dates = {
      issuedOn: readCardDate(reader, 'issuedOn'),
      expiresOn: isPermanent ? null : readCardDate(reader, 'expiresOn'),
    };
    if (!hasOrderedDates(dates)) throw new ImportError('expiresBeforeIssue');
    const status = foldText(reader.readText('status'));
    if (UNVERIFIED_STATUS_TEXT.test(status) || (!dates.expiresOn && EXPIRED_STATUS_TEXT.test(status)))
      throw reader.createError('unverifiedCard', reader.findFilledColumn('status'));
    return { ...texts, ...dates, email, isPermanent, rowNumber: reader.rowNumber, notes: reader.notes };
  },
  // Only the plan knows which rows name one person.
  listUniqueValues: () => [],
};
