import { LANGUAGES } from '@loyalty/shared/wording';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Screen, Segmented } from '@/components/ui';
import { LANGUAGE_NAMES, setLanguageChoice, useLanguage, useT } from '@/i18n';
import { Pitch } from './Pitch';

export function Welcome(): ReactElement {
  const t = useT();
  return (
    <Screen
      footer={
        <>
          <Button label={t('auth.signUpTitle')} onPress={() => router.push('/sign-up')} />
          <Button variant="soft" label={t('auth.signIn')} onPress={() => router.push('/sign-in')} />
        </>
      }
    >
      <Segmented
        label={t('account.language')}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={useLanguage()}
        onChange={setLanguageChoice}
      />
      <Pitch />
    </Screen>
  );
}
