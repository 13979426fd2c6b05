import { useTranslation } from 'react-i18next';

import { Notice } from '@/console/src/components/Notice';
import { WarehouseRoleButton } from '@/console/src/custody/WarehouseRoleButton';
import { hasRole } from '@/domain/roles';
import { useCurrentUser } from '@/hooks/data/useRecords';

/** Tells a manager who changes the tools of a theft report. */
export function TheftRoleNotice() {
  const { t } = useTranslation();
  if (hasRole(useCurrentUser(), 'warehouse')) return null;
  return <Notice tone="info" text={t('console.reports.theft.readOnly')} action={<WarehouseRoleButton />} />;
}
