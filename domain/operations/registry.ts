import type { z } from 'zod';

import { certificationOperations } from '@/domain/certifications/operations';
import { companyOperations } from '@/domain/company/operations';
import { countOperations } from '@/domain/counts/operations';
import { custodyOperations } from '@/domain/custody/operations';
import { detectionOperations } from '@/domain/detections/operations';
import { importOperations } from '@/domain/imports/operations';
import { materialOperations } from '@/domain/materials/operations';
import { messageOperations } from '@/domain/messages/operations';
import { notificationOperations } from '@/domain/notifications/operations';
import { peopleOperations } from '@/domain/people/operations';
import { photoOperations } from '@/domain/photos/operations';
import { projectOperations } from '@/domain/projects/operations';
import { requestOperations } from '@/domain/requests/operations';
import { toolOperations } from '@/domain/tools/operations';

import type { OperationDefinition } from './defineOperation';

export const OPERATIONS = {
  ...certificationOperations,
  ...companyOperations,
  ...countOperations,
  ...custodyOperations,
  ...detectionOperations,
  ...importOperations,
  ...materialOperations,
  ...messageOperations,
  ...notificationOperations,
  ...peopleOperations,
  ...photoOperations,
  ...projectOperations,
  ...requestOperations,
  ...toolOperations,
};

export type OperationName = keyof typeof OPERATIONS;
export type OperationPayload<Name extends OperationName> = z.input<(typeof OPERATIONS)[Name]['schema']>;

const definitionsByName = new Map<string, OperationDefinition>(Object.entries(OPERATIONS));

export function getOperationDefinition(op: string): OperationDefinition | undefined {
  return definitionsByName.get(op);
}

export function isAnonymousOperation({ op }: { op: string }): boolean {
  return definitionsByName.get(op)?.isAnonymous ?? false;
}

export function isSilentOperation(operation: { op: string }): boolean {
  return definitionsByName.get(operation.op)?.isSilent ?? isAnonymousOperation(operation);
}
