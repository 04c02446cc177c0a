import { tzOffset } from '@date-fns/tz';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useT } from '@/i18n';
import { DateTimeInput } from './DateTimeInput';
import { Field, type Binding } from './Field';

interface DateTimeFieldProps<Values extends FieldValues, Output> extends Binding<Values, Output> {
  /** The IANA zone in which the time is shown and entered. It is named when its clock is not the device's. */
  timeZone: string;
}

/** The form's value is an ISO instant, or an empty string while none is chosen. */
export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  timeZone,
}: DateTimeFieldProps<Values, Output>): ReactElement {
  const t = useT();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [openedAt] = useState(() => new Date());
  const instant = value ? new Date(value) : null;
  const at = instant ?? openedAt;
  const elsewhere = tzOffset(timeZone, at) !== -at.getTimezoneOffset();
  const zone = timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return (
    <Field
      label={label}
      hint={hint}
      error={error?.message}
      aside={elsewhere ? t('common.form.inTimeZone', { zone }) : undefined}
    >
      <DateTimeInput
        label={label}
        value={instant}
        timeZone={timeZone}
        invalid={Boolean(error)}
        onChange={(next) => onChange(next?.toISOString() ?? '')}
      />
    </Field>
  );
}
