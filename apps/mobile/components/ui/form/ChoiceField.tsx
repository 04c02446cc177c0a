import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Chip, ChipRow } from '../Chip';
import type { Option } from '../Segmented';
import { Field, type Binding } from './Field';

interface ChoiceFieldProps<Values extends FieldValues, Output> extends Binding<Values, Output> {
  options: readonly Option<string | number | null>[];
  /** The form's value is then an array. */
  multiple?: boolean;
}

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
  multiple,
}: ChoiceFieldProps<Values, Output>): ReactElement {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const chosen: unknown[] = multiple ? (value ?? []) : [value];

  function choose(option: unknown): void {
    if (!multiple) onChange(option);
    else onChange(chosen.includes(option) ? chosen.filter((other) => other !== option) : [...chosen, option]);
  }

  return (
    <Field label={label} hint={hint} error={error?.message}>
      <ChipRow wrap label={label} role={multiple ? 'group' : 'radiogroup'}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role={multiple ? 'checkbox' : 'radio'}
            label={option.label}
            icon={option.icon}
            selected={chosen.includes(option.value)}
            onPress={() => choose(option.value)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
