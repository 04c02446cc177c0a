import type * as z from 'zod';
import { say, type Language, type Wording } from '../wording';

/** Gives a `refine` its message: `.refine(isEven, problem({ en, fr, ar }, 'fieldName'))`. */
export function problem(wording: Wording, field?: string): { params: { wording: Wording }; path?: string[] } {
  return { params: { wording }, ...(field && { path: [field] }) };
}

const WORDINGS = {
  required: { en: 'Fill this in.', fr: 'Remplissez ce champ.', ar: 'املأ هذا الحقل.' },
  invalid: {
    en: 'This is not a valid value.',
    fr: 'Cette valeur n’est pas valide.',
    ar: 'هذه القيمة غير صالحة.',
  },
  number: { en: 'Enter a number.', fr: 'Saisissez un nombre.', ar: 'أدخل رقمًا.' },
  whole: { en: 'Enter a whole number.', fr: 'Saisissez un nombre entier.', ar: 'أدخل عددًا صحيحًا.' },
  choice: { en: 'Choose one of: %{values}.', fr: 'Choisissez parmi : %{values}.', ar: 'اختر من: %{values}.' },
  email: {
    en: 'Enter an email address such as name@example.com.',
    fr: 'Saisissez une adresse e-mail comme nom@example.com.',
    ar: 'أدخل بريدًا إلكترونيًا مثل name@example.com.',
  },
  datetime: {
    en: 'Give a date and time with its offset, such as 2027-03-14T09:30:00Z.',
    fr: 'Indiquez une date et une heure avec leur décalage, comme 2027-03-14T09:30:00Z.',
    ar: 'أدخل التاريخ والوقت مع فرق التوقيت، مثل 2027-03-14T09:30:00Z.',
  },
  short: {
    en: 'Use at least %{limit} characters.',
    fr: 'Utilisez au moins %{limit} caractères.',
    ar: 'الحد الأدنى لعدد الأحرف %{limit}.',
  },
  long: {
    en: 'Use at most %{limit} characters.',
    fr: 'Utilisez au plus %{limit} caractères.',
    ar: 'الحد الأقصى لعدد الأحرف %{limit}.',
  },
  small: { en: 'The minimum is %{limit}.', fr: 'Le minimum est %{limit}.', ar: 'الحد الأدنى %{limit}.' },
  big: { en: 'The maximum is %{limit}.', fr: 'Le maximum est %{limit}.', ar: 'الحد الأقصى %{limit}.' },
} satisfies Record<string, Wording>;

function describe(issue: z.core.$ZodIssue, language: Language): string {
  const tell = (key: keyof typeof WORDINGS, values?: Record<string, string>): string =>
    say(WORDINGS[key], language, values);
  switch (issue.code) {
    case 'custom':
      return say((issue.params?.wording as Wording | undefined) ?? WORDINGS.invalid, language);
    case 'invalid_type':
      if (issue.input === undefined || issue.input === null || issue.input === '') return tell('required');
      return tell(issue.expected === 'int' ? 'whole' : issue.expected === 'number' ? 'number' : 'invalid');
    case 'invalid_value':
      return issue.input === undefined
        ? tell('required')
        : tell('choice', { values: issue.values.join(', ') });
    case 'invalid_format':
      if (issue.input === '') return tell('required');
      if (issue.format === 'email') return tell('email');
      return tell(issue.format === 'datetime' ? 'datetime' : 'invalid');
    case 'too_small':
      if (issue.input === '') return tell('required');
      return tell(issue.origin === 'string' ? 'short' : 'small', { limit: String(issue.minimum) });
    case 'too_big':
      return tell(issue.origin === 'string' ? 'long' : 'big', { limit: String(issue.maximum) });
    default:
      return tell('invalid');
  }
}

/** The path of a problem that belongs to no one field. */
export const WHOLE_INPUT = 'root';

export type Checked<Value> = { value: Value; fields?: undefined } | { fields: Record<string, string> };

/** Validates for forms and server alike, and words the first problem of each field. */
export function check<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  language: Language,
): Checked<z.output<Schema>> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { value: result.data };
  const fields: Record<string, string> = {};
  for (const issue of result.error.issues) {
    fields[issue.path.join('.') || WHOLE_INPUT] ??= describe(issue, language);
  }
  return { fields };
}
