import type { Translate } from '@/i18n';
import { ApiError } from '@/services/api/api-error';

/** The server's own words. Any other error is a fault of the app, whose text is not meant for users. */
export function messageOf(error: Error, t: Translate): string {
  return error instanceof ApiError ? error.message : t('account.feedback.unexpected');
}
