import { Button, Checkbox, MultiSelect, Text } from '@mantine/core';
import { Download } from 'lucide-react';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/console/src/components/Dialog';
import { DialogFooter } from '@/console/src/components/DialogFooter';
import { Notice } from '@/console/src/components/Notice';
import { filterOptions } from '@/console/src/forms/SearchSelect';
import type { DialogProps } from '@/console/src/hooks/useDialog';
import { useRecordOptions } from '@/console/src/hooks/useRecordOptions';
import { useDocumentDownload } from '@/console/src/pdf/useDocumentDownload';
import { listValidCards } from '@/domain/certifications/personCards';
import { useRecordSelector, useRecordView } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';

import { createCardsDocument } from './cardsDocument';

/** Every photo is in memory while the PDF is written. */
const MAX_PDF_CARD_COUNT = 600;

export function CardsPdfDialog({ onClose }: DialogProps) {
  const { t, i18n } = useTranslation();
  const view = useRecordView();
  const today = useToday();
  const people = useRecordOptions('activeUsers');
  const download = useDocumentDownload();
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const [includesEveryone, setIncludesEveryone] = useState(false);
  const chosenPeople = useRecordSelector(
    useCallback(
      (reader) =>
        people
          .filter(({ value }) => includesEveryone || chosenIds.includes(value))
          .map((person) => ({ ...person, cards: listValidCards(reader, person.value, today) })),
      [people, includesEveryone, chosenIds, today],
    ),
  );
  const cardCount = chosenPeople.flatMap(({ cards }) => cards).length;
  const namesWithoutCards = chosenPeople.flatMap(({ label, cards }) => (cards.length === 0 ? label : []));

  function downloadPdf(): void {
    const userIds = chosenPeople.map(({ value }) => value);
    download.mutate(createCardsDocument(t, view, userIds, today), { onSuccess: onClose });
  }

  return (
    <Dialog title={t('console.cards.makePdf')} onClose={onClose}>
      <Text size="sm" c="dimmed">
        {t('console.cards.pdfHint')}
      </Text>
      <Checkbox
        label={t('console.cards.everyone')}
        checked={includesEveryone}
        onChange={(event) => setIncludesEveryone(event.currentTarget.checked)}
      />
      {!includesEveryone && (
        <MultiSelect
          searchable
          hidePickedOptions
          filter={filterOptions}
          label={t('console.sections.people')}
          placeholder={t('common.search')}
          nothingFoundMessage={t('common.noMatches')}
          data={people}
          value={chosenIds}
          onChange={setChosenIds}
        />
      )}
      {!includesEveryone && namesWithoutCards.length > 0 && (
        <Notice
          tone="warning"
          text={t('console.cards.leftOut', {
            names: new Intl.ListFormat(i18n.language).format(namesWithoutCards),
          })}
        />
      )}
      {cardCount > MAX_PDF_CARD_COUNT && (
        <Notice tone="warning" text={t('console.cards.tooMany', { maximum: MAX_PDF_CARD_COUNT })} />
      )}
      <DialogFooter>
        <Button variant="default" onClick={onClose}>
          {t('common.cancel')}
        </Button>
        <Button
          leftSection={<Download size={16} />}
          disabled={cardCount === 0 || cardCount > MAX_PDF_CARD_COUNT}
          loading={download.isPending}
          onClick={downloadPdf}
        >
          {t('console.cards.download', { count: cardCount })}
        </Button>
      </DialogFooter>
    </Dialog>
  );
}
