import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, {
  type DerivedValue,
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
} from "react-native-reanimated";

import {
  getFrameRectangle,
  type Viewport,
} from "@lotwright/core/crop/viewport";
import type { Point } from "@lotwright/core/photo-geometry";

import { listFrameActions } from "./frame-actions";
import type { CropCommands } from "./use-crop-commands";

// Each handle is 44 points across and centered on the frame's border.
const HANDLES = [
  {
    area: "-top-[22px] inset-x-0 h-11 items-center web:cursor-ns-resize",
    mark: "mt-[19px] h-1 w-6 bg-white",
  },
  {
    area: "-bottom-[22px] inset-x-0 h-11 items-center web:cursor-ns-resize",
    mark: "mt-[21px] h-1 w-6 bg-white",
  },
  {
    area: "-left-[22px] inset-y-0 w-11 justify-center web:cursor-ew-resize",
    mark: "ml-[19px] h-6 w-1 bg-white",
  },
  {
    area: "-right-[22px] inset-y-0 w-11 justify-center web:cursor-ew-resize",
    mark: "ml-[21px] h-6 w-1 bg-white",
  },
  {
    area: "-top-[22px] -left-[22px] size-11 items-end justify-end web:cursor-nwse-resize",
    mark: "size-[25px] border-white border-t-4 border-l-4",
  },
  {
    area: "-top-[22px] -right-[22px] size-11 justify-end web:cursor-nesw-resize",
    mark: "size-[25px] border-white border-t-4 border-r-4",
  },
  {
    area: "-bottom-[22px] -left-[22px] size-11 items-end web:cursor-nesw-resize",
    mark: "size-[25px] border-white border-b-4 border-l-4",
  },
  {
    area: "-bottom-[22px] -right-[22px] size-11 web:cursor-nwse-resize",
    mark: "size-[25px] border-white border-r-4 border-b-4",
  },
];

type FrameEdges = { left: number; top: number; right: number; bottom: number };

// Four squares, each with a corner on a corner of the frame, tile the surround.
// They move by transform alone, so a drag does not lay them out again.
const SHADES = [
  { xEdge: "left", yEdge: "top", xOffset: 0, yOffset: -1 },
  { xEdge: "right", yEdge: "top", xOffset: 0, yOffset: 0 },
  { xEdge: "right", yEdge: "bottom", xOffset: -1, yOffset: 0 },
  { xEdge: "left", yEdge: "bottom", xOffset: -1, yOffset: -1 },
] as const;

type ShadeProps = (typeof SHADES)[number] & {
  edges: DerivedValue<FrameEdges>;
  length: number;
};

function Shade({
  edges,
  length,
  xEdge,
  yEdge,
  xOffset,
  yOffset,
}: ShadeProps): ReactNode {
  const style = useAnimatedStyle(() => ({
    transform: [
      { translateX: edges.get()[xEdge] + xOffset * length },
      { translateY: edges.get()[yEdge] + yOffset * length },
    ],
  }));
  return (
    <Animated.View
      style={[{ position: "absolute", width: length, height: length }, style]}
    >
      <View className="flex-1 bg-black/60 web:will-change-transform" />
    </Animated.View>
  );
}

type CropFrameProps = {
  viewport: SharedValue<Viewport>;
  center: Point;
  commands: CropCommands;
};

/** The dimmed surround, the grid and the handles. */
export function CropFrame({
  viewport,
  center,
  commands,
}: CropFrameProps): ReactNode {
  // Whole points leave no seam between the shades.
  const edges = useDerivedValue(() => {
    const { left, top, width, height } = getFrameRectangle(viewport.get());
    return {
      left: Math.round(center.x + left),
      top: Math.round(center.y + top),
      right: Math.round(center.x + left + width),
      bottom: Math.round(center.y + top + height),
    };
  });
  const frameStyle = useAnimatedStyle(() => {
    const { left, top, right, bottom } = edges.get();
    return {
      width: right - left,
      height: bottom - top,
      transform: [{ translateX: left }, { translateY: top }],
    };
  });
  const actions = listFrameActions(commands);

  return (
    <>
      {SHADES.map(shade => (
        <Shade
          key={shade.xEdge + shade.yEdge}
          edges={edges}
          length={Math.ceil(2 * Math.max(center.x, center.y))}
          {...shade}
        />
      ))}
      <Animated.View style={[{ position: "absolute" }, frameStyle]}>
        <View
          accessible
          role="group"
          aria-label="Crop frame"
          accessibilityActions={actions.map(({ label }) => ({
            name: label,
            label,
          }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions
              .find(action => action.label === nativeEvent.actionName)
              ?.onPress()
          }
          className="flex-1 border border-white web:cursor-move"
        >
          <View className="absolute inset-y-0 left-1/3 w-1/3 border-white/50 border-x" />
          <View className="absolute inset-x-0 top-1/3 h-1/3 border-white/50 border-y" />
          {HANDLES.map(({ area, mark }) => (
            <View key={area} className={`absolute ${area}`}>
              <View className={mark} />
            </View>
          ))}
        </View>
      </Animated.View>
    </>
  );
}
