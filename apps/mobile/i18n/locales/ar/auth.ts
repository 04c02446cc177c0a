import type { Translation } from '../../catalogue';
import type { auth as english } from '../en/auth';

export const auth: Translation<typeof english> = {
  welcome: {
    title: 'بطاقة واحدة لكل متاجر الحي',
    earn: 'اجمع النقاط برمز واحد',
    earnHint: 'اعرضه عند الدفع، حتى دون اتصال.',
    redeem: 'استبدل بلمسة واحدة',
    redeemHint: 'كل متجر يحفظ نقاطك لمكافآته.',
    discover: 'اكتشف ما حولك',
    discoverHint: 'المتاجر وفعالياتها الجارية على الخريطة.',
  },
  signIn: 'تسجيل الدخول',
  signInTitle: 'مرحبًا بعودتك',
  signInHint: 'بطاقتك ونقاطك بانتظارك.',
  signUp: 'إنشاء حساب',
  signUpTitle: 'احصل على بطاقتك',
  signUpHint: 'مجانية وجاهزة للمسح فورًا.',
  haveAccount: 'لديّ حساب بالفعل',
  noAccount: 'أول مرة هنا؟ احصل على بطاقتك',
  email: 'البريد الإلكتروني',
  password: 'كلمة المرور',
  newPasswordHint: '8 أحرف على الأقل.',
  displayName: 'الاسم الظاهر',
  displayNameHint: 'يظهر على بطاقتك وللمتاجر التي تزورها.',
  demo: {
    title: 'جرّب حسابًا تجريبيًا',
    hint: 'هؤلاء الأشخاص ومتاجرهم من نسج الخيال.',
    customer: 'زبون تجريبي',
    owner: 'مالك تجريبي',
    staff: 'موظف تجريبي',
  },
};
