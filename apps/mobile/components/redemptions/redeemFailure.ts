import { showToast } from '@/components/ui';
import { translate } from '@/i18n';
import type { ApiError } from '@/services/api/api-error';

export function showRedeemFailure(error: ApiError): void {
  showToast(error.unreachable ? translate('rewards.needsConnection') : error.message, { tone: 'error' });
}
