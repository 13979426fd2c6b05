import Drill from 'lucide-react-native/icons/drill';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/cards/ListCard';
import { ToolStatusPill } from '@/components/cards/ToolListCard';
import { Notice } from '@/components/feedback/Notice';
import { RestorationState } from '@/components/feedback/RestorationState';
import { Screen } from '@/components/layout/Screen';
import { TOOL_STATUS_ICONS } from '@/components/theme/icons';
import type { RecordTypes } from '@/domain/records/types';
import { useRecord } from '@/hooks/data/useRecords';
import type { Restoration } from '@/hooks/useRestoredRecord';

/** Replaces the Tool card of an archived tool, and that of a retired one until its details arrive from the server. */
export function RetiredLabelScreen({
  label,
  restoration,
}: {
  label: RecordTypes['retiredLabels'];
  restoration: Restoration;
}) {
  const { t } = useTranslation();
  const isArchived = !!useRecord('archivedRecords', label.id);
  return (
    <Screen title={label.assetNo} subtitle={t('toolCard.title')}>
      <ListCard
        icon={Drill}
        tone="neutral"
        title={label.name}
        subtitle={label.assetNo}
        pills={!isArchived && <ToolStatusPill status="retired" />}
      />
      <Notice
        tone="neutral"
        icon={TOOL_STATUS_ICONS.retired}
        message={t(isArchived ? 'archive.toolMessage' : 'toolCard.retiredMessage')}
      />
      {!isArchived && <RestorationState {...restoration} />}
    </Screen>
  );
}
