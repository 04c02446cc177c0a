import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useFormat, useT } from '@/i18n';
import { DateTimePicker } from '@/services/device/DateTimePicker';
import { makeStyles, useTheme } from '@/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface DateTimeInputProps {
  label: string;
  value: Date | null;
  timeZone: string;
  invalid: boolean;
  onChange: (value: Date | null) => void;
}

export function DateTimeInput({
  label,
  value,
  timeZone,
  invalid,
  onChange,
}: DateTimeInputProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { scheme } = useTheme();
  const styles = useStyles();
  const [picking, setPicking] = useState(false);
  const shown = value ? format.dateTime(value, timeZone) : t('common.form.chooseTime');

  function toggle(): void {
    Keyboard.dismiss();
    // A wheel reports only changes, so the time that it opens on has to be the field's already.
    if (!value) onChange(new Date(new Date().setSeconds(0, 0)));
    setPicking(!picking);
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={shown}
        aria-expanded={picking}
        onPress={toggle}
        style={[styles.box, invalid && styles.invalid]}
      >
        <Text tone={value ? 'text' : 'muted'} style={styles.text}>
          {shown}
        </Text>
        <Icon icon={CalendarClock} tone={picking ? 'primary' : 'muted'} />
      </Touchable>
      {picking && value && (
        <DateTimePicker
          value={value}
          timeZone={timeZone}
          locale={format.locale}
          scheme={scheme}
          onChange={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  box: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md + 2,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
  text: { flex: 1 },
}));
