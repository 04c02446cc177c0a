import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { requestPermissionsAsync, saveToLibraryAsync } from 'expo-media-library/legacy';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { ExportableCard } from '@/components/card/ExportableCard';

jest.mock('expo-media-library/legacy', () => ({
  requestPermissionsAsync: jest.fn(),
  saveToLibraryAsync: jest.fn(),
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'file:///card.pdf' })) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('react-native-view-shot', () => ({
  captureRef: async (_view, { result }) =>
    result === 'data-uri' ? 'data:image/png;base64,AAAA' : '/card.png',
}));
jest.mock('@/stores/session', () => ({
  useMe: () => ({ displayName: '<b>Maya</b>', shortCode: 'ABCD2345', qrToken: 'A'.repeat(32) }),
}));

function press(name) {
  const client = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
  render(
    <QueryClientProvider client={client}>
      <ExportableCard />
    </QueryClientProvider>,
  );
  fireEvent.press(screen.getByRole('button', { name }));
}

const PATIENTLY = { timeout: 30_000 };

beforeEach(() => jest.clearAllMocks());

test('the PNG goes to the photos, with leave to write and not to read', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  press('Save as PNG');
  await waitFor(() => expect(saveToLibraryAsync).toHaveBeenCalledWith('file:///card.png'), PATIENTLY);
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});

test('a denied permission saves nothing and offers the settings', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });
  press('Save as PNG');
  await screen.findByRole('button', { name: 'Open settings' }, PATIENTLY);
  expect(saveToLibraryAsync).not.toHaveBeenCalled();
});

test('the PDF is a card-sized picture, handed to the share sheet', async () => {
  press('Save as PDF');
  await waitFor(
    () => expect(shareAsync).toHaveBeenCalledWith('file:///card.pdf', expect.anything()),
    PATIENTLY,
  );
  const [{ html, width, height }] = printToFileAsync.mock.lastCall;
  expect([width, height]).toEqual([243, 153]);
  expect(html).toContain('data:image/png;base64,AAAA');
  expect(html).not.toContain('Maya');
});

test('a failure is shown', async () => {
  shareAsync.mockRejectedValueOnce(new Error('No space left'));
  press('Share');
  expect(await screen.findByText(/could not be saved/, {}, PATIENTLY)).toBeTruthy();
});
