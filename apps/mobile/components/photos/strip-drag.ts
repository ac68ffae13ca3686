import { clampValue } from "@lotwright/core/crop/frame";

/** The distance from an edge of the viewport at which auto-scrolling starts. */
const EDGE_ZONE_WIDTH = 24;
/** In points per millisecond. */
const MAX_SCROLL_VELOCITY = 1.2;

export type DragState = {
  sourceIndex: number;
  /** The pointer's movement since the drag started. */
  translation: number;
  /** The distance that the strip has auto-scrolled since the drag started. */
  scrollDistance: number;
};

/** Returns the dragged item's offset from `sourceIndex`, and the index nearest to it. */
export function getDragPosition(
  { sourceIndex, translation, scrollDistance }: DragState,
  itemCount: number,
  stride: number,
): { offset: number; targetIndex: number } {
  "worklet";
  const offset = clampValue(
    translation + scrollDistance,
    -sourceIndex * stride,
    (itemCount - 1 - sourceIndex) * stride,
  );
  return { offset, targetIndex: sourceIndex + Math.round(offset / stride) };
}

/**
 * Returns the signed auto-scroll velocity, which grows as the item enters the edge
 * zone that it is dragged toward. `startOffset` is the scroll offset at drag start.
 */
export function getScrollVelocity(
  { sourceIndex, translation }: DragState,
  stride: number,
  { startOffset, width }: { startOffset: number; width: number },
): number {
  "worklet";
  const itemLeft = sourceIndex * stride - startOffset + translation;
  const overlap =
    translation < 0
      ? clampValue(itemLeft - EDGE_ZONE_WIDTH, translation, 0)
      : clampValue(itemLeft + stride + EDGE_ZONE_WIDTH - width, 0, translation);
  return clampValue(overlap / stride, -1, 1) * MAX_SCROLL_VELOCITY;
}
