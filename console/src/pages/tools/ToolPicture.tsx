import { PhotoLink } from '@/console/src/components/PhotoLink';
import { listPhotoSources } from '@/domain/photos/photos';
import type { Tool } from '@/domain/tools/types';
import { usePhotoTool } from '@/hooks/data/useToolModels';

import { ToolTile } from './ToolNameCell';

/** The photo of a tool or of its model, which a click downloads, or else its icon. */
export function ToolPicture({ tool, size }: { tool: Tool; size: number }) {
  const [source] = listPhotoSources(usePhotoTool(tool));
  return source ? (
    <PhotoLink source={source} label={tool.name} size={size} />
  ) : (
    <ToolTile tool={tool} size={44} />
  );
}
