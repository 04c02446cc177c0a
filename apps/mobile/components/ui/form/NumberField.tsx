import {
  currencyDecimals,
  readNumber,
  writeNumber,
  type NumberProblem,
  type NumberStyle,
} from '@loyalty/shared/rules/numbers';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Platform, type TextInputProps } from 'react-native';
import { useFormat, useT, type Translate } from '@/i18n';
import { useTheme } from '@/theme';
import type { InputProps } from '../Input';
import { Text } from '../Text';
import type { Binding } from './Field';
import { LabelledInput } from './LabelledInput';

interface NumberFieldProps<Values extends FieldValues, Output>
  extends
    Binding<Values, Output>,
    Pick<InputProps, 'placeholder' | 'autoFocus' | 'onSubmitEditing' | 'editable' | 'testID'> {
  decimals?: number;
  /** An ISO code. The form's value is then in minor units. */
  currency?: string;
  /** Offers a minus sign. */
  signed?: boolean;
  /** After the number, such as "pts". */
  unit?: string;
}

function explain(problem: NumberProblem | undefined, style: NumberStyle, t: Translate): string | undefined {
  switch (problem) {
    case 'unreadable':
      return t('common.form.unreadable', { example: writeNumber(style.decimals > 0 ? 12.5 : 12, style) });
    case 'ambiguous':
      return t('common.form.ambiguous');
    case 'too_precise':
      return style.decimals > 0
        ? t('common.form.tooPrecise', { count: style.decimals })
        : t('common.form.whole');
    case 'too_large':
      return t('common.form.tooLarge');
    default:
      return undefined;
  }
}

function keypadFor(decimals: number, signed: boolean): TextInputProps {
  if (!signed) return { inputMode: decimals > 0 ? 'decimal' : 'numeric' };
  // The digit pads of iOS and of browsers have no minus.
  return Platform.select<TextInputProps>({
    ios: { keyboardType: 'numbers-and-punctuation' },
    android: { keyboardType: 'numeric' },
    default: {},
  });
}

/** The form's value is a number, null when empty, and NaN (which every schema refuses) when unreadable. */
export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  decimals = 0,
  currency,
  signed = false,
  unit = currency,
  ...rest
}: NumberFieldProps<Values, Output>): ReactElement {
  const t = useT();
  const { space } = useTheme();
  const { decimalMark } = useFormat();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const style = { decimalMark, decimals: currency ? currencyDecimals(currency) : decimals };
  const [typed, setTyped] = useState('');

  function valueOf(text: string): number | null {
    const reading = readNumber(text, style);
    if (reading.problem) return reading.problem === 'empty' ? null : NaN;
    return currency ? reading.scaled : reading.value;
  }

  // What was typed stays as typed until something else, such as a reset, changes the value.
  const held: number | null = value ?? null;
  const written =
    held === null || Number.isNaN(held)
      ? ''
      : writeNumber(currency ? held / 10 ** style.decimals : held, style);
  const text = Object.is(valueOf(typed), held) ? typed : written;

  return (
    <LabelledInput
      {...keypadFor(style.decimals, signed)}
      {...rest}
      leftToRight
      ref={ref}
      value={text}
      onChangeText={(next) => {
        setTyped(next);
        onChange(valueOf(next));
      }}
      onBlur={onBlur}
      error={error && (explain(readNumber(text, style).problem, style, t) ?? error.message)}
      trailing={
        unit ? (
          <Text tone="muted" style={{ paddingHorizontal: space.md }}>
            {unit}
          </Text>
        ) : null
      }
    />
  );
}
