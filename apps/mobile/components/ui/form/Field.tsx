import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useAnnouncement } from '../announce';
import { Icon } from '../Icon';
import { Column, Row } from '../layout';
import { Text } from '../Text';

/** What ties a field to its form. */
export interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
  /** At the end of the hint's line, such as a count of characters. */
  aside?: string;
  /** The id of the hint or error, for the control's `aria-describedby`. */
  noteId?: string;
  children: ReactNode;
}

/** A label above a control, and its error or else its hint below. */
export function Field({ label, hint, error, aside, noteId, children }: FieldProps): ReactElement {
  useAnnouncement(error);
  return (
    <Column gap="xs">
      {label ? (
        <Text variant="caption" weight="semibold">
          {label}
        </Text>
      ) : null}
      {children}
      {Boolean(error || hint || aside) && (
        <Row gap="xs" align="flex-start" justify="flex-end">
          {error ? (
            <>
              <Icon icon={CircleAlert} size={17} tone="danger" />
              <Text
                id={noteId}
                role="alert"
                aria-live="assertive"
                variant="caption"
                tone="danger"
                style={{ flex: 1 }}
              >
                {error}
              </Text>
            </>
          ) : (
            <Text id={noteId} variant="caption" tone="muted" style={{ flex: 1 }}>
              {hint}
            </Text>
          )}
          {aside ? (
            <Text variant="caption" tone="muted" tabular>
              {aside}
            </Text>
          ) : null}
        </Row>
      )}
    </Column>
  );
}
