import { Box, Group, Paper } from '@mantine/core';
import { ChevronRight } from 'lucide-react';
import type { ComponentProps, PropsWithChildren } from 'react';
import { Link } from 'react-router';

import { colors } from '@/components/theme/tokens';

import { IconTile } from './IconTile';

export function LinkCard({
  path,
  children,
  ...tile
}: PropsWithChildren<ComponentProps<typeof IconTile> & { path: string }>) {
  return (
    <Paper component={Link} to={path} className="link-card" withBorder p="md">
      <Group wrap="nowrap" gap="sm" h="100%">
        <IconTile {...tile} />
        <Box flex={1} miw={0}>
          {children}
        </Box>
        <ChevronRight size={18} color={colors.secondaryText} />
      </Group>
    </Paper>
  );
}
