import { create } from 'zustand';
import type { Tone } from '../constants/theme';

export interface Toast {
  title: string;
  detail?: string;
  tone?: Tone;
  onPress?: () => void;
}

interface ToastState {
  toast: Toast | null;
  /** Increases with each toast, so that a repeated message is shown and announced again. */
  toastId: number;
}

export const useToastStore = create<ToastState>(() => ({ toast: null, toastId: 0 }));

/** Shows `toast` in place of the current one. */
export function showToast(toast: Toast) {
  useToastStore.setState(({ toastId }) => ({ toast, toastId: toastId + 1 }));
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
