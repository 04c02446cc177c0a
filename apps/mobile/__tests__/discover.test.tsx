import type { Pin } from '@loyalty/shared/contracts/discovery';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, cleanup, configure, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as Location from 'expo-location';
import { router } from 'expo-router';
import Discover from '@/components/discover/Discover';
import { UiProvider } from '@/components/ui';
import { askForPosition } from '@/services/device/location';
import { FaceCamera } from '@/services/device/map/FaceCamera';
import { clusterView } from '@/services/discover/clusters';
import { queryClient } from '@/services/query/query-client';
import { loadAccountStores } from '@/stores/account-store';

const PORTO = { lat: 41.15, lng: -8.61 };
const OWL: Pin = {
  ...PORTO,
  businessId: 'owl',
  branchId: 'owl-1',
  name: 'Little Owl',
  category: 'cafe',
  hasEvent: true,
  slotsLeft: 3,
};
const page = (...items: object[]) => ({ items, nextCursor: null });
const mockReplies: Record<string, object> = {
  '/service': { demo: null, phoneSignIn: false, webMapsKey: null },
  '/map': { pins: [OWL], cells: [] },
  '/cities': page({ ...PORTO, name: 'Porto', region: 'Norte', countryCode: 'PT' }),
  '/businesses': page({
    id: 'owl',
    name: OWL.name,
    category: 'cafe',
    branch: PORTO,
    distanceMeters: 240,
    rating: null,
    points: 140,
    event: null,
  }),
};
const mockAnimateCamera = jest.fn();

jest.mock('@/services/api/api', () => {
  const call = async ({ path }: { path: string }) => mockReplies[path];
  return { api: call, call };
});
jest.mock('@/services/live/live', () => ({
  live: { on: () => () => undefined, watch: () => () => undefined },
}));
jest.mock('expo-router', () => ({
  ...jest.requireActual('expo-router'),
  router: { push: jest.fn() },
  useIsFocused: () => true,
}));
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: {} },
  ExecutionEnvironment: { StoreClient: 'storeClient' },
}));
jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'data:image/png;base64,face' }));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function MapView({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => ({ animateCamera: mockAnimateCamera }));
    return <View testID="native-map" {...props} />;
  }
  return { __esModule: true, default: MapView, Marker: View, PROVIDER_GOOGLE: 'google' };
});

function permit(status: string) {
  (Location.getForegroundPermissionsAsync as jest.Mock).mockResolvedValue({ status });
  (Location.requestForegroundPermissionsAsync as jest.Mock).mockResolvedValue({ status });
}

function show({ mapsKey }: { mapsKey: boolean }) {
  Object.assign(Constants, { expoConfig: { extra: { googleMaps: { ios: mapsKey, android: mapsKey } } } });
  render(
    <QueryClientProvider client={queryClient}>
      <UiProvider>
        <Discover />
      </UiProvider>
    </QueryClientProvider>,
  );
}

configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => {
  loadAccountStores(null);
  permit('denied');
});

afterEach(() => {
  jest.useRealTimers();
  cleanup();
  queryClient.clear();
});

test('with location denied, a typed city moves the map, whose pins are images that open the shop', async () => {
  show({ mapsKey: true });
  const map = await screen.findByTestId('native-map');
  fireEvent(map, 'mapReady');
  fireEvent.changeText(await screen.findByLabelText('Enter a city'), 'porto');
  fireEvent.press(await screen.findByText('Porto'));
  expect(mockAnimateCamera).toHaveBeenLastCalledWith(
    expect.objectContaining({ center: { latitude: PORTO.lat, longitude: PORTO.lng } }),
  );

  fireEvent(map, 'regionChangeComplete', {
    latitude: PORTO.lat,
    longitude: PORTO.lng,
    latitudeDelta: 0.1,
    longitudeDelta: 0.1,
  });
  await screen.findByText('1 place here');
  act(() => screen.UNSAFE_getByType(FaceCamera).findByProps({ collapsable: false }).props.onLayout());
  const pin = await screen.findByLabelText('Little Owl · Café · 3 left');
  expect(pin.props.image).toEqual({ uri: 'data:image/png;base64,face' });
  fireEvent.press(pin);
  expect(router.push).toHaveBeenCalledWith('/business/owl');
});

test('without Google Maps, the list fills the screen', async () => {
  show({ mapsKey: false });
  await screen.findByText('Little Owl');
  expect(screen.queryByTestId('native-map')).toBeNull();
});

test('a position that never comes counts as unavailable', async () => {
  jest.useFakeTimers();
  permit('granted');
  (Location.getCurrentPositionAsync as jest.Mock).mockReturnValue(new Promise(() => undefined));
  const result = askForPosition();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await result).toEqual({ status: 'unavailable' });
});

test('twelve shops on one spot form a group that lists them all and shows their event', () => {
  const pins = Array.from({ length: 12 }, (_, index) => ({
    ...OWL,
    branchId: `${index}`,
    hasEvent: index === 7,
  }));
  const { groups } = clusterView({ pins, cells: [] }, 15);
  expect(groups).toMatchObject([{ count: 12, hasEvent: true }]);
  expect(groups[0]?.stacked).toHaveLength(12);
});

test('cells are counted once at every zoom', () => {
  const cells = [0, 0.01, 1, 40].map((lat) => ({ lat, lng: 179.9, count: 500, hasEvent: false }));
  for (const zoom of [1, 6.4, 12, 19]) {
    expect(clusterView({ pins: [], cells }, zoom).groups.reduce((sum, { count }) => sum + count, 0)).toBe(
      2000,
    );
  }
});
