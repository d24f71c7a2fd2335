import { createStore } from './store';

export interface Toast {
  message: string;
  isError?: boolean;
  retry?: () => void;
}

export const currentToast = createStore<Toast | null>(null);

export function toast(message: string, options?: Omit<Toast, 'message'>): void {
  currentToast.set({ message, ...options });
}
