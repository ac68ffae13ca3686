import {
  type Crop,
  FULL_CROP,
  getRotatedSize,
  type PhotoEdit,
  type PixelRectangle,
  type Point,
  type Rotation,
  type Size,
} from "../photo-geometry";
import {
  type CropHandle,
  clampValue,
  moveCrop,
  resizeCrop,
  scaleCrop,
} from "./frame";

const MIN_PANNING_ZOOM = 1.01;

/** An edit as the editor shows it. Points are relative to the stage's center. */
export type Viewport = {
  stageSize: Size;
  /** Size of the rotated image at zoom 1, where it fits the stage. */
  fittedSize: Size;
  rotation: Rotation;
  crop: Crop;
  zoom: number;
  /** Position of the image's center. */
  pan: Point;
};

export function createViewport(
  uprightSize: Size,
  edit: PhotoEdit,
  stageSize: Size,
): Viewport {
  const { width, height } = getRotatedSize(uprightSize, edit.rotation);
  const scale = Math.min(stageSize.width / width, stageSize.height / height);
  return {
    stageSize,
    fittedSize: { width: width * scale, height: height * scale },
    rotation: edit.rotation,
    crop: edit.crop ?? FULL_CROP,
    zoom: 1,
    pan: { x: 0, y: 0 },
  };
}

export function getFrameRectangle({
  fittedSize,
  crop,
  zoom,
  pan,
}: Viewport): PixelRectangle {
  "worklet";
  const width = fittedSize.width * zoom;
  const height = fittedSize.height * zoom;
  return {
    left: pan.x + (crop.x - 0.5) * width,
    top: pan.y + (crop.y - 0.5) * height,
    width: crop.w * width,
    height: crop.h * height,
  };
}

/** Pans the image so that the frame's top left corner is at `left`, `top`. */
function panFrameTo(viewport: Viewport, left: number, top: number): Viewport {
  "worklet";
  const frame = getFrameRectangle(viewport);
  const { x, y } = viewport.pan;
  return {
    ...viewport,
    pan: { x: x + left - frame.left, y: y + top - frame.top },
  };
}

/** Zooms out and pans just enough for the whole frame to be on the stage. */
function revealFrame(viewport: Viewport): Viewport {
  "worklet";
  const { stageSize, fittedSize, crop } = viewport;
  const { width, height } = stageSize;
  const zoom = Math.min(
    viewport.zoom,
    width / (crop.w * fittedSize.width),
    height / (crop.h * fittedSize.height),
  );
  const zoomedViewport = { ...viewport, zoom };
  const frame = getFrameRectangle(zoomedViewport);
  return panFrameTo(
    zoomedViewport,
    clampValue(frame.left, -width / 2, width / 2 - frame.width),
    clampValue(frame.top, -height / 2, height / 2 - frame.height),
  );
}

/**
 * Drags `handle` by `translation`. A null `handle` moves the frame over the
 * image or, when zoomed in, the image under the frame.
 */
export function dragViewport(
  viewport: Viewport,
  handle: CropHandle | null,
  translation: Point,
  ratio: number | null,
): Viewport {
  "worklet";
  const { crop, fittedSize, zoom } = viewport;
  const delta = {
    x: translation.x / (fittedSize.width * zoom),
    y: translation.y / (fittedSize.height * zoom),
  };
  if (handle)
    return revealFrame({
      ...viewport,
      crop: resizeCrop(crop, handle, delta, ratio),
    });
  if (zoom < MIN_PANNING_ZOOM)
    return revealFrame({ ...viewport, crop: moveCrop(crop, delta) });

  const { left, top } = getFrameRectangle(viewport);
  return panFrameTo(
    { ...viewport, crop: moveCrop(crop, { x: -delta.x, y: -delta.y }) },
    left,
    top,
  );
}

/** Magnifies the image under the frame. Once the whole image shows, the frame grows. */
export function zoomViewport(viewport: Viewport, factor: number): Viewport {
  "worklet";
  const crop = scaleCrop(viewport.crop, 1 / factor);
  if (factor >= 1) {
    const { left, top } = getFrameRectangle(viewport);
    return panFrameTo(
      { ...viewport, crop, zoom: (viewport.zoom * viewport.crop.w) / crop.w },
      left,
      top,
    );
  }

  const zoom = Math.max(1, viewport.zoom * factor);
  const panScale = zoom === 1 ? 0 : (zoom - 1) / (viewport.zoom - 1);
  const pan = { x: viewport.pan.x * panScale, y: viewport.pan.y * panScale };
  return revealFrame({ ...viewport, crop, zoom, pan });
}
