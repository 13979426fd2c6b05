import { COMPANY_FORMAT_VERSION } from '@/domain/registry/formatVersions';

import { useRecordSelector } from './useRecords';
import { useSyncClient } from './useSyncClient';

/** Returns whether a newer release has migrated the company. This release's operations are still accepted. */
export function useIsUpdateRequired(): boolean {
  const { companyId } = useSyncClient().session;
  return useRecordSelector(
    (view) => (view.getRecord('companies', companyId)?.formatVersion ?? 0) > COMPANY_FORMAT_VERSION,
  );
}
