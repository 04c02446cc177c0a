import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { Linking } from 'react-native';
import { Scanner } from '@/components/counter/Scanner';
import { useScans } from '@/hooks/counter/scans';
import { ApiError, unreachableError } from '@/services/api/api-error';
import type { QueueEntry } from '@/services/award-queue/entries';
import { createAwardQueue } from '@/services/award-queue/queue';
import { setWorkplaces } from '@/stores/mode';
import { ThemeScope } from '@/theme';

jest.mock('expo-camera', () => ({
  CameraView: jest.requireActual('react-native').View,
  Camera: { requestCameraPermissionsAsync: jest.fn(), getCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-router', () => ({ ...jest.requireActual('expo-router'), useIsFocused: () => true }));
jest.mock('@/services/api/origin', () => ({ API_ORIGIN: 'http://127.0.0.1' }));
jest.mock('@/services/device/DateTimePicker', () => ({}));

describe('the award queue', () => {
  const note = { customerName: null, label: 'Coffee', points: 10 };
  const occurredAt = '2027-01-06T09:00:00.000Z';
  const award = (id: string, branchId = 'riverside') => ({
    id,
    branchId,
    bracketId: 'b',
    shortCode: 'C',
    occurredAt,
  });
  const everywhere = () => true;

  function startQueue(errors: Record<string, Error> = {}) {
    const sent: string[] = [];
    const send = async ({ request: { id } }: QueueEntry) => {
      sent.push(id);
      if (errors[id]) throw errors[id];
      return { id, points: 10, balance: { points: 10, available: 10, visits: 1 } };
    };
    return { sent, queue: createAwardQueue({ storage: AsyncStorage, send }) };
  }

  beforeEach(() => AsyncStorage.clear());

  test.each([0, 401, 429, 503])(
    'status %i keeps an award pending, under its id, across a restart',
    async (status) => {
      const before = startQueue({ a: new ApiError(status, { code: 'x', message: 'x' }) });
      await before.queue.addAward(award('a'), note);
      expect(await before.queue.sync(everywhere)).toBe(false);

      const after = startQueue();
      expect(await Promise.all([after.queue.sync(everywhere), after.queue.sync(everywhere)])).toEqual([
        true,
        true,
      ]);
      expect(after.sent).toEqual(['a']);
      expect(await AsyncStorage.getAllKeys()).toEqual([]);
    },
  );

  test('a refusal keeps its reason, holds back only its own undo, and can be retried', async () => {
    const errors: Record<string, Error> = { a: new ApiError(422, { code: 'own_card', message: 'Yours.' }) };
    const { queue, sent } = startQueue(errors);
    await queue.addAward(award('a'), note);
    await queue.addUndo({ ...award('a'), note }, { id: 'undo', occurredAt });
    await queue.addAward(award('b'), note);
    await queue.sync(everywhere);
    expect(sent).toEqual(['a', 'b']);
    expect((await queue.entries())[0]?.failure).toEqual({ code: 'own_card', message: 'Yours.' });

    delete errors.a;
    await queue.retry('a');
    await queue.sync(everywhere);
    expect(sent).toEqual(['a', 'b', 'a', 'undo']);
  });

  test('dismissing drops a failure with its undo, and never a pending award', async () => {
    const { queue } = startQueue({
      a: new ApiError(422, { code: 'x', message: 'x' }),
      b: unreachableError('en'),
    });
    await queue.addAward(award('a'), note);
    await queue.addUndo({ ...award('a'), note }, { id: 'undo', occurredAt });
    await queue.addAward(award('b'), note);
    await queue.sync(everywhere);
    await queue.dismiss('a');
    await queue.dismiss('b');
    expect(await AsyncStorage.getAllKeys()).toEqual(['award-queue:b']);
  });

  test('another branch’s awards are kept and not sent', async () => {
    const { queue, sent } = startQueue();
    await queue.addAward(award('a', 'old-town'), note);
    await queue.addAward(award('b'), note);
    await queue.sync((branchId) => branchId === 'riverside');
    expect(sent).toEqual(['b']);
    expect(await AsyncStorage.getAllKeys()).toEqual(['award-queue:a']);
  });
});

describe('the camera', () => {
  const ask = Camera.requestCameraPermissionsAsync as jest.Mock;

  function showScanner(onScan = jest.fn()) {
    const branches = [{ id: 'riverside', name: 'Riverside', timeZone: 'UTC' }];
    setWorkplaces([{ businessId: 'owl', name: 'Little Owl', category: 'cafe', role: 'staff', branches }]);
    render(
      <ThemeScope>
        <Scanner compact={false} onScan={onScan} />
      </ThemeScope>,
    );
  }

  test('once allowed it scans and lights the torch, and says so if it cannot start', async () => {
    const onScan = jest.fn();
    ask.mockResolvedValue({ granted: true });
    showScanner(onScan);
    fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', { data: '7K3M9QXD' });
    expect(onScan).toHaveBeenCalledWith('7K3M9QXD');
    fireEvent.press(screen.getByLabelText('Torch'));
    expect(screen.getByTestId('camera').props.enableTorch).toBe(true);
    fireEvent(screen.getByTestId('camera'), 'mountError');
    expect(screen.getByText(/No camera is available/)).toBeTruthy();
  });

  test('when denied it points to the code field and the settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    ask.mockResolvedValue({ granted: false });
    showScanner();
    await screen.findByText(/not allowed\. Type the code/);
    expect(screen.queryByTestId('camera')).toBeNull();
    fireEvent.press(screen.getByText('Open settings'));
    expect(openSettings).toHaveBeenCalled();
  });

  test('thirty reports of one code are one scan, which a stray QR does not replace', () => {
    const clock = jest.spyOn(performance, 'now').mockReturnValue(0);
    const { result } = renderHook(useScans);
    for (let report = 0; report < 30; report++) act(() => result.current.onCamera('7K3M9QXD'));
    act(() => result.current.onCamera('https://example.com/menu'));
    expect(result.current.scan).toMatchObject({ serial: 1, input: { card: { shortCode: '7K3M9QXD' } } });
    clock.mockRestore();
  });
});
