import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import type { ToolEvent } from '@/domain/tools/types';
import { useRecordQuery } from '@/hooks/data/useRecords';
import { formatMissingQualifications, formatOverdueHandover } from '@/lib/formatWarnings';

/** The warnings that were recorded with an event. The replica has a card's only if the user may read it. */
export function EventWarnings({ event }: { event: ToolEvent }) {
  const { t } = useTranslation();
  const cardTexts = useRecordQuery('cardWarnings', 'eventId', event.id).map(({ missingQualifications }) =>
    t('warnings.receivedWithoutCard', { types: formatMissingQualifications(t, missingQualifications) }),
  );
  return compact([...cardTexts, formatOverdueHandover(t, event.overdueInspectionNames)]).map((text) => (
    <Notice key={text} tone="warning" message={text} />
  ));
}
