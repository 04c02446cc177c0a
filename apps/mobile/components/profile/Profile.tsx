import type { ReactElement } from 'react';
import { Screen } from '@/components/ui';
import { useT } from '@/i18n';
import { BusinessSection } from './BusinessSection';
import { CardSection } from './CardSection';
import { Identity } from './Identity';
import { ModeSwitch } from './ModeSwitch';
import { PreferencesSection } from './PreferencesSection';
import { SignOut } from './SignOut';

/** The same in both modes. Each section fetches what it needs, and draws nothing where it does not apply. */
export function Profile(): ReactElement {
  const t = useT();
  return (
    <Screen title={t('account.tabs.profile')}>
      <Identity />
      <ModeSwitch />
      <BusinessSection />
      <CardSection />
      <PreferencesSection />
      <SignOut />
    </Screen>
  );
}
