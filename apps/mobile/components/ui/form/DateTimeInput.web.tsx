import { TZDate } from '@date-fns/tz';
import type { ReactElement } from 'react';
import { useTheme } from '@/theme';
import type { DateTimeInputProps } from './DateTimeInput';

const WALL_CLOCK_LENGTH = 'yyyy-mm-ddThh:mm'.length;

function toWallClock(instant: Date, timeZone: string): string {
  return new TZDate(instant, timeZone).toISOString().slice(0, WALL_CLOCK_LENGTH);
}

function fromWallClock(text: string, timeZone: string): Date | null {
  const [year = 0, month = 1, day = 1, hour = 0, minute = 0] = text.split(/\D/).map(Number);
  // A year passes through 2, 20 and 202 while it is typed.
  if (year < 1000) return null;
  return new Date(new TZDate(year, month - 1, day, hour, minute, timeZone).getTime());
}

export function DateTimeInput({
  label,
  value,
  timeZone,
  invalid,
  onChange,
}: DateTimeInputProps): ReactElement {
  const { colors, font, radius, scheme, size, space } = useTheme();
  const wallClock = value && toWallClock(value, timeZone);
  return (
    <input
      type="datetime-local"
      aria-label={label}
      aria-invalid={invalid}
      max="9999-12-31T23:59"
      // Not controlled: writing an empty value back would wipe the other parts of a half-typed date.
      ref={(input) => {
        if (input && input !== document.activeElement && wallClock) input.value = wallClock;
      }}
      onChange={(event) => onChange(fromWallClock(event.target.value, timeZone))}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: size.control,
        paddingInline: space.md + 2,
        border: `1px solid ${invalid ? colors.danger : colors.outline}`,
        borderRadius: radius.md,
        outlineColor: colors.primary,
        background: colors.card,
        color: colors.text,
        colorScheme: scheme,
        fontFamily: font('regular').fontFamily,
        fontSize: 17,
      }}
    />
  );
}
