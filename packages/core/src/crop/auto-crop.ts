import type { Crop, Size } from "../photo-geometry";
import { scaleCrop } from "./frame";

export type RgbaPixels = Size & { data: ArrayLike<number> };

/** The thresholds below assume an image of about this edge length. */
export const AUTO_CROP_EDGE = 160;

/** Channel difference across two pixels that counts as an outline. Lighting gradients stay below it. */
const OUTLINE_CONTRAST = 14;
const BORDER_FRACTION = 0.06;
/** A scene is busy if more of its border than this is outline. */
const MAX_BORDER_OUTLINE_FRACTION = 0.12;
/** Components smaller than this fraction of the largest one are dust or noise. */
const MIN_COMPONENT_FRACTION = 0.04;
const MIN_COMPONENT_PIXELS = 16;
const MARGIN_FRACTION = 0.08;
const MAX_CROP_AREA = 0.92;

function getContrast(
  { data }: RgbaPixels,
  firstIndex: number,
  secondIndex: number,
): number {
  let contrast = 0;
  for (let channel = 0; channel < 3; channel++) {
    const difference =
      (data[firstIndex * 4 + channel] ?? 0) -
      (data[secondIndex * 4 + channel] ?? 0);
    contrast = Math.max(contrast, Math.abs(difference));
  }
  return contrast;
}

/** Returns the indexes of the pixels on an outline, except a table's edge or a wall's base. */
function findOutlinePixels(pixels: RgbaPixels): Set<number> {
  const { width, height } = pixels;
  const isHorizontalEdge = (index: number): boolean =>
    getContrast(pixels, index - width, index + width) > OUTLINE_CONTRAST;
  const outline = new Set<number>();

  for (let y = 1; y < height - 1; y++) {
    const firstIndex = y * width + 1;
    const lastIndex = firstIndex + width - 3;
    const isHorizon =
      isHorizontalEdge(firstIndex) && isHorizontalEdge(lastIndex);
    for (let index = firstIndex; index <= lastIndex; index++) {
      const isVerticalEdge =
        getContrast(pixels, index - 1, index + 1) > OUTLINE_CONTRAST;
      if (isVerticalEdge || (!isHorizon && isHorizontalEdge(index)))
        outline.add(index);
    }
  }
  return outline;
}

function hasBusyBorder(outline: Set<number>, { width, height }: Size): boolean {
  const borderOutline = [...outline].filter(index => {
    const x = (index % width) / width;
    const y = index / width / height;
    return Math.min(x, y, 1 - x, 1 - y) < BORDER_FRACTION;
  });
  const borderArea = width * height * (1 - (1 - 2 * BORDER_FRACTION) ** 2);
  return borderOutline.length / borderArea > MAX_BORDER_OUTLINE_FRACTION;
}

function listConnectedComponents(
  outline: Set<number>,
  width: number,
): number[][] {
  const unvisited = new Set(outline);
  const components: number[][] = [];
  for (const startIndex of outline) {
    if (!unvisited.delete(startIndex)) continue;
    // The loop also visits the indexes that it appends.
    const component = [startIndex];
    for (const index of component) {
      for (const neighbor of [
        index - 1,
        index + 1,
        index - width,
        index + width,
      ])
        if (unvisited.delete(neighbor)) component.push(neighbor);
    }
    components.push(component);
  }
  return components;
}

function getBoundsWithMargin(indexes: number[], { width, height }: Size): Crop {
  let [left, top, right, bottom] = [width, height, 0, 0];
  for (const index of indexes) {
    const column = index % width;
    const row = Math.floor(index / width);
    left = Math.min(left, column);
    top = Math.min(top, row);
    right = Math.max(right, column + 1);
    bottom = Math.max(bottom, row + 1);
  }
  const margin = MARGIN_FRACTION * Math.max(right - left, bottom - top);
  const x = Math.max(0, (left - margin) / width);
  const y = Math.max(0, (top - margin) / height);
  return {
    x,
    y,
    w: Math.min(1, (right + margin) / width) - x,
    h: Math.min(1, (bottom + margin) / height) - y,
  };
}

/** Frames the objects on a plain backdrop. Returns null for a busy, empty or filled image. */
export function detectObjectCrop(pixels: RgbaPixels): Crop | null {
  const outline = findOutlinePixels(pixels);
  if (hasBusyBorder(outline, pixels)) return null;

  const components = listConnectedComponents(outline, pixels.width);
  const minPixelCount = Math.max(
    MIN_COMPONENT_PIXELS,
    ...components.map(component => component.length * MIN_COMPONENT_FRACTION),
  );
  const objectPixels = components
    .filter(component => component.length >= minPixelCount)
    .flat();
  if (objectPixels.length === 0) return null;

  const crop = scaleCrop(getBoundsWithMargin(objectPixels, pixels), 1);
  return crop.w * crop.h > MAX_CROP_AREA ? null : crop;
}
