import { Stack, Text, Title } from '@mantine/core';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { CardGrid } from '@/console/src/components/CardGrid';
import { LinkCard } from '@/console/src/components/LinkCard';
import { Notice } from '@/console/src/components/Notice';
import { useDisplayFilter } from '@/hooks/data/useDisplayFilter';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { useCurrentMinute, useToday } from '@/hooks/interface/useToday';

import { ATTENTION_ITEMS, type AttentionItem, type AttentionItemName } from './attentionItems';

import './dashboard.css';

/** Each card has its own selector, so that a change recounts only what it concerns. */
function AttentionCard({ name }: { name: AttentionItemName }) {
  const { t } = useTranslation();
  const { path, icon, tone, getCount }: AttentionItem = ATTENTION_ITEMS[name];
  const today = useToday();
  const now = useCurrentMinute();
  const count = useRecordSelector(useCallback((view) => getCount(view, today, now), [getCount, now, today]));
  if (count === 0) return null;
  return (
    <LinkCard path={path} icon={icon} tone={tone}>
      <Text ff="heading" fw={800} fz={22} lh={1.1}>
        {t('console.common.number', { value: count })}
      </Text>
      <Text size="sm" c="dimmed">
        {t(`console.dashboard.items.${name}`, { count })}
      </Text>
    </LinkCard>
  );
}

export function AttentionList() {
  const { t } = useTranslation();
  const isDisplayed = useDisplayFilter();
  const entries = Object.entries(ATTENTION_ITEMS) as [AttentionItemName, AttentionItem][];
  const title = t('console.dashboard.attention');
  return (
    <Stack component="section" aria-label={title} gap="xs">
      <Title order={2}>{title}</Title>
      <CardGrid className="attention-cards" spacing="xs">
        {entries.map(([name, item]) => isDisplayed(item) && <AttentionCard key={name} name={name} />)}
      </CardGrid>
      <Notice tone="success" text={t('console.dashboard.noAttention')} />
    </Stack>
  );
}
