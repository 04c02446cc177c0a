import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Modal, Platform } from 'react-native';
import {
  Button,
  DateTimeField,
  NumberField,
  PagedList,
  Screen,
  Sheet,
  showToast,
  Text,
  TierBadge,
  UiProvider,
} from '@/components/ui';
import { setLanguageChoice } from '@/i18n';
import { setAppearance } from '@/theme';
import { COLORS, tintOf } from '@/theme/colors';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

async function show(element: ReactElement) {
  render(
    <UiProvider>
      <Screen title="Page" scroll={false}>
        {element}
      </Screen>
    </UiProvider>,
  );
  await screen.findByText('Page');
}

beforeEach(() => {
  setLanguageChoice('en');
  setAppearance('light');
});

test('a chosen language and theme apply at once and are remembered', async () => {
  await show(<TierBadge tier="gold" />);
  act(() => {
    setLanguageChoice('ar');
    setAppearance('dark');
  });
  expect(screen.getByText('ذهبي')).toHaveStyle({ fontFamily: 'Cairo_semibold' });
  expect(screen.getByText('Page')).toHaveStyle({ color: COLORS.dark.text });
  expect(await AsyncStorage.getItem('preferences.language')).toContain('"ar"');
  expect(await AsyncStorage.getItem('preferences.appearance')).toContain('"dark"');
});

test('a busy button ignores presses', async () => {
  const onPress = jest.fn();
  await show(<Button label="Redeem" loading onPress={onPress} />);
  expect(screen.getByRole('button', { name: 'Redeem' })).toBeDisabled();
  fireEvent.press(screen.getByText('Redeem'));
  expect(onPress).not.toHaveBeenCalled();
});

test('the back button asks before a sheet loses what was typed, and a toast shows over the sheet once', async () => {
  const onClose = jest.fn();
  await show(<Sheet visible dirty title="New reward" onClose={onClose} />);
  act(() => showToast('Saved'));
  expect(screen.getAllByText('Saved')).toHaveLength(1);
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(onClose).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a list offers to retry a page that failed', async () => {
  const paging = {
    hasNextPage: true,
    isFetchingNextPage: false,
    isFetchNextPageError: true,
    fetchNextPage: jest.fn(),
  };
  await show(
    <PagedList
      items={['Flat white']}
      keyOf={String}
      renderItem={(item) => <Text>{item}</Text>}
      paging={paging}
    />,
  );
  expect(await screen.findByText('Flat white')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: /Try again/ }));
  expect(paging.fetchNextPage).toHaveBeenCalledTimes(1);
});

function Form({ onSave }: { onSave: (values: unknown) => void }) {
  const form = useForm({ defaultValues: { amount: 550, startsAt: '2027-03-14T09:30:00.000Z' } });
  return (
    <>
      <NumberField control={form.control} name="amount" label="Amount" currency="EUR" />
      <DateTimeField control={form.control} name="startsAt" label="Starts" timeZone="Pacific/Chatham" />
      <Button label="Save" onPress={() => onSave(form.getValues())} />
    </>
  );
}

test('a form gives minor units, and an instant picked in the shop’s time zone', async () => {
  const onSave = jest.fn();
  const picked = new Date('2027-07-02T06:00:41Z');
  const open = jest.mocked(DateTimePickerAndroid.open);
  open.mockImplementation(({ onValueChange }) => onValueChange?.({} as never, picked));
  await show(<Form onSave={onSave} />);
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('5.50');
  expect(screen.getByText('Time in Chatham')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Amount'), '١٩,٩');
  await act(async () => fireEvent.press(screen.getByLabelText('Starts')));
  if (Platform.OS === 'ios') {
    fireEvent(screen.UNSAFE_getByProps({ timeZoneName: 'Pacific/Chatham' }), 'valueChange', {}, picked);
  } else {
    expect(open.mock.calls.map(([{ mode, timeZoneName }]) => `${mode} ${timeZoneName}`)).toEqual([
      'date Pacific/Chatham',
      'time Pacific/Chatham',
    ]);
  }
  fireEvent.press(screen.getByText('Save'));
  expect(onSave).toHaveBeenCalledWith({ amount: 1990, startsAt: '2027-07-02T06:00:00.000Z' });
});

function luminance(hex: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, share, index) => {
    const channel = parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return sum + share * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0.05);
}

test.each(['light', 'dark'] as const)('%s text keeps a contrast of 4.5', (scheme) => {
  const colors = COLORS[scheme];
  const pairs = (['primary', 'ready', 'event', 'danger', 'neutral'] as const).flatMap((tone) => {
    const { ink, wash } = tintOf(colors, tone);
    const onWash = tone === 'neutral' ? [ink] : [ink, colors.muted];
    return [...onWash.map((text) => [text, wash]), [ink, colors.card], [ink, colors.page]];
  });
  const weak = pairs.filter(
    (pair) => Math.max(...pair.map(luminance)) / Math.min(...pair.map(luminance)) < 4.5,
  );
  expect(weak).toEqual([]);
});
