import { type RefObject, useEffect, useEffectEvent, useState } from "react";
import type { View } from "react-native";

const ITEM_MEDIA_TYPE = "application/x-lotwright-item";

export function useDragSource(
  viewRef: RefObject<View | null>,
  itemId: string | null,
): void {
  useEffect(() => {
    const element: unknown = viewRef.current;
    if (!(element instanceof HTMLElement) || !itemId) return;

    const handleDragStart = (event: DragEvent): void =>
      event.dataTransfer?.setData(ITEM_MEDIA_TYPE, itemId);
    element.draggable = true;
    element.addEventListener("dragstart", handleDragStart);
    return () => element.removeEventListener("dragstart", handleDragStart);
  }, [viewRef, itemId]);
}

export function useDropTarget(
  viewRef: RefObject<View | null>,
  onDrop: (itemId: string) => void,
): boolean {
  const [isDraggedOver, setIsDraggedOver] = useState(false);

  const handleDragEvent = useEffectEvent((event: DragEvent) => {
    if (!event.dataTransfer?.types.includes(ITEM_MEDIA_TYPE)) return;
    event.preventDefault();
    setIsDraggedOver(event.type === "dragover");
    if (event.type === "drop")
      onDrop(event.dataTransfer.getData(ITEM_MEDIA_TYPE));
  });

  useEffect(() => {
    const element: unknown = viewRef.current;
    if (!(element instanceof HTMLElement)) return;

    const controller = new AbortController();
    for (const type of ["dragover", "dragleave", "drop"] as const)
      element.addEventListener(type, handleDragEvent, {
        signal: controller.signal,
      });
    return () => controller.abort();
  }, [viewRef]);

  return isDraggedOver;
}
