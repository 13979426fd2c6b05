import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/console/src/components/Notice';

/** Says how many tools and items a total leaves out. Returns the empty string for none. */
export function formatUnpricedCounts(t: TFunction, toolCount: number, itemCount: number): string {
  return [
    toolCount > 0 && t('console.reports.unpricedTools', { count: toolCount }),
    itemCount > 0 && t('console.reports.unpricedItems', { count: itemCount }),
  ]
    .filter(Boolean)
    .join(' ');
}

export function UnpricedNotice({ toolCount, itemCount = 0 }: { toolCount: number; itemCount?: number }) {
  const { t } = useTranslation();
  const text = formatUnpricedCounts(t, toolCount, itemCount);
  return text && <Notice tone="warning" text={text} />;
}
