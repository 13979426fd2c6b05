import { Image, rem } from '@mantine/core';
import type { ReactNode } from 'react';

import { tones } from '@/components/theme/tokens';
import { TradeIcon } from '@/console/src/components/TradeIcon';
import { RentedMark } from '@/console/src/pages/repairs/RentedMark';
import type { PhotoSource } from '@/domain/photos/photos';
import { formatMakeAndModel } from '@/domain/tools/ToolModelIndex';
import { isOnRent } from '@/domain/tools/toolStatus';
import { getToolIcon } from '@/domain/tools/tradeIcons';
import type { Tool } from '@/domain/tools/types';
import { usePhotoUri } from '@/hooks/data/usePhotoUri';
import { useRecordSelector } from '@/hooks/data/useRecords';

import { findToolPhoto } from './findToolPhoto';
import type { ToolTableRow } from './toolRows';

const TOOL_TILE_SIZE = 32;

function ThumbnailImage({ source, fallback }: { source: PhotoSource; fallback: ReactNode }) {
  const { uri } = usePhotoUri(source, 'thumbnail');
  return uri ? <Image src={uri} alt="" h="100%" radius="sm" /> : fallback;
}

/** The photo of a tool or of its model, and its icon while there is none to show. */
export function ToolTile({ tool, size = TOOL_TILE_SIZE }: { tool: Tool; size?: number }) {
  const source = useRecordSelector((view) => findToolPhoto(view, tool));
  const icon = <TradeIcon name={useRecordSelector((view) => getToolIcon(view, tool))} />;
  return (
    <div
      className="tool-tile"
      style={{ width: rem(size), height: rem(size), background: tones.brand.fill, color: tones.brand.text }}
    >
      {source ? <ThumbnailImage source={source} fallback={icon} /> : icon}
    </div>
  );
}

export function ToolNameCell({ row }: { row: ToolTableRow }) {
  return (
    <div className="cell-group" style={{ gap: 8 }}>
      <ToolTile tool={row.units?.[0] ?? row} />
      <div style={{ minWidth: 0 }}>
        {row.name}
        {/* The units of a pool can be of different makes. */}
        {!row.units && <div className="tool-model">{formatMakeAndModel(row)}</div>}
        {isOnRent(row) && <RentedMark tool={row} />}
      </div>
    </div>
  );
}
