import type { Translation } from '../../catalogue';
import type { events as english } from '../en/events';

export const events: Translation<typeof english> = {
  title: 'الفعاليات',
  unlimited: 'أماكن غير محدودة',
  slotsLeft: {
    one: 'بقي %{left} من مكان واحد',
    two: 'بقي %{left} من مكانين',
    few: 'بقي %{left} من %{count} أماكن',
    many: 'بقي %{left} من %{count} مكانًا',
    other: 'بقي %{left} من %{count} مكان',
  },
  claimed: 'الحجوزات: %{total}',
  status: {
    scheduled: 'تبدأ %{time}',
    live: 'جارية · تنتهي %{time}',
    full: 'اكتمل العدد · تنتهي %{time}',
    ended: 'انتهت %{time}',
  },
  claim: {
    action: 'احجز مكانًا',
    actionFor: 'احجز مكانًا: %{title}',
    showCode: 'اعرض الرمز',
    used: 'تم الاستلام',
    show: 'اعرض هذا الرمز في %{name}',
    terms: 'لا يكلّف أي نقاط، ويُستخدم مرة واحدة في أي فرع حتى %{time}.',
    pinned: 'مكانك في %{name} · حتى %{time}',
    enjoy: 'تم الاستلام. استمتع!',
    closed: 'لم يعد هذا الرمز صالحًا',
  },
  empty: 'لا فعاليات بعد',
  emptyHint: 'تُبرز الفعالية الجارية متجرك على الخريطة، ويُخطَر زبائنك عند بدئها.',
  editNamed: 'تعديل %{title}',
  deleteNamed: 'حذف %{title}',
  end: {
    action: 'إنهاء الآن',
    question: 'إنهاء «%{title}» الآن؟',
    effect: 'لن يتمكن أحد آخر من الحجز. تتوقف الرموز التي مضى عليها أكثر من 15 دقيقة، ويُخطَر كل من يحمل رمزًا.',
  },
  delete: {
    action: 'حذف الفعالية',
    question: 'حذف «%{title}»؟',
    effect: 'تتوقف الرموز غير المستخدمة فورًا، ويُخطَر أصحابها.',
  },
  form: {
    new: 'فعالية جديدة',
    edit: 'تعديل الفعالية',
    title: 'العنوان',
    starts: 'البداية',
    ends: 'النهاية',
    slots: 'الأماكن',
    slotsHint: 'الأولوية للأسبق. اتركه فارغًا لعدد غير محدود.',
    reward: 'المكافأة',
    rewardHint: 'الحجز لا يكلّف نقاطًا. المكافأة المخصصة لمستوى معيّن تبقى مقصورة عليه.',
    noReward: 'بلا',
  },
};
