/** Building an Intl formatter costs far more than using one, above all on Hermes. */
export function remembered<Args extends unknown[], Value>(
  build: (...args: Args) => Value,
): (...args: Args) => Value {
  const built = new Map<string, Value>();
  return (...args) => {
    const key = JSON.stringify(args);
    const value = built.get(key) ?? build(...args);
    built.set(key, value);
    return value;
  };
}

export const numberFormat = remembered(
  (locale: string, options?: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options),
);

export const dateFormat = remembered(
  (locale: string, options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(locale, options),
);
