import { Button } from '@mantine/core';
import { FileDown } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '@/console/src/components/actionButtons';
import { Panel } from '@/console/src/components/Page';
import { useDialog } from '@/console/src/hooks/useDialog';
import { useDocumentDownload } from '@/console/src/pdf/useDocumentDownload';
import { isCertificationValid } from '@/domain/certifications/certificationStatus';
import { listPersonCards } from '@/domain/certifications/personCards';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useRecordSelector, useRecordView } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';

import { CardDialog } from './CardDialog';
import { createCardsDocument } from './cardsDocument';
import { CardTiles } from './CardTiles';

/** All cards of one person, with their own dialogs. Renders nothing for anyone but a manager. */
export function PersonCardsPanel({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const view = useRecordView();
  const today = useToday();
  const [dialog, openDialog] = useDialog();
  const download = useDocumentDownload();
  const cards = useRecordSelector((reader) => listPersonCards(reader, userId));
  if (!useCanSubmit('addCertification')) return null;
  return (
    <Panel
      title={t('console.sections.cards')}
      description={cards.length === 0 ? t('certifications.noCards') : undefined}
      actions={
        <>
          {cards.some((card) => isCertificationValid(card, today)) && (
            <Button
              variant="default"
              leftSection={<FileDown size={16} />}
              loading={download.isPending}
              onClick={() => download.mutate(createCardsDocument(t, view, [userId], today))}
            >
              {t('console.cards.makePdf')}
            </Button>
          )}
          <AddButton
            label={t('console.cards.add')}
            onClick={() => openDialog((props) => <CardDialog userId={userId} {...props} />)}
          />
        </>
      }
    >
      {cards.length > 0 && <CardTiles cards={cards} />}
      {dialog}
    </Panel>
  );
}
