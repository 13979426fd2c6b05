import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { TOOL_STATUS_ICONS } from '@/components/theme/icons';
import { isReturnedToVendor } from '@/domain/tools/toolStatus';
import type { Tool, ToolEvent } from '@/domain/tools/types';
import { formatReason } from '@/lib/formatMessages';

/** Explains why a tool must not be used. `events` is its history, newest first. */
export function ToolNotices({ tool, events }: { tool: Tool; events: readonly ToolEvent[] }) {
  const { t } = useTranslation();
  const damageEvent = events.find((event) => event.type === 'damaged');
  const damageReason = damageEvent && formatReason(t, damageEvent.reasonCode, damageEvent.note);
  return (
    <>
      {tool.status === 'missing' && (
        <Notice
          tone="warning"
          icon={TOOL_STATUS_ICONS.missing}
          title={t('toolCard.missingTitle')}
          message={t('toolCard.missingMessage')}
        />
      )}
      {tool.status === 'retired' && !isReturnedToVendor(tool) && (
        <Notice tone="neutral" icon={TOOL_STATUS_ICONS.retired} message={t('toolCard.retiredMessage')} />
      )}
      {tool.isDamaged && (
        <Notice
          tone="danger"
          icon={TOOL_STATUS_ICONS.damaged}
          title={t('toolCard.damagedTitle')}
          message={damageReason}
        />
      )}
    </>
  );
}
