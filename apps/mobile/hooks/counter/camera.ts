import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';
import { onForegroundChange } from '@/services/device/foreground';
import { prepareQrDecoder } from '@/services/device/qr-decoder';

export type CameraAccess = 'starting' | 'ready' | 'denied' | 'absent';

async function findAccess(ask: boolean): Promise<CameraAccess> {
  try {
    const { granted } = await (ask
      ? Camera.requestCameraPermissionsAsync()
      : Camera.getCameraPermissionsAsync());
    if (!granted) return 'denied';
    await prepareQrDecoder();
    return 'ready';
  } catch {
    return 'absent';
  }
}

/** Asks once. A permission given later in the system's settings is noticed on return. */
export function useCameraAccess(): { access: CameraAccess; onMountError(): void } {
  const [access, setAccess] = useState<CameraAccess>('starting');
  useEffect(() => {
    void findAccess(true).then(setAccess);
    return onForegroundChange((inForeground) => {
      if (inForeground) void findAccess(false).then((found) => found === 'ready' && setAccess(found));
    });
  }, []);
  return { access, onMountError: () => setAccess('absent') };
}
