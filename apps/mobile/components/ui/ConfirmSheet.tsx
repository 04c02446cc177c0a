import type { ReactElement, ReactNode } from 'react';
import { useT } from '@/i18n';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  visible: boolean;
  title: string;
  message: string;
  /** The verb of the action, such as "Delete reward". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  /** Why the last try failed. */
  error?: string | null;
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

/** In place of `Alert`, which does nothing on the web. */
export function ConfirmSheet({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  loading,
  error,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactElement {
  const t = useT();
  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            loading={loading}
            onPress={onConfirm}
          />
          <Button variant="soft" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <Text tone="muted">{message}</Text>
      {children}
      {error ? <Notice tone="error" message={error} /> : null}
    </Sheet>
  );
}
