import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useFormat, useT } from '@/i18n';
import { IconButton } from '../IconButton';
import type { InputProps } from '../Input';
import type { Binding } from './Field';
import { LabelledInput } from './LabelledInput';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, leftToRight: true } as const;

/** The keypad and autofill that each kind of text needs. */
const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  phone: { ...VERBATIM, inputMode: 'tel', autoComplete: 'tel' },
  password: { ...VERBATIM, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, autoComplete: 'new-password' },
  code: { ...VERBATIM, autoCapitalize: 'characters', autoComplete: 'off' },
  oneTimeCode: { ...VERBATIM, inputMode: 'numeric', autoComplete: 'one-time-code' },
} as const satisfies Record<string, InputProps>;

interface TextFieldProps<Values extends FieldValues, Output>
  extends Binding<Values, Output>, Omit<InputProps, 'value' | 'onChangeText' | 'onBlur' | 'ref'> {
  kind?: keyof typeof KINDS;
  /** Shows a count of characters. Unlike `maxLength`, it never cuts pasted text; the schema refuses it. */
  limit?: number;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  kind = 'text',
  limit,
  ...rest
}: TextFieldProps<Values, Output>): ReactElement {
  const t = useT();
  const format = useFormat();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [revealed, setRevealed] = useState(false);
  const text = String(value ?? '');
  const secret = kind === 'password' || kind === 'newPassword';
  return (
    <LabelledInput
      {...KINDS[kind]}
      secureTextEntry={secret && !revealed}
      trailing={
        secret && (
          <IconButton
            icon={revealed ? EyeOff : Eye}
            label={t(revealed ? 'common.form.hidePassword' : 'common.form.showPassword')}
            onPress={() => setRevealed(!revealed)}
          />
        )
      }
      {...rest}
      ref={ref}
      value={text}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      aside={limit === undefined ? undefined : `${format.number(text.length)}/${format.number(limit)}`}
    />
  );
}
