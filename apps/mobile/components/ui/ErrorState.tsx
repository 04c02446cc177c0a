import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useT } from '@/i18n';
import { useAnnouncement } from './announce';
import { EmptyState } from './EmptyState';
import type { IconSource } from './Icon';

interface ErrorStateProps {
  title?: string;
  message: string;
  icon?: IconSource;
  onRetry?: () => void;
  retrying?: boolean;
}

export function ErrorState({
  title,
  message,
  icon = CloudAlert,
  onRetry,
  retrying,
}: ErrorStateProps): ReactElement {
  const t = useT();
  useAnnouncement(message);
  return (
    <View role="alert" aria-live="assertive">
      <EmptyState
        icon={icon}
        tone="neutral"
        title={title ?? t('common.errorTitle')}
        hint={message}
        action={onRetry && { label: t('common.retry'), onPress: onRetry, loading: retrying }}
      />
    </View>
  );
}
