import type { Translation } from '../../catalogue';
import type { card as english } from '../en/card';

export const card: Translation<typeof english> = {
  title: 'طباعة البطاقة',
  qr: 'رمز QR على بطاقتك',
  sizeHint:
    'عرضها 85.6 مم وارتفاعها 54 مم، مثل البطاقة المصرفية. اطبع ملف PDF بالحجم الفعلي واعرضه بدل هاتفك.',
  pdf: 'حفظ بصيغة PDF',
  png: 'حفظ بصيغة PNG',
  share: 'مشاركة',
  inPhotos: 'حُفظت في صورك',
  downloaded: 'تم تنزيل البطاقة',
  denied: 'لا يُسمح للتطبيق بالإضافة إلى صورك. اسمح بذلك في الإعدادات، أو شارك البطاقة.',
  failed: 'تعذّر حفظ البطاقة. حاول مرة أخرى.',
  replace: 'استبدال بطاقتي',
  replaceTitle: 'هل تريد استبدال بطاقتك؟',
  replaceHint:
    'ستحصل على رمز QR ورمز قصير جديدين، وتتوقف كل بطاقة طبعتها أو حفظتها عن العمل. تبقى نقاطك ومستواك.',
  replaceConfirm: 'استبدال البطاقة',
  replaced: 'بطاقتك الجديدة جاهزة، ولم تعد القديمة تعمل.',
};
