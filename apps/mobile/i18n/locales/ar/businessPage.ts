import type { Translation } from '../../catalogue';
import type { businessPage as english } from '../en/businessPage';

export const businessPage: Translation<typeof english> = {
  balance: 'رصيدك',
  boost: 'نقاط %{multiplier} حتى %{time}',
  history: 'السجل',
  setAside: 'محجوز برموز مفتوحة: %{points}',
  firstPoints: 'اعرض بطاقتك عند الصندوق لتكسب أولى نقاطك.',
  rewards: 'المكافآت',
  noRewards: 'لا مكافآت بعد',
  noRewardsHint: 'نقاطك محفوظة إلى أن يضيف هذا المتجر مكافآت.',
  branches: 'الفروع',
  branchCount: {
    one: 'فرع واحد',
    two: 'فرعان',
    few: '%{count} فروع',
    many: '%{count} فرعًا',
    other: '%{count} فرع',
  },
  directions: 'الاتجاهات إلى %{name}',
  noMaps: 'تعذّر فتح تطبيق خرائط.',
  addFavourite: 'إضافة إلى المفضلة',
  removeFavourite: 'إزالة من المفضلة',
};
