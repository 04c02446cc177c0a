import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { SwitchRow } from '../SwitchRow';
import { Field, type Binding } from './Field';

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: Binding<Values, Output>): ReactElement {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field error={error?.message}>
      <SwitchRow title={label} subtitle={hint} value={Boolean(value)} onChange={onChange} />
    </Field>
  );
}
