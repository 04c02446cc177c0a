import { useBalanceNews } from '@/components/balances/useBalanceNews';
import { useLiveConnection } from '@/hooks/api/live';
import { useRedemptionSync } from '@/hooks/redemptions/codes';
import { useAwardSync } from '@/hooks/counter/queue';
import { useEventSync } from '@/hooks/events/claims';
import { useInboxSync } from '@/hooks/notifications/inbox';
import { useEventReminders } from '@/hooks/notifications/reminders';
import { useAccountSync } from '@/hooks/session/account-sync';
import { useLanguageSync } from '@/hooks/session/language-sync';

/** Runs for as long as someone is signed in, in either mode. A feature adds its always-on hook here. */
export function SignedInEffects(): null {
  useLiveConnection();
  useAccountSync();
  useRedemptionSync();
  useAwardSync();
  useLanguageSync();
  useBalanceNews();
  useEventSync();
  useInboxSync();
  useEventReminders();
  return null;
}
