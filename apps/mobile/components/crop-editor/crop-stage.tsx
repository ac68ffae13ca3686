import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import {
  createViewport,
  type Viewport,
  zoomViewport,
} from "@lotwright/core/crop/viewport";
import {
  createEdit,
  getRotatedSize,
  IDENTITY_EDIT,
  type PhotoEdit,
  type Size,
} from "@lotwright/core/photo-geometry";
import { EditedImage } from "@/components/photos/edited-image";
import { Badge } from "@/components/ui/badge";
import { useWheelZoom } from "@/lib/device/use-wheel-zoom";
import type { EditableImage } from "@/lib/photos/editable-image";

import { CropFrame } from "./crop-frame";
import { OutputSize } from "./output-size";
import type { CropCommands } from "./use-crop-commands";
import { useCropGesture } from "./use-crop-gesture";

/** Leaves room to grab a handle from outside the image. */
const STAGE_PADDING = 20;
const ROTATION_DURATION_MS = 240;

function getStageSize({ width, height }: Size): Size {
  return {
    width: Math.max(1, width - 2 * STAGE_PADDING),
    height: Math.max(1, height - 2 * STAGE_PADDING),
  };
}

function animateBetween(startValue: number, endValue: number): number {
  return withSequence(
    withTiming(startValue, { duration: 0 }),
    withTiming(endValue, { duration: ROTATION_DURATION_MS }),
  );
}

type CropStageProps = {
  image: EditableImage;
  commands: CropCommands;
  isComparing: boolean;
};

/** The image under its crop frame. Gestures reach React only when they end. */
export function CropStage({
  image,
  commands,
  isComparing,
}: CropStageProps): ReactNode {
  const stageRef = useRef<View>(null);
  const [layoutSize, setLayoutSize] = useState<Size>({ width: 0, height: 0 });
  const center = { x: layoutSize.width / 2, y: layoutSize.height / 2 };
  const edit = isComparing ? IDENTITY_EDIT : commands.history.present;
  const stageSize = getStageSize(layoutSize);
  const baseSize = createViewport(image, IDENTITY_EDIT, stageSize).fittedSize;

  const viewport = useSharedValue(createViewport(image, edit, stageSize));
  const transitionDegrees = useSharedValue(0);
  const transitionScale = useSharedValue(1);
  // The viewport already shows these edits, and resetting it would lose the zoom.
  const [gestureEdits] = useState(() => new WeakSet<PhotoEdit>());

  const showEdit = useEffectEvent((nextEdit: PhotoEdit, size: Size) => {
    if (gestureEdits.delete(nextEdit)) return;
    const previous = viewport.get();
    const next = createViewport(image, nextEdit, getStageSize(size));
    viewport.set(next);
    if (previous.rotation === next.rotation) return;

    // The new layout starts rotated and scaled like the previous one.
    const shortestAngle =
      ((previous.rotation - next.rotation + 540) % 360) - 180;
    const previousWidth = getRotatedSize(
      previous.fittedSize,
      previous.rotation,
    ).width;
    const nextWidth = getRotatedSize(next.fittedSize, next.rotation).width;
    transitionDegrees.set(
      animateBetween(transitionDegrees.get() + shortestAngle, 0),
    );
    transitionScale.set(
      animateBetween((transitionScale.get() * previousWidth) / nextWidth, 1),
    );
  });
  useEffect(() => showEdit(edit, layoutSize), [edit, layoutSize]);

  function commitViewport(
    { rotation, crop }: Viewport,
    source: "gesture" | "wheel" = "gesture",
  ): void {
    const nextEdit = createEdit(rotation, crop);
    gestureEdits.add(nextEdit);
    commands.applyEdit(nextEdit, source);
  }

  const gesture = useCropGesture(
    viewport,
    center,
    commands.ratio,
    commitViewport,
  );
  useWheelZoom(stageRef, factor => {
    const zoomedViewport = zoomViewport(viewport.get(), factor);
    viewport.set(zoomedViewport);
    commitViewport(zoomedViewport, "wheel");
  });

  const transitionStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${transitionDegrees.get()}deg` },
      { scale: transitionScale.get() },
    ],
  }));
  const imageStyle = useAnimatedStyle(() => {
    const { pan, zoom, rotation, fittedSize } = viewport.get();
    const scale =
      (zoom * getRotatedSize(fittedSize, rotation).width) / baseSize.width;
    return {
      transform: [
        { translateX: pan.x },
        { translateY: pan.y },
        { rotate: `${rotation}deg` },
        { scale },
      ],
    };
  });

  return (
    <View className="flex-1" pointerEvents={isComparing ? "none" : "auto"}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="flex-1">
          <View
            ref={stageRef}
            onLayout={({ nativeEvent: { layout } }) =>
              setLayoutSize({ width: layout.width, height: layout.height })
            }
            className="flex-1 overflow-hidden"
          >
            <Animated.View style={[StyleSheet.absoluteFill, transitionStyle]}>
              <View className="absolute inset-0 items-center justify-center web:will-change-transform">
                <Animated.View style={[baseSize, imageStyle]}>
                  {/* The cached thumbnail shows until the screen-sized copy has loaded. */}
                  {(["thumbnail", "screen"] as const).map(size => (
                    <EditedImage
                      key={size}
                      image={{ ...image, ...IDENTITY_EDIT }}
                      size={size}
                      contentFit="fill"
                    />
                  ))}
                </Animated.View>
              </View>
              {!isComparing && (
                <CropFrame
                  viewport={viewport}
                  center={center}
                  commands={commands}
                />
              )}
            </Animated.View>
            {isComparing && (
              <Badge
                tone="overlay"
                label="Original photo"
                className="mt-7 self-center"
              />
            )}
          </View>
        </View>
      </GestureDetector>
      <OutputSize
        viewport={viewport}
        width={image.width}
        height={image.height}
      />
    </View>
  );
}
