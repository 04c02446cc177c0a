import { CATEGORIES, type Category } from '@loyalty/shared/rules/categories';
import type { ReactElement, ReactNode } from 'react';
import { useT } from '@/i18n';
import { CATEGORY_ICONS } from './categoryIcons';
import { Chip, ChipRow } from './Chip';

interface CategoryChipsProps {
  /** Null is every category. */
  value: Category | null;
  onChange: (category: Category | null) => void;
  categories?: readonly Category[];
  /** Other filters, ahead of the categories. */
  leading?: ReactNode;
}

export function CategoryChips({
  value,
  onChange,
  categories = CATEGORIES,
  leading,
}: CategoryChipsProps): ReactElement {
  const t = useT();
  return (
    <ChipRow label={t('common.category')}>
      {leading}
      <Chip role="radio" label={t('common.all')} selected={value === null} onPress={() => onChange(null)} />
      {categories.map((category) => (
        <Chip
          key={category}
          role="radio"
          label={t(`common.categories.${category}`)}
          icon={CATEGORY_ICONS[category]}
          selected={value === category}
          onPress={() => onChange(value === category ? null : category)}
        />
      ))}
    </ChipRow>
  );
}
