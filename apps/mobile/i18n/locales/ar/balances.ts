import type { Translation } from '../../catalogue';
import type { balances as english } from '../en/balances';

export const balances: Translation<typeof english> = {
 "title": "نقاطك",
 "empty": "امسح رمزك في أي متجر مشارك لتبدأ",
 "findShops": "ابحث عن متاجر قريبة",
 "updated": "آخر تحديث: %{when}",
 "closed": "أُغلق هذا المتجر",
 "noRewards": "لا مكافآت لمستواك بعد",
 "rewardsReady": {
  "one": "مكافأة واحدة جاهزة",
  "two": "مكافأتان جاهزتان",
  "few": "%{count} مكافآت جاهزة",
  "many": "%{count} مكافأة جاهزة",
  "other": "%{count} مكافأة جاهزة"
 },
 "id": {
  "qr": "رمز QR الخاص بك",
  "enlarge": "اعرض رمز QR بملء الشاشة",
  "print": "طباعة البطاقة",
  "toNextTier": "بقي %{visits} للمستوى %{tier}",
  "topTier": "أعلى مستوى"
 },
 "tiers": {
  "title": "كيف تعمل المستويات",
  "intro": "تُحتسب زياراتك لكل المتاجر في مستوى واحد يضاعف نقاطك في كل مكان.",
  "fromStart": "منذ البداية",
  "yours": "مستواك",
  "visitRule": "كل مسح في المتجر نفسه خلال أقل من %{hours} ساعات يمنحك نقاطًا، وتُحتسب كلها زيارة واحدة."
 },
 "search": {
  "open": "ابحث في متاجرك",
  "close": "إغلاق البحث",
  "none": "لا يوجد متجر مطابق",
  "showAll": "عرض الكل"
 },
 "sort": {
  "title": "الترتيب حسب",
  "recent": "الأحدث",
  "nearest": "الأقرب",
  "points": "الأكثر نقاطًا",
  "reward": "الأقرب إلى مكافأة",
  "noPosition": "فعّل الموقع لهذا التطبيق للترتيب حسب المسافة."
 },
 "news": {
  "moved": "%{points} لدى %{shop}",
  "rewardReady": "مكافأتك جاهزة: %{reward}",
  "newTier": "وصلت إلى المستوى %{tier}!",
  "newTierHint": "تكسب الآن %{multiplier} من النقاط في كل متجر."
 },
 "history": {
  "title": "سجل النقاط",
  "balance": "الرصيد",
  "balanceAfter": "الرصيد بعدها: %{points}",
  "earned": "المكتسب %{points}",
  "spent": "المصروف %{points}",
  "setAside": "المحجوز %{points}",
  "boost": "%{factor} تعزيز",
  "award": "شراء",
  "reward": "مكافأة",
  "redeemedAt": "استُبدلت في %{branch}",
  "undone": "تم التراجع عن النقاط",
  "added": "أضافها المتجر",
  "removed": "خصمها المتجر",
  "closing": "أُغلق الحساب",
  "by": "بواسطة %{name}",
  "empty": "لا نقاط هنا بعد",
  "emptyHint": "يبدأ هذا السجل مع أول مسح عند الصندوق."
 },
 "adjust": {
  "title": "تعديل النقاط",
  "points": "النقاط",
  "pointsHint": "استخدم علامة الطرح لخصم النقاط.",
  "reason": "السبب",
  "reasonHint": "يراه الزبون في سجله.",
  "saved": "أصبح الرصيد %{points}",
  "alreadySaved": "تم حفظ محاولتك الأولى. أغلق هذا النموذج وراجع السجل."
 }
};
