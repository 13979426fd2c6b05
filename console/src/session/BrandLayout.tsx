import { Center, Paper, Stack, Text, Title } from '@mantine/core';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '@/components/theme/tokens';
import { LOGO_URL } from '@/console/src/theme/logoUrl';

/** The frame of every page that is shown without company data. */
export function BrandLayout({
  title,
  message,
  children,
}: PropsWithChildren<{ title: string; message?: string }>) {
  const { t } = useTranslation();
  return (
    <Center component="main" mih="100dvh" bg={colors.brand} p="md">
      <Stack w="100%" maw={420} gap={0} align="center">
        <img src={LOGO_URL} alt="" width={72} height={72} />
        <Text ff="heading" fw={800} fz={28} c={colors.onBrand}>
          {t('common.appName')}
        </Text>
        <Text c={colors.onBrandSecondary}>{t('console.shell.tagline')}</Text>
        <Paper w="100%" radius="xl" p="xl" mt="lg" style={{ overflowWrap: 'anywhere' }}>
          <Stack>
            <Title fz={22}>{title}</Title>
            {message && <Text c="dimmed">{message}</Text>}
            {children}
          </Stack>
        </Paper>
      </Stack>
    </Center>
  );
}
