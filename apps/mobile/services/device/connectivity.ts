import { API_PREFIX } from '@loyalty/shared/contracts/route';
import { getHealth } from '@loyalty/shared/contracts/service';
import { SECOND_MS } from '@loyalty/shared/rules/time';
import { addEventListener, configure } from '@react-native-community/netinfo';
import { api } from '@/services/api/api';
import { API_ORIGIN } from '@/services/api/origin';
import { onOnlineChange, useConnectionStore } from '@/stores/connection';
import { onForegroundChange } from './foreground';

const FIRST_PROBE_DELAY_MS = SECOND_MS;
const LONGEST_PROBE_DELAY_MS = 15 * SECOND_MS;

/**
 * Keeps the connection store true while no screen is calling the API. NetInfo only prompts a probe: it calls a
 * shop's Wi-Fi connected when its uplink is dead. Returns the way to stop.
 */
export function watchConnectivity(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let delay = FIRST_PROBE_DELAY_MS;
  let stopped = false;

  function scheduleProbe(): void {
    clearTimeout(timer);
    if (stopped || useConnectionStore.getState().online) {
      delay = FIRST_PROBE_DELAY_MS;
      return;
    }
    timer = setTimeout(() => {
      delay = Math.min(delay * 2, LONGEST_PROBE_DELAY_MS);
      probe();
    }, delay);
  }

  /** The client records the outcome of every call in the store. */
  function probe(): void {
    api(getHealth).then(scheduleProbe, scheduleProbe);
  }

  function probeIfDoubted(seemsOnline: boolean): void {
    if (seemsOnline !== useConnectionStore.getState().online) probe();
  }

  configure({
    // The default is an address of Google's.
    reachabilityUrl: API_ORIGIN + API_PREFIX + getHealth.path,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
  });
  const stops = [
    addEventListener(({ isConnected, isInternetReachable }) =>
      probeIfDoubted(isConnected !== false && isInternetReachable !== false),
    ),
    onOnlineChange(scheduleProbe),
    onForegroundChange((inForeground) => inForeground && probeIfDoubted(true)),
  ];
  return () => {
    stopped = true;
    clearTimeout(timer);
    stops.forEach((stop) => stop());
  };
}
