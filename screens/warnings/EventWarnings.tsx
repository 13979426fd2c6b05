import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import type { ToolEvent } from '@/domain/tools/types';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { formatEventWarnings } from '@/lib/formatWarnings';

export function EventWarnings({ event }: { event: ToolEvent }) {
  const { t } = useTranslation();
  const texts = useRecordSelector((view) => formatEventWarnings(t, view, event));
  return texts.map((text) => <Notice key={text} tone="warning" message={text} />);
}
