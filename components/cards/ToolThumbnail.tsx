import { Image } from 'expo-image';

import { colors, radii, type Tone } from '@/components/theme/tokens';
import { TRADE_ICONS } from '@/components/theme/tradeIcons';
import { listPhotoSources, type PhotoSource } from '@/domain/photos/photos';
import { getToolIcon } from '@/domain/tools/tradeIcons';
import type { Tool } from '@/domain/tools/types';
import { usePhotoUri } from '@/hooks/data/usePhotoUri';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { usePhotoTool } from '@/hooks/data/useToolModels';

import { IconTile } from './IconTile';

const SIZE = 44;
const IMAGE_STYLE = { width: SIZE, height: SIZE, borderRadius: radii.tile, backgroundColor: colors.track };

interface ToolTileProps {
  tool: Tool;
  tone?: Tone;
}

export function ToolIconTile({ tool, tone, size = SIZE }: ToolTileProps & { size?: number }) {
  const iconName = useRecordSelector((view) => getToolIcon(view, tool));
  return <IconTile icon={TRADE_ICONS[iconName]} tone={tone} size={size} />;
}

function PhotoTile({ source, ...tileProps }: ToolTileProps & { source: PhotoSource }) {
  const { uri } = usePhotoUri(source, 'thumbnail');
  if (!uri) return <ToolIconTile {...tileProps} />;
  return <Image source={{ uri }} recyclingKey={source.photoId} accessibilityLabel="" style={IMAGE_STYLE} />;
}

/** The photo of a tool or of its model, and its icon while there is none to show. */
export function ToolThumbnail(props: ToolTileProps) {
  const [source] = listPhotoSources(usePhotoTool(props.tool));
  return source ? <PhotoTile {...props} source={source} /> : <ToolIconTile {...props} />;
}
