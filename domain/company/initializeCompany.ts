import type { RecordTransaction } from '@/domain/operations/context';
import { createApplicantUser, type Applicant } from '@/domain/people/joinRequests';
import type { User } from '@/domain/people/types';

import { setJoinCode } from './joinCodes';
import { addPlace } from './places';
import { DEFAULT_CURRENCY } from './types';

const DEFAULT_CERTIFICATION_TYPES = ['OSHA 10', 'OSHA 30'];

interface NewCompany {
  name: string;
  warehouseName: string;
  joinCode: string;
  formatVersion: number;
}

/** Creates the transaction's company with one warehouse, and returns `owner` as its administrator. */
export function initializeCompany(
  transaction: RecordTransaction,
  { name, warehouseName, joinCode, formatVersion }: NewCompany,
  owner: Applicant,
): User {
  transaction.setRecord('companies', {
    id: transaction.companyId,
    name,
    locationCaptureEnabled: false,
    coordinatesRevokedAt: null,
    currency: DEFAULT_CURRENCY,
    lastRemovalAt: null,
    timeZone: null,
    smsNotificationsEnabled: false,
    weekendToggleDates: [],
    hasHandoverRules: false,
    officeContact: null,
    deletionDueAt: null,
    isDemo: false,
    certificationTypes: DEFAULT_CERTIFICATION_TYPES,
    formatVersion,
    createdAt: transaction.now,
  });
  setJoinCode(transaction, joinCode);
  addPlace(transaction, {
    name: warehouseName,
    type: 'warehouse',
    parentPlaceId: null,
    responsibleUserId: null,
  });
  return createApplicantUser(transaction, owner, { role: 'manager', isAdmin: true });
}
