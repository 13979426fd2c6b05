import { useTranslation } from 'react-i18next';

import { Notice } from '@/console/src/components/Notice';

/** Says how many tools and items a total leaves out. */
export function UnpricedNotice({ toolCount, itemCount = 0 }: { toolCount: number; itemCount?: number }) {
  const { t } = useTranslation();
  const text = [
    toolCount > 0 && t('console.reports.unpricedTools', { count: toolCount }),
    itemCount > 0 && t('console.reports.unpricedItems', { count: itemCount }),
  ]
    .filter(Boolean)
    .join('\n');
  return text && <Notice tone="warning" text={text} />;
}
