import { passwordCredentials } from '@loyalty/shared/contracts/auth';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { RequestError } from '@/components/feedback/RequestError';
import { Button, Column, TextField } from '@/components/ui';
import { useContractForm } from '@/hooks/forms/contract-form';
import { useT } from '@/i18n';
import { signInWith } from '@/services/session/sign-in';
import { AuthScreen } from './AuthScreen';
import { DemoAccounts } from './DemoAccounts';

export function SignIn(): ReactElement {
  const t = useT();
  const form = useContractForm(passwordCredentials, { email: '', password: '' });
  const submit = form.submit(signInWith);
  return (
    <AuthScreen title={t('auth.signInTitle')} hint={t('auth.signInHint')}>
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
        kind="password"
        label={t('auth.password')}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <RequestError error={form.error} />
      <Column gap="xs">
        <Button label={t('auth.signIn')} loading={form.submitting} onPress={submit} />
        <Button variant="ghost" label={t('auth.noAccount')} onPress={() => router.replace('/sign-up')} />
      </Column>
      <DemoAccounts />
    </AuthScreen>
  );
}
