import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { useCompany } from '@/hooks/data/useRecords';

/** Tells a demo visitor, before they fill in a form, that it cannot be saved. */
export function DemoNotice() {
  const { t } = useTranslation();
  return useCompany().isDemo ? <Notice tone="info" message={t('toolForm.demoNotice')} /> : null;
}
