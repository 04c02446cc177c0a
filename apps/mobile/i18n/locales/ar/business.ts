import type { Translation } from '../../catalogue';
import type { business as english } from '../en/business';

export const business: Translation<typeof english> = {
  name: 'اسم المتجر',
  description: 'الوصف (اختياري)',
  branches: 'الفروع',
  firstBranch: 'الفرع الرئيسي',
  branchName: 'اسم الفرع',
  address: 'العنوان',
  addressHint: 'اذكر المدينة. من دون موقعك يوضع الدبوس في وسط المدينة.',
  useMyPosition: 'استخدم موقعي',
  pinned: 'الدبوس في مكانك الحالي.',
  position: {
    denied: 'الوصول إلى الموقع مرفوض. اسمح به في الإعدادات أو تابع بالعنوان.',
    unavailable: 'تعذّر تحديد موقعك. أعد المحاولة أو تابع بالعنوان.',
  },
  addBranch: 'إضافة فرع',
  removeBranch: 'إزالة هذا الفرع',
  plan: 'الخطة',
  plans: {
    starter: 'البداية',
    growth: 'النمو',
    multi: 'المتعددة',
  },
  caps: 'الفروع: %{branches} · الموظفون: %{staff}',
  unlimited: 'فروع وموظفون بلا حدود',
  trialHint: 'أول 30 يومًا مجانية ومن دون بطاقة دفع.',
  start: 'ابدأ التجربة المجانية',
  billing: 'الاشتراك والفوترة',
  status: {
    trial: 'تجربة',
    active: 'نشط',
    past_due: 'متأخر السداد',
    canceled: 'ملغى',
  },
  trialEnds: 'تنتهي تجربتك في %{date}.',
  lapsed: 'توقف منح النقاط والفعاليات الجديدة في %{date}. ما زال بإمكان الزبائن استبدال نقاطهم.',
  noCheckout: 'الدفع وتغيير الخطة غير متاحين في التطبيق بعد.',
};
