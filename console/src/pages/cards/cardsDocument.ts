import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';

import type { DocumentBlock, PrintableDocument } from '@/console/src/pdf/documentBlocks';
import { listValidCards } from '@/domain/certifications/personCards';
import type { Certification } from '@/domain/certifications/types';
import type { CalendarDate, RecordReader } from '@/domain/records/types';
import { sortByText } from '@/domain/text';
import { formatCardExpiryDate } from '@/lib/formatCards';
import { formatCalendarDate } from '@/lib/formatTime';

function createCardBlock(t: TFunction, name: string, card: Certification): DocumentBlock {
  const fields = compact([
    { label: t('console.cards.person'), value: name },
    { label: t('console.fields.cardType'), value: card.type },
    card.number && { label: t('console.fields.cardNumber'), value: card.number },
    card.issuedOn && { label: t('console.fields.issuedOn'), value: formatCalendarDate(t, card.issuedOn) },
    { label: t('console.fields.expiresOn'), value: formatCardExpiryDate(t, card) },
  ]);
  return {
    type: 'row',
    blocks: [
      { type: 'fields', fields },
      { type: 'image', photoUrl: card.photoUrl },
    ],
  };
}

/** A table of the people's valid cards, followed by each card beside its photo. */
export function createCardsDocument(
  t: TFunction,
  reader: RecordReader,
  userIds: readonly string[],
  today: CalendarDate,
): PrintableDocument {
  const users = userIds.flatMap((id) => reader.getRecord('users', id) ?? []);
  const entries = sortByText(users, (user) => user.displayName).flatMap(({ id, displayName }) =>
    listValidCards(reader, id, today).map((card) => ({ name: displayName, card })),
  );
  return {
    title: t('certifications.crew'),
    blocks: [
      { type: 'paragraph', text: t('console.cards.pdfValidOn', { date: formatCalendarDate(t, today) }) },
      {
        type: 'table',
        columns: [
          { header: t('console.cards.person'), weight: 1.3 },
          { header: t('console.fields.cardType'), weight: 1.3 },
          { header: t('console.fields.cardNumber') },
          { header: t('console.fields.expiresOn') },
        ],
        rows: entries.map(({ name, card }) => [name, card.type, card.number, formatCardExpiryDate(t, card)]),
      },
      ...entries.map(({ name, card }) => createCardBlock(t, name, card)),
    ],
  };
}
