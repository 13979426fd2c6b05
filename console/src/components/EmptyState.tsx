import { Stack, Text } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

import { IconTile } from './IconTile';

export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  hint: string;
  action?: ReactNode;
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps) {
  return (
    <Stack align="center" justify="center" gap="xs" p="xl" ta="center" flex={1}>
      <IconTile icon={icon} size={64} />
      <Text ff="heading" fw={800} size="lg" mt="xs">
        {title}
      </Text>
      <Text c="dimmed" maw={420} mb="xs" style={{ textWrap: 'balance' }}>
        {hint}
      </Text>
      {action}
    </Stack>
  );
}
