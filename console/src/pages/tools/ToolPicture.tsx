import { PhotoLink } from '@/console/src/components/PhotoLink';
import type { Tool } from '@/domain/tools/types';
import { useRecordSelector } from '@/hooks/data/useRecords';

import { findToolPhoto } from './findToolPhoto';
import { ToolTile } from './ToolNameCell';

/** The photo of a tool or of its model, which a click downloads, or else its icon. */
export function ToolPicture({ tool, size }: { tool: Tool; size: number }) {
  const source = useRecordSelector((view) => findToolPhoto(view, tool));
  return source ? (
    <PhotoLink source={source} label={tool.name} size={size} />
  ) : (
    <ToolTile tool={tool} size={44} />
  );
}
