import type { Action } from "@/components/ui/menu";

import type { CropCommands } from "./use-crop-commands";

const STEP = 0.05;

/** What a drag can do to the frame, for screen readers and the frame's menu. */
export function listFrameActions({
  moveFrame,
  resizeFrame,
}: CropCommands): Action[] {
  return [
    { label: "Move left", onPress: () => moveFrame(-STEP, 0) },
    { label: "Move right", onPress: () => moveFrame(STEP, 0) },
    { label: "Move up", onPress: () => moveFrame(0, -STEP) },
    { label: "Move down", onPress: () => moveFrame(0, STEP) },
    { label: "Make wider", onPress: () => resizeFrame(STEP, 0) },
    { label: "Make narrower", onPress: () => resizeFrame(-STEP, 0) },
    { label: "Make taller", onPress: () => resizeFrame(0, STEP) },
    { label: "Make shorter", onPress: () => resizeFrame(0, -STEP) },
  ];
}
