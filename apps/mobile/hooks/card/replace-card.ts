import { getMe, replaceCard } from '@loyalty/shared/contracts/auth';
import { useApiMutation, type ApiMutation } from '@/hooks/api/mutations';
import { patchMe } from '@/stores/session';

export function useReplaceCard(): ApiMutation<typeof replaceCard> {
  return useApiMutation(replaceCard, { invalidates: [getMe], onSuccess: (user) => patchMe(user) });
}
