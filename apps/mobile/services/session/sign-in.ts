import { signIn, signUp } from '@loyalty/shared/contracts/auth';
import type { RequestOf } from '@loyalty/shared/contracts/route';
import { api } from '@/services/api/api';
import type { Mode } from '@/stores/mode';
import { startSession } from './session';

export async function signUpWith(body: RequestOf<typeof signUp>['body']): Promise<void> {
  await startSession(await api(signUp, { body }));
}

export async function signInWith(body: RequestOf<typeof signIn>['body'], mode?: Mode): Promise<void> {
  await startSession(await api(signIn, { body }), mode);
}
