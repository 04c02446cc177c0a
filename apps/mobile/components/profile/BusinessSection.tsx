import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { CATEGORY_ICONS, ListRow } from '@/components/ui';
import { useT } from '@/i18n';
import { enterBusinessMode, useChosenWorkplace, useWorkplaces } from '@/stores/mode';
import { PickerSheet } from './PickerSheet';
import { ProfileSection } from './ProfileSection';

export function BusinessSection(): ReactElement {
  const t = useT();
  const workplaces = useWorkplaces();
  const chosen = useChosenWorkplace();
  const [picking, setPicking] = useState(false);
  return (
    <ProfileSection title={t('account.business')}>
      {chosen && (
        <>
          <ListRow
            icon={CATEGORY_ICONS[chosen.category]}
            title={chosen.name}
            subtitle={t(`account.roles.${chosen.role}`)}
            onPress={workplaces.length > 1 ? () => setPicking(true) : undefined}
          />
          <PickerSheet
            visible={picking}
            title={t('account.chooseBusiness')}
            options={workplaces.map(({ businessId, name, role, category }) => ({
              value: businessId,
              label: name,
              hint: t(`account.roles.${role}`),
              icon: CATEGORY_ICONS[category],
            }))}
            value={chosen.businessId}
            onChange={enterBusinessMode}
            onClose={() => setPicking(false)}
          />
        </>
      )}
      <ListRow
        icon={Plus}
        title={t('account.startBusiness')}
        subtitle={t('account.startBusinessHint')}
        divided={Boolean(chosen)}
        onPress={() => router.push('/setup')}
      />
    </ProfileSection>
  );
}
