import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Merge from 'lucide-react-native/icons/merge';
import Plus from 'lucide-react-native/icons/plus';
import SearchCheck from 'lucide-react-native/icons/search-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/cards/IconTile';
import { PhotoStrip } from '@/components/cards/PhotoStrip';
import { UnsyncedMark } from '@/components/feedback/UnsyncedMark';
import { Button } from '@/components/forms/Button';
import { AppText } from '@/components/layout/AppText';
import { Column, Row } from '@/components/layout/Stack';
import { PLACE_ICONS, RENTAL_ICON, TOOL_STATUS_ICONS, type Icon } from '@/components/theme/icons';
import { colors, spacing, type Tone } from '@/components/theme/tokens';
import type { ToolEvent, ToolEventType } from '@/domain/tools/types';
import { useRecord, useRecordSelector } from '@/hooks/data/useRecords';
import { formatReason } from '@/lib/formatMessages';
import { formatDateTime } from '@/lib/formatTime';
import { formatToolEvent } from '@/lib/formatToolEvent';
import { EventSignature } from '@/screens/signatures/EventSignature';
import { EventWarnings } from '@/screens/warnings/EventWarnings';

const APPEARANCES: Record<ToolEventType | 'unknown', { icon: Icon; tone: Tone }> = {
  register: { icon: Plus, tone: 'brand' },
  transfer: { icon: TOOL_STATUS_ICONS.in_transit, tone: 'info' },
  accept: { icon: Check, tone: 'success' },
  reject: { icon: X, tone: 'warning' },
  cancel: { icon: Ban, tone: 'neutral' },
  return: { icon: Undo2, tone: 'info' },
  check_in: { icon: PLACE_ICONS.warehouse, tone: 'success' },
  job_change: { icon: PLACE_ICONS.jobsite, tone: 'neutral' },
  due_date_change: { icon: CalendarClock, tone: 'neutral' },
  damaged: { icon: TOOL_STATUS_ICONS.damaged, tone: 'danger' },
  missing: { icon: TOOL_STATUS_ICONS.missing, tone: 'danger' },
  found: { icon: SearchCheck, tone: 'success' },
  repaired: { icon: Wrench, tone: 'success' },
  retire: { icon: TOOL_STATUS_ICONS.retired, tone: 'neutral' },
  reinstate: { icon: ArchiveRestore, tone: 'success' },
  repair_start: { icon: PLACE_ICONS.repair_shop, tone: 'warning' },
  repair_cancel: { icon: Ban, tone: 'neutral' },
  repair_end: { icon: PLACE_ICONS.repair_shop, tone: 'info' },
  repair_correction: { icon: PLACE_ICONS.repair_shop, tone: 'neutral' },
  off_rent_change: { icon: RENTAL_ICON, tone: 'neutral' },
  vendor_return: { icon: TOOL_STATUS_ICONS.returned_to_vendor, tone: 'neutral' },
  vendor_return_undo: { icon: Undo2, tone: 'neutral' },
  archive: { icon: TOOL_STATUS_ICONS.retired, tone: 'neutral' },
  restore: { icon: ArchiveRestore, tone: 'success' },
  merge: { icon: Merge, tone: 'neutral' },
  separate: { icon: Undo2, tone: 'neutral' },
  unknown: { icon: Check, tone: 'neutral' },
};

/** One entry of the timeline. A line joins it to the next one unless it `isLast`. A pool's has a `quantity`. */
export function ToolEventRow({
  event,
  quantity,
  isLast,
}: {
  event: ToolEvent;
  quantity?: number;
  isLast: boolean;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actor = useRecord('users', event.userId);
  const { countId } = event;
  const title = useRecordSelector((view) => formatToolEvent(t, view, event));
  const reason = formatReason(t, event.reasonCode, event.note);
  return (
    <Row gap="md" testID="tool-event" style={styles.row}>
      <Column gap="none" style={styles.marker}>
        <IconTile {...(APPEARANCES[event.type] ?? APPEARANCES.unknown)} size={38} />
        {!isLast && <View style={styles.line} />}
      </Column>
      <Column gap="xs" isFlexible style={styles.content}>
        <View>
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption">
            {[
              quantity && t('tools.toolCount', { count: quantity }),
              actor?.displayName,
              formatDateTime(t, event.occurredAt),
            ]
              .filter(Boolean)
              .join(' · ')}
          </AppText>
        </View>
        {!!reason && <AppText>{reason}</AppText>}
        <EventWarnings event={event} />
        {!!event.signatureId && <EventSignature event={event} signatureId={event.signatureId} />}
        <PhotoStrip record={event} />
        {countId !== null && (
          <Button
            variant="secondary"
            isCompact
            label={t('toolCard.openCount')}
            onPress={() => navigation.navigate('CountDetail', { countId })}
          />
        )}
        <UnsyncedMark collection="toolEvents" id={event.id} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  marker: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  content: { paddingBottom: spacing.lg },
});
