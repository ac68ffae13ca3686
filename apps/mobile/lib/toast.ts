import { useEffect } from "react";
import { create } from "zustand";

const MAX_VISIBLE_TOASTS = 3;

type ToastOptions = {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
};

export type Toast = ToastOptions & { id: number };

export type ToastPlacement = "belowHeader" | "aboveSheet";

type ToastState = {
  toasts: Toast[];
  /** The last request applies. Without one, toasts are at the bottom. */
  placementRequests: { placement: ToastPlacement }[];
};

export const useToastStore = create<ToastState>(() => ({
  toasts: [],
  placementRequests: [],
}));

/** Shows only the newest toast, at `placement`, while the caller is mounted. */
export function useToastPlacement(placement: ToastPlacement | null): void {
  useEffect(() => {
    if (!placement) return;
    const request = { placement };
    useToastStore.setState(({ placementRequests }) => ({
      placementRequests: [...placementRequests, request],
    }));
    return () =>
      useToastStore.setState(({ placementRequests }) => ({
        placementRequests: placementRequests.filter(other => other !== request),
      }));
  }, [placement]);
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
