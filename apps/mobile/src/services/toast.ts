import { createStore } from './store';

interface Toast {
  message: string;
  /** A confirmation by default. */
  kind?: 'error' | 'notice';
  action?: { label: string; onPress: () => void };
}

export const currentToast = createStore<Toast | null>(null);

export function toast(message: string, options?: Omit<Toast, 'message'>): void {
  currentToast.set({ message, ...options });
}
