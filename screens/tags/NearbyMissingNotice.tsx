import Radar from 'lucide-react-native/icons/radar';
import SearchCheck from 'lucide-react-native/icons/search-check';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { getFoundReportError } from '@/domain/condition/reportChecks';
import type { Tool } from '@/domain/tools/types';
import { useCurrentUser } from '@/hooks/data/useRecords';
import { ReportFoundSheet } from '@/screens/tools/sheets/ReportFoundSheet';
import { playFeedback } from '@/services/feedback/playFeedback';

/** More notices would push the screen's list out of view. Each report makes room for the next. */
const MAX_NOTICE_COUNT = 2;

function NearbyMissingNotice({ tool, placeId }: { tool: Tool; placeId?: string }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [isReporting, setIsReporting] = useState(false);
  useEffect(() => playFeedback('added'), []);
  return (
    <Notice
      tone="danger"
      icon={Radar}
      title={t('find.missingNearby')}
      message={t('find.missingNearbyDetail', { toolName: tool.name, assetNo: tool.assetNo })}
    >
      {!getFoundReportError(user, tool) && (
        <Button
          isCompact
          icon={SearchCheck}
          label={t('operations.reportFound')}
          onPress={() => setIsReporting(true)}
        />
      )}
      {isReporting && (
        <ReportFoundSheet tool={tool} defaultPlaceId={placeId} onClose={() => setIsReporting(false)} />
      )}
    </Notice>
  );
}

/** Announces those of the `nearbyTools` that are reported missing. `placeId` is where they were probably found. */
export function NearbyMissingNotices({
  nearbyTools,
  placeId,
}: {
  nearbyTools: readonly Tool[];
  placeId?: string;
}) {
  // The tag of a missing unit's record can be on any tool of its pool.
  return nearbyTools
    .filter((tool) => tool.status === 'missing' && !tool.poolId)
    .sort((left, right) => (left.id < right.id ? -1 : 1))
    .slice(0, MAX_NOTICE_COUNT)
    .map((tool) => <NearbyMissingNotice key={tool.id} tool={tool} placeId={placeId} />);
}
