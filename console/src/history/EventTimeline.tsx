import { Group, Text, Timeline } from '@mantine/core';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { tones, type Tone } from '@/components/theme/tokens';
import { PhotoLink } from '@/console/src/components/PhotoLink';
import { getUserName } from '@/console/src/tables/useColumns';
import { listPhotoSources } from '@/domain/photos/photos';
import type { ToolEvent, ToolEventType } from '@/domain/tools/types';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { formatReason } from '@/lib/formatMessages';
import { formatDateTime } from '@/lib/formatTime';
import { formatToolEvent } from '@/lib/formatToolEvent';
import { formatEventWarnings } from '@/lib/formatWarnings';

import { SignatureButton } from './SignatureButton';

const ALERT_EVENT_TONES: Partial<Record<ToolEventType, Tone>> = {
  damaged: 'danger',
  missing: 'danger',
  reject: 'warning',
};

/** A pool's entry has a `quantity`. */
interface TimelineEntry {
  event: ToolEvent;
  quantity?: number;
}

function EventDetails({ event, quantity }: TimelineEntry) {
  const { t } = useTranslation();
  const { title, actorName, warnings } = useRecordSelector((view) => ({
    title: formatToolEvent(t, view, event),
    actorName: getUserName(view, event.userId),
    warnings: formatEventWarnings(t, view, event),
  }));
  const photos = listPhotoSources(event);
  return (
    <>
      <Text fw={600} lh={1.2}>
        {title}
      </Text>
      <Text size="sm" c="dimmed">
        {compact([
          quantity && t('tools.toolCount', { count: quantity }),
          actorName,
          formatDateTime(t, event.occurredAt),
        ]).join(' · ')}
      </Text>
      <Text size="sm">{formatReason(t, event.reasonCode, event.note)}</Text>
      {warnings.map((warning) => (
        <Text key={warning} size="sm" fw={600} c={tones.warning.text}>
          {warning}
        </Text>
      ))}
      {event.signatureId && <SignatureButton event={event} signatureId={event.signatureId} />}
      {photos.length > 0 && (
        <Group gap="xs" mt={6}>
          {photos.map((source) => (
            <PhotoLink key={source.photoId} source={source} label={title} size={96} />
          ))}
        </Group>
      )}
    </>
  );
}

export function EventTimeline({ entries }: { entries: readonly TimelineEntry[] }) {
  return (
    <Timeline bulletSize={14} lineWidth={2} style={{ overflowWrap: 'anywhere' }}>
      {entries.map((entry) => (
        <Timeline.Item
          key={entry.event.id}
          styles={{
            itemBullet: { border: 0, background: tones[ALERT_EVENT_TONES[entry.event.type] ?? 'brand'].text },
          }}
          style={{ '--mantine-spacing-xl': '18px' }}
        >
          <EventDetails {...entry} />
        </Timeline.Item>
      ))}
    </Timeline>
  );
}
