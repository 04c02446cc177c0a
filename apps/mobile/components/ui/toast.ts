import { create } from 'zustand';

export interface ToastOptions {
  tone?: 'success' | 'error' | 'info';
  action?: { label: string; onPress: () => void };
}

export interface Toast extends ToastOptions {
  id: number;
  message: string;
}

interface ToastState {
  toast: Toast | null;
  /** A sheet covers the app's own host, so each sheet brings one and the newest speaks. */
  hosts: string[];
}

export const useToasts = create<ToastState>(() => ({ toast: null, hosts: [] }));

let lastId = 0;

/** Replaces the toast on screen. Anything that the user must act on belongs in a `Notice` instead. */
export function showToast(message: string, options: ToastOptions = {}): void {
  lastId += 1;
  useToasts.setState({ toast: { id: lastId, message, ...options } });
}

export function dismissToast(): void {
  useToasts.setState({ toast: null });
}

/** Returns the function that takes the host away again. */
export function addToastHost(host: string): () => void {
  useToasts.setState(({ hosts }) => ({ hosts: [...hosts, host] }));
  return () => useToasts.setState(({ hosts }) => ({ hosts: hosts.filter((other) => other !== host) }));
}
