import { Button } from '@mantine/core';
import { FileDown, IdCard } from 'lucide-react';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';

import { CERTIFICATION_TONES } from '@/components/theme/certificationTones';
import { AddButton, ImportButton } from '@/console/src/components/actionButtons';
import { Page, Panel } from '@/console/src/components/Page';
import { useDialog } from '@/console/src/hooks/useDialog';
import { useSearchParam } from '@/console/src/hooks/useSearchParam';
import { DataTable } from '@/console/src/tables/DataTable';
import { useColumns } from '@/console/src/tables/useColumns';
import { useStatusFilter } from '@/console/src/tables/useStatusFilter';
import { getListedCardStatus, type ListedCardStatus } from '@/domain/certifications/certificationStatus';
import { usePendingCards } from '@/hooks/data/usePendingCards';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';

import { createCardColumns, type CardRow } from './cardColumns';
import { CardDialog } from './CardDialog';
import { CardsPdfDialog } from './CardsPdfDialog';
import { CardTiles } from './CardTiles';

/** One row, so that the table stays in view. */
const MAX_PENDING_TILE_COUNT = 3;
const LISTED_CARD_STATUSES = Object.keys(CERTIFICATION_TONES) as ListedCardStatus[];

const listStatuses = (card: CardRow) => [card.status];

export function CardsPage() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const today = useToday();
  const [dialog, openDialog] = useDialog();
  const [status] = useSearchParam('status');
  const pendingCards = usePendingCards();
  const rows = useRecordSelector(
    useCallback(
      (view) =>
        view
          .listRecords('certifications')
          .filter((card) => view.getRecord('users', card.userId)?.status === 'active')
          .map((card) => ({ ...card, status: getListedCardStatus(view, card, today) })),
      [today],
    ),
  );
  const tableProps = useStatusFilter({
    rows,
    options: LISTED_CARD_STATUSES.map((value) => ({ value, label: t(`certifications.statuses.${value}`) })),
    listStatuses,
    emptyState: { icon: IdCard, title: t('certifications.noCards'), hint: t('console.cards.emptyHint') },
  });
  return (
    <Page
      title={t('console.sections.cards')}
      actions={
        <>
          {rows.length > 0 && (
            <Button
              variant="default"
              leftSection={<FileDown size={16} />}
              onClick={() => openDialog((props) => <CardsPdfDialog {...props} />)}
            >
              {t('console.cards.makePdf')}
            </Button>
          )}
          <ImportButton type="certifications" />
          <AddButton
            label={t('console.cards.add')}
            onClick={() => openDialog((props) => <CardDialog {...props} />)}
          />
        </>
      }
    >
      {!status && pendingCards.length > 0 && (
        <Panel
          title={t('certifications.toVerify')}
          description={t('console.cards.pendingCount', { count: pendingCards.length })}
        >
          <CardTiles cards={pendingCards.slice(0, MAX_PENDING_TILE_COUNT)} isReviewQueue />
        </Panel>
      )}
      <DataTable
        label={t('console.sections.cards')}
        {...tableProps}
        columns={useColumns(createCardColumns)}
        onOpenRow={({ userId }) => void navigate(`/people/${userId}?tab=cards`)}
      />
      {dialog}
    </Page>
  );
}
