import { signUp } from '@loyalty/shared/contracts/auth';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { RequestError } from '@/components/feedback/RequestError';
import { Button, Column, TextField } from '@/components/ui';
import { useContractForm } from '@/hooks/forms/contract-form';
import { useT } from '@/i18n';
import { signUpWith } from '@/services/session/sign-in';
import { AuthScreen } from './AuthScreen';

export function SignUp(): ReactElement {
  const t = useT();
  const form = useContractForm(signUp.body, { displayName: '', email: '', password: '' });
  const submit = form.submit(signUpWith);
  return (
    <AuthScreen title={t('auth.signUpTitle')} hint={t('auth.signUpHint')}>
      <TextField
        control={form.control}
        name="displayName"
        kind="name"
        label={t('auth.displayName')}
        hint={t('auth.displayNameHint')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t('auth.email')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField
        control={form.control}
        name="password"
        kind="newPassword"
        label={t('auth.password')}
        hint={t('auth.newPasswordHint')}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <RequestError error={form.error} />
      <Column gap="xs">
        <Button label={t('auth.signUp')} loading={form.submitting} onPress={submit} />
        <Button variant="ghost" label={t('auth.haveAccount')} onPress={() => router.replace('/sign-in')} />
      </Column>
    </AuthScreen>
  );
}
