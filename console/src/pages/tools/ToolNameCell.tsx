import { Box, Center, Group, Image, Text } from '@mantine/core';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';

import { tones } from '@/components/theme/tokens';
import { TradeIcon } from '@/console/src/components/TradeIcon';
import { RentedMark } from '@/console/src/pages/repairs/RentedMark';
import { listPhotoSources, type PhotoSource } from '@/domain/photos/photos';
import { isOnRent } from '@/domain/tools/toolStatus';
import { getToolIcon } from '@/domain/tools/tradeIcons';
import type { Tool } from '@/domain/tools/types';
import { usePhotoUri } from '@/hooks/data/usePhotoUri';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { usePhotoTool } from '@/hooks/data/useToolModels';

import type { ToolTableRow } from './toolRows';

const TOOL_TILE_SIZE = 32;

function ThumbnailImage({ source, fallback }: { source: PhotoSource; fallback: ReactNode }) {
  const { uri } = usePhotoUri(source, 'thumbnail');
  return uri ? <Image src={uri} alt="" h="100%" radius="sm" /> : fallback;
}

/** The photo of a tool or of its model, and its icon while there is none to show. */
export function ToolTile({ tool, size = TOOL_TILE_SIZE }: { tool: Tool; size?: number }) {
  const [source] = listPhotoSources(usePhotoTool(tool));
  const icon = <TradeIcon name={useRecordSelector((view) => getToolIcon(view, tool))} />;
  return (
    <Center w={size} h={size} bg={tones.brand.fill} c={tones.brand.text} bdrs="sm" flex="none">
      {source ? <ThumbnailImage source={source} fallback={icon} /> : icon}
    </Center>
  );
}

export function ToolNameCell({ row }: { row: ToolTableRow }) {
  return (
    <Group gap={8} wrap="nowrap">
      <ToolTile tool={row.units?.[0] ?? row} />
      <Box miw={0}>
        {row.name}
        {/* The units of a pool can be of different makes. */}
        {!row.units && (
          <Text fz="xs" lh="inherit" c="dimmed" truncate>
            {compact([row.make, row.model]).join(' ')}
          </Text>
        )}
        {isOnRent(row) && <RentedMark tool={row} />}
      </Box>
    </Group>
  );
}
