import type { Action } from "@/components/ui/menu";

import type { CropCommands } from "./use-crop-commands";

const STEP = 0.05;

/** What a drag can do to the frame, for screen readers and the frame's menu. */
export function listFrameActions({
  moveFrame,
  resizeFrame,
}: CropCommands): Action[] {
  return [
    {
      icon: "arrow-left",
      label: "Move left",
      onPress: () => moveFrame(-STEP, 0),
    },
    {
      icon: "arrow-right",
      label: "Move right",
      onPress: () => moveFrame(STEP, 0),
    },
    { icon: "arrow-up", label: "Move up", onPress: () => moveFrame(0, -STEP) },
    {
      icon: "arrow-down",
      label: "Move down",
      onPress: () => moveFrame(0, STEP),
    },
    {
      icon: "unfold-horizontal",
      label: "Make wider",
      onPress: () => resizeFrame(STEP, 0),
    },
    {
      icon: "fold-horizontal",
      label: "Make narrower",
      onPress: () => resizeFrame(-STEP, 0),
    },
    {
      icon: "unfold-vertical",
      label: "Make taller",
      onPress: () => resizeFrame(0, STEP),
    },
    {
      icon: "fold-vertical",
      label: "Make shorter",
      onPress: () => resizeFrame(0, -STEP),
    },
  ];
}
