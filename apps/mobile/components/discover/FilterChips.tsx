import { CATEGORIES } from '@loyalty/shared/rules/categories';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { CATEGORY_ICONS, Chip, ChipRow } from '@/components/ui';
import { useT } from '@/i18n';
import { toggleCategory, useDiscoverFilters } from '@/stores/discover';

export function FilterChips(): ReactElement {
  const t = useT();
  const { categories, hasEvent } = useDiscoverFilters();
  return (
    <ChipRow label={t('discover.filters')}>
      <Chip
        label={t('discover.hasEvent')}
        icon={Zap}
        iconTone="event"
        selected={hasEvent}
        onPress={() => useDiscoverFilters.setState({ hasEvent: !hasEvent })}
      />
      <Chip
        label={t('common.all')}
        selected={categories.length === 0}
        onPress={() => useDiscoverFilters.setState({ categories: [] })}
      />
      {CATEGORIES.map((category) => (
        <Chip
          key={category}
          label={t(`common.categories.${category}`)}
          icon={CATEGORY_ICONS[category]}
          selected={categories.includes(category)}
          onPress={() => toggleCategory(category)}
        />
      ))}
    </ChipRow>
  );
}
