import { useId, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Input, type InputProps } from '../Input';
import { Field } from './Field';

interface LabelledInputProps extends InputProps {
  label: string;
  hint?: string;
  error?: string;
  aside?: string;
}

export function LabelledInput({ label, hint, error, aside, ...input }: LabelledInputProps): ReactElement {
  const noteId = useId();
  const note = error ?? hint;
  const description = Platform.OS === 'web' ? { 'aria-describedby': noteId } : { accessibilityHint: note };
  return (
    <Field label={label} hint={hint} error={error} aside={aside} noteId={noteId}>
      <Input aria-label={label} invalid={Boolean(error)} {...(note ? description : null)} {...input} />
    </Field>
  );
}
