import { getMe, updateMe } from '@loyalty/shared/contracts/auth';
import { useApiMutation, type ApiMutation } from '@/hooks/api/mutations';
import { patchMe } from '@/stores/session';

export function useUpdateMe(): ApiMutation<typeof updateMe> {
  return useApiMutation(updateMe, { invalidates: [getMe], onSuccess: (user) => patchMe(user) });
}
