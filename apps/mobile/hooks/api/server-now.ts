import { useEffect, useState } from 'react';
import { serverNow } from '@/services/api/server-clock';

/** The server's time in milliseconds, read again every `intervalMs`. */
export function useServerNow(intervalMs: number): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
