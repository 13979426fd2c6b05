import { Box, Center, Group, Image, Paper, Text } from '@mantine/core';
import { ImageOff } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { colors } from '@/components/theme/tokens';
import { StatusPill } from '@/console/src/components/StatusPill';
import { RowMenu, type RowAction } from '@/console/src/tables/RowMenu';
import type { PhotoVariant } from '@/domain/photos/mediaProtocol';
import { listPhotoSources, type PhotoSource } from '@/domain/photos/photos';
import { countOpenTasks } from '@/domain/projects/taskRules';
import type { PlanSheet } from '@/domain/projects/types';
import { usePhotoUri } from '@/hooks/data/usePhotoUri';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { formatRevision } from '@/lib/formatRevision';

export function SheetImage({
  source,
  title,
  variant,
}: {
  source: PhotoSource;
  title: string;
  variant: PhotoVariant;
}) {
  const { t } = useTranslation();
  const { uri, status } = usePhotoUri(source, variant);
  if (uri) return <Image src={uri} alt={title} h="100%" fit="contain" loading="lazy" />;
  if (status === 'missing') return <ImageOff color={colors.placeholder} />;
  return <Text c="dimmed">{t(status === 'offline' ? 'photos.unavailable' : 'common.loading')}</Text>;
}

export function SheetCard({ sheet, actions }: { sheet: PlanSheet; actions: RowAction[] }) {
  const { t } = useTranslation();
  const [source] = listPhotoSources(sheet);
  const count = useRecordSelector((view) => countOpenTasks(view, sheet.id));
  return (
    <Paper withBorder style={{ overflow: 'hidden' }}>
      <Center h={210} bg={colors.track}>
        {source && <SheetImage source={source} title={sheet.title} variant="thumbnail" />}
      </Center>
      <Group p="sm" gap="xs" wrap="nowrap">
        <Box flex={1} miw={0}>
          <Text fw={700} truncate>
            {sheet.title}
          </Text>
          <Text size="sm" c="dimmed">
            {formatRevision(t, sheet)} · {t('console.projects.openTaskCount', { count })}
          </Text>
        </Box>
        {!source?.url && <StatusPill tone="info" label={t('console.projects.uploading')} />}
        <RowMenu rowName={sheet.title} actions={actions} />
      </Group>
    </Paper>
  );
}
