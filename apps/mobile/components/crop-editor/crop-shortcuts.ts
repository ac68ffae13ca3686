import { CROP_SHAPES } from "@lotwright/core/crop/shapes";
import type { Shortcuts } from "@/lib/device/use-shortcuts";

import type { CropCommands } from "./use-crop-commands";

const NUDGE_STEP = 0.01;
const ZOOM_STEP = 1.05;

const ARROW_DELTAS = {
  ArrowLeft: { x: -NUDGE_STEP, y: 0 },
  ArrowRight: { x: NUDGE_STEP, y: 0 },
  ArrowUp: { x: 0, y: -NUDGE_STEP },
  ArrowDown: { x: 0, y: NUDGE_STEP },
};

export const CROP_SHORTCUT_KEYS = {
  "Move the frame": "Arrows",
  "Resize the frame": "Shift Arrows",
  "Zoom in, out": "+ −",
  "Rotate right, left": "R L",
  Shape: "1–6",
  "Auto crop": "A",
  "Apply to all": "Shift A",
  "Compare, reset": "O 0",
  "Cover, delete": "C Del",
  "Previous, next photo": "P N",
  "Done, cancel": "Enter Esc",
};

/** Returns the shortcuts that change the open image's edit. */
export function getEditShortcuts(commands: CropCommands): Shortcuts {
  const zoomIn = (): void => commands.scaleFrame(1 / ZOOM_STEP);
  const shortcuts: Shortcuts = {
    r: () => commands.rotateImage(90),
    l: () => commands.rotateImage(-90),
    a: commands.runAutoCrop,
    "shift+a": commands.applyToAll,
    "0": commands.resetEdit,
    "=": zoomIn,
    "+": zoomIn,
    "shift++": zoomIn,
    "-": () => commands.scaleFrame(ZOOM_STEP),
    "mod+z": commands.undoEdit,
    "mod+shift+z": commands.redoEdit,
  };
  for (const [key, { x, y }] of Object.entries(ARROW_DELTAS)) {
    shortcuts[key] = () => commands.moveFrame(x, y);
    shortcuts[`shift+${key}`] = () => commands.resizeFrame(x, y);
  }
  for (const [index, shape] of CROP_SHAPES.entries())
    shortcuts[index + 1] = () => commands.selectShape(shape);
  return shortcuts;
}
