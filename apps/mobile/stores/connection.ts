import { create } from 'zustand';

/** `online` says whether the API answered the last time that it was asked. */
export const useConnectionStore = create(() => ({ online: true }));

export function useOnline(): boolean {
  return useConnectionStore((state) => state.online);
}

/** Calls `listener` whenever the API becomes reachable or unreachable. Returns the way to stop. */
export function onOnlineChange(listener: (online: boolean) => void): () => void {
  return useConnectionStore.subscribe((state, previous) => {
    if (state.online !== previous.online) listener(state.online);
  });
}
