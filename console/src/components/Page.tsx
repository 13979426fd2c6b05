import { Box, Button, Group, Paper, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { ArrowLeft } from 'lucide-react';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import type { SectionName } from '@/console/src/shell/sections';

const CONTENT_HEIGHT = 'calc(100dvh - var(--app-shell-header-height) - 2 * var(--app-shell-padding))';

interface HeadingProps {
  title: string;
  description?: string;
  actions?: ReactNode;
}

function Heading({ order, title, description, actions }: HeadingProps & { order: 1 | 2 }) {
  return (
    <Group justify="space-between" gap="sm">
      <Box flex="1 1 15rem" style={{ overflowWrap: 'anywhere' }}>
        <Title order={order}>{title}</Title>
        {description && (
          <Text c="dimmed" size="sm" mt={2}>
            {description}
          </Text>
        )}
      </Box>
      {actions && <Group gap="xs">{actions}</Group>}
    </Group>
  );
}

/** At least as high as the window, so that a table among its children takes the remaining height. */
export function Page({
  parentSection,
  children,
  ...heading
}: PropsWithChildren<HeadingProps & { parentSection?: SectionName }>) {
  const { t } = useTranslation();
  useDocumentTitle(`${heading.title} · ${t('common.appName')}`);
  return (
    <Stack mih={CONTENT_HEIGHT}>
      {parentSection && (
        <Button
          component={Link}
          to={`/${parentSection}`}
          variant="subtle"
          size="compact-sm"
          leftSection={<ArrowLeft size={16} />}
          w="fit-content"
          mb={-12}
          ml={-6}
        >
          {t(`console.sections.${parentSection}`)}
        </Button>
      )}
      <Heading order={1} {...heading} />
      {children}
    </Stack>
  );
}

export function Panel({ children, ...heading }: PropsWithChildren<HeadingProps>) {
  return (
    <Paper component="section" aria-label={heading.title} withBorder p="lg" miw={0}>
      <Stack>
        <Heading order={2} {...heading} />
        {children}
      </Stack>
    </Paper>
  );
}
