import type { Translation } from '../../catalogue';
import type { notifications as english } from '../en/notifications';

export const notifications: Translation<typeof english> = {
  says: {
    event_live: 'جارية الآن: %{subject}',
    event_withdrawn: 'انتهت قبل موعدها: %{subject}',
    card_spent: 'استُبدلت ببطاقتك: %{subject}',
    promotion: '%{subject}',
  },
  new: 'جديد',
  empty: 'لا شيء بعد',
  emptyHint: 'تظهر هنا فعاليات وعروض متاجرك المفضلة والمتاجر التي لديك نقاط فيها.',
  discover: 'ابحث عن متاجر',
  offer: 'الأماكن تنفد سريعًا. يمكن لهاتفك تنبيهك عند بدء فعالية في أحد متاجرك.',
  allow: 'السماح بالإشعارات',
};
