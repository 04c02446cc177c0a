import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { useT } from '@/i18n';
import { ApiError } from '@/services/api/api-error';
import { useChosenWorkplace, useMode } from '@/stores/mode';
import { messageOf } from './messageOf';

interface RequestErrorProps {
  error: Error | null | undefined;
  onRetry?: () => void;
  /** Called before the billing link navigates, so that a sheet can close itself. */
  onLeave?: () => void;
}

/** Why a request failed. In business mode a 403 also says who can put it right. */
export function RequestError({ error, onRetry, onLeave }: RequestErrorProps): ReactElement | null {
  const t = useT();
  const role = useChosenWorkplace()?.role;
  const atWork = useMode() === 'business';
  if (!error) return null;

  const message = messageOf(error, t);
  if (!(atWork && error instanceof ApiError && error.status === 403)) {
    return (
      <Notice
        tone="error"
        message={message}
        action={onRetry && { label: t('common.retry'), onPress: onRetry }}
      />
    );
  }
  if (role !== 'owner')
    return <Notice tone="error" message={`${message} ${t('account.feedback.askOwner')}`} />;

  const openBilling = (): void => {
    onLeave?.();
    router.push('/manage/billing');
  };
  return (
    <Notice
      tone="error"
      message={message}
      action={{ label: t('account.feedback.openBilling'), onPress: openBilling }}
    />
  );
}
