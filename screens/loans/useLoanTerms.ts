import { getApplicableTerms, getDefaultJobsiteId, NO_LOAN_TERMS } from '@/domain/custody/loanTerms';
import type { Destination, LoanTerms } from '@/domain/custody/types';
import { useRecordSelector } from '@/hooks/data/useRecords';

/** Returns the terms of a transfer to `destination`: those that the user chose, else the receiver's present job. */
export function useLoanTerms(
  destination: Destination | null,
  chosenTerms: Partial<LoanTerms> = {},
): LoanTerms {
  return useRecordSelector((view) =>
    destination
      ? getApplicableTerms(view, destination, {
          jobsitePlaceId: getDefaultJobsiteId(view, destination.toId),
          ...chosenTerms,
        })
      : NO_LOAN_TERMS,
  );
}
