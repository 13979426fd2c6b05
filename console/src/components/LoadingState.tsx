import { Loader, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';

export function LoadingState() {
  const { t } = useTranslation();
  return (
    <Stack role="status" align="center" justify="center" gap="xs" mih={240} flex={1}>
      <Loader />
      <Text c="dimmed">{t('common.loading')}</Text>
    </Stack>
  );
}
