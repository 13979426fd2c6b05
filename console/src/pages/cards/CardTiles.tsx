import { Box, Button, Group, Paper, SimpleGrid, Stack, Text } from '@mantine/core';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/console/src/components/Notice';
import { useDialog } from '@/console/src/hooks/useDialog';
import { RowMenu } from '@/console/src/tables/RowMenu';
import { getListedCardStatus } from '@/domain/certifications/certificationStatus';
import type { Certification } from '@/domain/certifications/types';
import { useRecord, useRecordSelector } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';
import { formatExpiry } from '@/lib/formatCards';
import { formatReason } from '@/lib/formatMessages';

import { CardPhoto } from './CardPhoto';
import { CardStatusPill } from './CardStatusPill';
import { useCardActions } from './useCardActions';

function CardTile({ card, isReviewQueue }: { card: Certification; isReviewQueue?: boolean }) {
  const { t } = useTranslation();
  const today = useToday();
  const [dialog, openDialog] = useDialog();
  const { approveAction, rejectAction, otherActions, awaitsOtherManager } = useCardActions(card, openDialog);
  const status = useRecordSelector((view) => getListedCardStatus(view, card, today));
  const holder = useRecord('users', card.userId);
  const reviewer = useRecord('users', card.reviewedByUserId);
  const title = compact([isReviewQueue && holder?.displayName, card.type]).join(' · ');
  const details = compact([
    card.number && t('certifications.numberValue', { number: card.number }),
    formatExpiry(t, card, today),
  ]);
  return (
    <Paper component="article" aria-label={title} withBorder p="sm" miw={0}>
      <Stack gap="xs" h="100%">
        <Group gap="xs" wrap="nowrap" align="flex-start">
          <Box flex={1} style={{ overflowWrap: 'anywhere' }}>
            <Text fw={700}>{title}</Text>
            <Text size="sm">{details.join(' · ')}</Text>
          </Box>
          <RowMenu rowName={title} actions={compact(otherActions)} />
        </Group>
        <CardPhoto card={card} />
        {card.state === 'rejected' && (
          <Text size="sm" style={{ overflowWrap: 'anywhere' }}>
            {formatReason(t, card.rejectReasonCode, card.rejectReason)}
          </Text>
        )}
        {awaitsOtherManager && <Notice tone="info" text={t('certifications.needsOtherManager')} />}
        <Group gap="xs" mt="auto" justify="flex-end">
          {!isReviewQueue && (
            <Box mr="auto">
              <CardStatusPill status={status} />
            </Box>
          )}
          {reviewer && (
            <Text size="xs" c="dimmed">
              {t('certifications.reviewedBy')} {reviewer.displayName}
            </Text>
          )}
          {rejectAction && (
            <Button variant="default" onClick={rejectAction.onSelect}>
              {rejectAction.label}
            </Button>
          )}
          {approveAction && <Button onClick={approveAction.onSelect}>{approveAction.label}</Button>}
        </Group>
      </Stack>
      {dialog}
    </Paper>
  );
}

/** Cards with their photos and a manager's actions. A review queue names each holder, and omits the common status. */
export function CardTiles({
  cards,
  isReviewQueue,
}: {
  cards: readonly Certification[];
  isReviewQueue?: boolean;
}) {
  return (
    <SimpleGrid type="container" cols={{ base: 1, '640px': 2, '960px': 3 }}>
      {cards.map((card) => (
        <CardTile key={card.id} card={card} isReviewQueue={isReviewQueue} />
      ))}
    </SimpleGrid>
  );
}
