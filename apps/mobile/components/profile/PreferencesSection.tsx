import { LANGUAGES } from '@loyalty/shared/wording';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState, type ReactElement } from 'react';
import { ListRow } from '@/components/ui';
import { LANGUAGE_NAMES, setLanguageChoice, useLanguageSettings, useT, type LanguageChoice } from '@/i18n';
import { APPEARANCES, setAppearance, useAppearance } from '@/theme';
import { PickerSheet } from './PickerSheet';
import { ProfileSection } from './ProfileSection';

const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const;

export function PreferencesSection(): ReactElement {
  const t = useT();
  const appearance = useAppearance((state) => state.appearance);
  const language = useLanguageSettings((state) => state.choice);
  const [picking, setPicking] = useState<'theme' | 'language' | null>(null);
  const nameOf = (choice: LanguageChoice): string =>
    choice === 'system' ? t('account.deviceLanguage') : LANGUAGE_NAMES[choice];
  return (
    <ProfileSection title={t('account.preferences')}>
      <ListRow
        icon={SunMoon}
        title={t('account.theme')}
        subtitle={t(`account.themes.${appearance}`)}
        onPress={() => setPicking('theme')}
      />
      <ListRow
        divided
        icon={Languages}
        title={t('account.language')}
        subtitle={nameOf(language)}
        onPress={() => setPicking('language')}
      />
      <PickerSheet
        visible={picking === 'theme'}
        title={t('account.theme')}
        options={APPEARANCES.map((value) => ({ value, label: t(`account.themes.${value}`) }))}
        value={appearance}
        onChange={setAppearance}
        onClose={() => setPicking(null)}
      />
      <PickerSheet
        visible={picking === 'language'}
        title={t('account.language')}
        options={LANGUAGE_CHOICES.map((value) => ({ value, label: nameOf(value) }))}
        value={language}
        onChange={setLanguageChoice}
        onClose={() => setPicking(null)}
      />
    </ProfileSection>
  );
}
