import { focusManager, onlineManager } from '@tanstack/react-query';
import { noteForeground, restoreServerClock } from '@/services/api/server-clock';
import { watchConnectivity } from '@/services/device/connectivity';
import { onForegroundChange } from '@/services/device/foreground';
import { tokenStorage } from '@/services/device/token-storage';
import { onOnlineChange } from '@/stores/connection';
import { watchLinks } from './links';
import { restoreSession } from './session';

/** Starts what runs for the whole life of the app. Returns the way to stop. */
export function startServices(): () => void {
  onlineManager.setEventListener(onOnlineChange);
  focusManager.setEventListener(onForegroundChange);
  void restoreServerClock().then(restoreSession);
  const stops = [
    watchConnectivity(),
    watchLinks(),
    onForegroundChange(noteForeground),
    tokenStorage.onChangeElsewhere(() => void restoreSession()),
  ];
  return () => stops.forEach((stop) => stop());
}
