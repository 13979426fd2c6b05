import { useQuery } from '@tanstack/react-query';

import type { InviteKey, InviteSummary } from '@/domain/auth/inviteLinks';
import { toFailure } from '@/domain/operations/errors';
import { useServices } from '@/hooks/useServices';

export function useInvite(inviteKey: InviteKey) {
  const { backend } = useServices();
  const { data, error, refetch } = useQuery({
    queryKey: ['invite', inviteKey],
    queryFn: () => backend.callFunction<InviteSummary>('getInvite', inviteKey),
    retry: false,
    gcTime: 0,
  });
  const failure = error && toFailure(error);
  const isRetryable = failure?.code !== 'invite_used' && failure?.code !== 'invite_expired';
  return { invite: data, failure, isRetryable, refetch };
}
