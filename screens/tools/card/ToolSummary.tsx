import { StyleSheet } from 'react-native';

import { Card } from '@/components/cards/Card';
import { ToolDuePill } from '@/components/cards/DuePill';
import { PhotoStrip } from '@/components/cards/PhotoStrip';
import { RentalPill } from '@/components/cards/RentalPill';
import { ToolStatusPill } from '@/components/cards/ToolListCard';
import { ToolIconTile } from '@/components/cards/ToolThumbnail';
import { UnsyncedMark } from '@/components/feedback/UnsyncedMark';
import { AppText } from '@/components/layout/AppText';
import { Column, Row } from '@/components/layout/Stack';
import { colors, radii, spacing } from '@/components/theme/tokens';
import { listPhotoSources } from '@/domain/photos/photos';
import { getCategoryName } from '@/domain/tools/categories';
import { formatMakeAndModel } from '@/domain/tools/ToolModelIndex';
import { getDisplayStatus, isOnRent } from '@/domain/tools/toolStatus';
import type { Tool } from '@/domain/tools/types';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { usePhotoTool } from '@/hooks/data/useToolModels';

import { ToolWhereabouts } from './ToolWhereabouts';

/** What the tool is, its status, and where it is. */
export function ToolSummary({ tool }: { tool: Tool }) {
  const photoTool = usePhotoTool(tool);
  const categoryName = useRecordSelector((view) => getCategoryName(view, tool.category));
  const status = useRecordSelector((view) => getDisplayStatus(view, tool));
  const makeAndModel = formatMakeAndModel(tool);
  return (
    <Card isPadded={false} style={styles.card}>
      <Row gap="gutter" style={styles.identity}>
        {listPhotoSources(photoTool).length > 0 ? (
          <PhotoStrip record={photoTool} size={96} />
        ) : (
          <ToolIconTile tool={tool} size={80} />
        )}
        <Column testID="tool-summary" gap="none" isFlexible>
          <AppText variant="title">{tool.name}</AppText>
          {!!makeAndModel && <AppText>{makeAndModel}</AppText>}
          <AppText variant="caption">{[tool.assetNo, categoryName].filter(Boolean).join(' · ')}</AppText>
          <Row gap="xs" isWrapping style={styles.pills}>
            <ToolStatusPill status={status} />
            {isOnRent(tool) && <RentalPill offRentDate={tool.offRentDate} />}
            <ToolDuePill tool={tool} />
            <UnsyncedMark collection="tools" id={tool.id} />
          </Row>
        </Column>
      </Row>
      <ToolWhereabouts tool={tool} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.panel },
  identity: { padding: spacing.gutter, borderBottomWidth: 1, borderBottomColor: colors.border },
  pills: { marginTop: spacing.xs },
});
