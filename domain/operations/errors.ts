import { isString } from 'es-toolkit';
import { z } from 'zod';

import type { ArchiveErrorCode } from '@/domain/archive/types';
import type { AuthErrorCode } from '@/domain/auth/types';
import type { CertificationErrorCode } from '@/domain/certifications/types';
import type { CompanyErrorCode } from '@/domain/company/types';
import type { CountErrorCode } from '@/domain/counts/types';
import type { CustodyErrorCode } from '@/domain/custody/types';
import type { ErasureErrorCode } from '@/domain/erasure/types';
import type { ImportErrorCode } from '@/domain/imports/types';
import type { InspectionErrorCode } from '@/domain/inspections/types';
import type { MaterialErrorCode } from '@/domain/materials/types';
import type { MergeErrorCode } from '@/domain/merging/types';
import type { MessageErrorCode } from '@/domain/messages/types';
import type { PeopleErrorCode } from '@/domain/people/types';
import type { PhotoErrorCode } from '@/domain/photos/types';
import type { PoolErrorCode } from '@/domain/pools/types';
import type { PriceErrorCode } from '@/domain/prices/types';
import type { ProjectErrorCode } from '@/domain/projects/types';
import type { RentalErrorCode } from '@/domain/rentals/types';
import type { RepairErrorCode } from '@/domain/repairs/types';
import type { RequestErrorCode } from '@/domain/requests/types';
import type { ToolErrorCode } from '@/domain/tools/types';

type PipelineErrorCode =
  | 'invalid_payload'
  | 'payload_too_large'
  | 'unknown_operation'
  | 'permission_denied'
  | 'not_found'
  | 'demo_restricted'
  | 'storage_failed'
  | 'server_unreachable'
  | 'internal_error';

/** Each code has a user-facing message under `errors` in `locales/`. */
export type ErrorCode =
  | PipelineErrorCode
  | ArchiveErrorCode
  | AuthErrorCode
  | CertificationErrorCode
  | CompanyErrorCode
  | CountErrorCode
  | CustodyErrorCode
  | ErasureErrorCode
  | ImportErrorCode
  | InspectionErrorCode
  | MaterialErrorCode
  | MergeErrorCode
  | MessageErrorCode
  | PeopleErrorCode
  | PhotoErrorCode
  | PoolErrorCode
  | PriceErrorCode
  | ProjectErrorCode
  | RentalErrorCode
  | RepairErrorCode
  | RequestErrorCode
  | ToolErrorCode;

/** Values that are interpolated into a translated message. */
export const messageParamsSchema = z.record(z.string(), z.union([z.string(), z.number()]));
export type MessageParams = z.output<typeof messageParamsSchema>;

export const failureSchema = z.object({ code: z.custom<ErrorCode>(isString), params: messageParamsSchema });
export type Failure = z.output<typeof failureSchema>;

export function createFailure(code: ErrorCode, params: MessageParams = {}): Failure {
  return { code, params };
}

/** An error that the user can read. Thrown by a handler, it rejects the operation and discards its writes. */
export class OperationError extends Error {
  readonly failure: Failure;

  constructor(code: ErrorCode, params: MessageParams = {}) {
    // `params` stays out of the message, because it can hold names and messages reach crash reports.
    super(`Operation refused with code ${code}`);
    this.failure = { code, params };
  }
}

export function toFailure(error: unknown): Failure {
  return error instanceof OperationError ? error.failure : createFailure('internal_error');
}
