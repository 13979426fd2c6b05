import type { z } from 'zod';

import { archiveOperations } from '@/domain/archive/operations';
import { bleOperations } from '@/domain/ble/operations';
import { certificationOperations } from '@/domain/certifications/operations';
import { companyOperations } from '@/domain/company/operations';
import type { Company } from '@/domain/company/types';
import { conditionOperations } from '@/domain/condition/operations';
import { countOperations } from '@/domain/counts/operations';
import { custodyOperations } from '@/domain/custody/operations';
import { detectionOperations } from '@/domain/detections/operations';
import { importOperations } from '@/domain/imports/operations';
import { inspectionOperations } from '@/domain/inspections/operations';
import { jobOperations } from '@/domain/jobs/operations';
import { kitOperations } from '@/domain/kits/operations';
import { materialOperations } from '@/domain/materials/operations';
import { mergeOperations } from '@/domain/merging/operations';
import { messageOperations } from '@/domain/messages/operations';
import { nfcOperations } from '@/domain/nfc/operations';
import { notificationOperations } from '@/domain/notifications/operations';
import { getAccessError, type OperationDefinition } from '@/domain/operations/defineOperation';
import { peopleOperations } from '@/domain/people/operations';
import type { User } from '@/domain/people/types';
import { photoOperations } from '@/domain/photos/operations';
import { poolOperations } from '@/domain/pools/operations';
import { priceOperations } from '@/domain/prices/operations';
import { projectOperations } from '@/domain/projects/operations';
import { rentalOperations } from '@/domain/rentals/operations';
import { repairOperations } from '@/domain/repairs/operations';
import { requestOperations } from '@/domain/requests/operations';
import { signatureOperations } from '@/domain/signatures/operations';
import { theftOperations } from '@/domain/thefts/operations';
import { toolOperations } from '@/domain/tools/operations';
import { addWarningRecording } from '@/domain/warnings/recordWarnings';

export const OPERATIONS = {
  ...archiveOperations,
  ...bleOperations,
  ...certificationOperations,
  ...companyOperations,
  ...conditionOperations,
  ...countOperations,
  ...addWarningRecording(custodyOperations),
  ...detectionOperations,
  ...importOperations,
  ...inspectionOperations,
  ...kitOperations,
  ...materialOperations,
  ...mergeOperations,
  ...messageOperations,
  ...nfcOperations,
  ...notificationOperations,
  ...peopleOperations,
  ...photoOperations,
  ...poolOperations,
  ...priceOperations,
  ...projectOperations,
  ...rentalOperations,
  ...repairOperations,
  ...requestOperations,
  ...addWarningRecording(signatureOperations),
  ...theftOperations,
  ...toolOperations,
  // These extend operations above.
  ...jobOperations,
};

export type OperationName = keyof typeof OPERATIONS;
export type OperationPayload<Name extends OperationName> = z.input<(typeof OPERATIONS)[Name]['schema']>;

const definitionsByName = new Map<string, OperationDefinition>(Object.entries(OPERATIONS));

export function getOperationDefinition(op: string): OperationDefinition | undefined {
  return definitionsByName.get(op);
}

/** Returns whether the role of `user` may submit `op` in `company`. Checks of a record are in its area. */
export function canSubmitOperation(user: User, company: Company, op: OperationName): boolean {
  return getAccessError(OPERATIONS[op], user, company) === null;
}

export function isAnonymousOperation({ op }: { op: string }): boolean {
  return definitionsByName.get(op)?.isAnonymous ?? false;
}

export function isSilentOperation(operation: { op: string }): boolean {
  return definitionsByName.get(operation.op)?.isSilent ?? isAnonymousOperation(operation);
}
