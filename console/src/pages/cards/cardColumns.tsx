import { defineUserColumn } from '@/console/src/tables/linkColumns';
import type { ColumnFactory } from '@/console/src/tables/useColumns';
import type { ListedCardStatus } from '@/domain/certifications/certificationStatus';
import type { Certification } from '@/domain/certifications/types';
import { formatCardExpiryDate } from '@/lib/formatCards';

import { CardStatusPill } from './CardStatusPill';

export type CardRow = Certification & { status: ListedCardStatus };

export const createCardColumns: ColumnFactory<CardRow> = (t, view) => [
  defineUserColumn(view, t('console.cards.person'), (card) => card.userId, { width: 190 }),
  { header: t('console.fields.cardType'), getValue: (card) => card.type, width: 180 },
  { header: t('console.fields.cardNumber'), getValue: (card) => card.number, width: 180 },
  {
    header: t('console.fields.issuedOn'),
    type: 'calendarDate',
    getValue: (card) => card.issuedOn,
    isHidden: true,
  },
  {
    header: t('console.fields.expiresOn'),
    type: 'calendarDate',
    getValue: (card) => card.expiresOn,
    renderCell: (card) => formatCardExpiryDate(t, card),
    width: 170,
  },
  {
    header: t('console.fields.status'),
    getValue: ({ status }) => t(`certifications.statuses.${status}`),
    renderCell: ({ status }) => <CardStatusPill status={status} />,
    width: 160,
  },
];
