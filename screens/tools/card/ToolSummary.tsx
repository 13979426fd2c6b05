import Drill from 'lucide-react-native/icons/drill';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/cards/Card';
import { IconTile } from '@/components/cards/IconTile';
import { PhotoStrip } from '@/components/cards/PhotoStrip';
import { ToolStatusPill } from '@/components/cards/ToolListCard';
import { UnsyncedMark } from '@/components/feedback/UnsyncedMark';
import { AppText } from '@/components/layout/AppText';
import { Column, Row } from '@/components/layout/Stack';
import { colors, radii, spacing } from '@/components/theme/tokens';
import { TOOL_STATUS_TONES } from '@/components/theme/toolStatusTones';
import { listPhotoSources } from '@/domain/photos/photos';
import type { Tool } from '@/domain/tools/types';

export function ToolSummary({ tool }: { tool: Tool }) {
  return (
    <Card testID="tool-summary" style={styles.card}>
      <Row gap="gutter">
        {listPhotoSources(tool).length > 0 ? (
          <PhotoStrip record={tool} size={112} />
        ) : (
          <IconTile icon={Drill} tone={TOOL_STATUS_TONES[tool.status]} size={80} />
        )}
        <Column gap="none" isFlexible>
          <AppText variant="title">{tool.name}</AppText>
          <AppText color={colors.secondaryText}>
            {[tool.assetNo, tool.category].filter(Boolean).join(' · ')}
          </AppText>
          <Row gap="xs" isWrapping style={styles.pills}>
            <ToolStatusPill status={tool.status} />
            <UnsyncedMark collection="tools" id={tool.id} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: radii.panel }, pills: { marginTop: spacing.sm } });
