import { useEffect } from "react";
import { create } from "zustand";

const DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;
const MAX_VISIBLE_TOASTS = 3;

type ToastOptions = {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
};

export type Toast = ToastOptions & { id: number };

export const useToastStore = create<{ toasts: Toast[]; isAtTop: boolean }>(
  () => ({
    toasts: [],
    isAtTop: false,
  }),
);

/** Shows only the newest toast, at the top, while the caller is mounted. */
export function useToastsAtTop(): void {
  useEffect(() => {
    useToastStore.setState({ isAtTop: true });
    return () => useToastStore.setState({ isAtTop: false });
  }, []);
}

let lastToastId = 0;

export function dismissToast(id: number): void {
  useToastStore.setState(({ toasts }) => ({
    toasts: toasts.filter(toast => toast.id !== id),
  }));
}

/** Shows a toast, replacing any visible one with the same message. */
export function showToast(options: ToastOptions): void {
  lastToastId += 1;
  const id = lastToastId;
  useToastStore.setState(({ toasts }) => ({
    toasts: [
      ...toasts.filter(toast => toast.message !== options.message),
      { ...options, id },
    ].slice(-MAX_VISIBLE_TOASTS),
  }));
  setTimeout(
    () => dismissToast(id),
    options.action || options.isError ? ACTION_DURATION_MS : DURATION_MS,
  );
}

export function showUndoToast(message: string, onUndo: () => void): void {
  showToast({ message, action: { label: "Undo", onPress: onUndo } });
}
