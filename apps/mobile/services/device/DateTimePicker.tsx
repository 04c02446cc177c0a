import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

interface DateTimePickerProps {
  value: Date;
  timeZone: string;
  locale: string;
  scheme: 'light' | 'dark';
  onChange: (value: Date) => void;
  /** Android's dialogs have gone. The wheel of iOS stays until it is unmounted. */
  onClose: () => void;
}

function toMinute(date: Date): Date {
  return new Date(new Date(date).setUTCSeconds(0, 0));
}

/** Null when it is dismissed. */
function askAndroid(mode: 'date' | 'time', value: Date, timeZoneName: string): Promise<Date | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      timeZoneName,
      is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
      onValueChange: (_, picked) => resolve(picked),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

/** Android has no picker for both, so it asks for the day and then the time. */
function AndroidDialogs({ value, timeZone, onChange, onClose }: DateTimePickerProps): null {
  const ask = useEffectEvent(async () => {
    const day = await askAndroid('date', value, timeZone);
    const picked = day && (await askAndroid('time', day, timeZone));
    if (picked) onChange(toMinute(picked));
    onClose();
  });
  useEffect(() => {
    void ask();
  }, []);
  return null;
}

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  if (Platform.OS === 'android') return <AndroidDialogs {...props} />;
  return (
    <NativePicker
      mode="datetime"
      display="spinner"
      value={props.value}
      timeZoneName={props.timeZone}
      locale={props.locale}
      themeVariant={props.scheme}
      onValueChange={(_, picked) => props.onChange(toMinute(picked))}
    />
  );
}
