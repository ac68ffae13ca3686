import { useEffect } from "react";
import { create } from "zustand";

const MAX_VISIBLE_TOASTS = 3;

type ToastOptions = {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
};

export type Toast = ToastOptions & { id: number };

type ToastState = { toasts: Toast[]; topRequestCount: number };

export const useToastStore = create<ToastState>(() => ({
  toasts: [],
  topRequestCount: 0,
}));

function changeTopRequestCount(delta: number): void {
  useToastStore.setState(state => ({
    topRequestCount: state.topRequestCount + delta,
  }));
}

/** Shows only the newest toast, at the top, while the caller is mounted. */
export function useToastsAtTop(isEnabled = true): void {
  useEffect(() => {
    if (!isEnabled) return;
    changeTopRequestCount(1);
    return () => changeTopRequestCount(-1);
  }, [isEnabled]);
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
}

export function showUndoToast(message: string, onUndo: () => void): void {
  showToast({ message, action: { label: "Undo", onPress: onUndo } });
}
