import { type ReactNode, useRef } from "react";
import { Pressable, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { Photo } from "@lotwright/core/entities/photo";
import { LotTag } from "@/components/lots/lot-tag";
import { PhotoImage } from "@/components/photos/photo-image";
import { composeDragGesture } from "@/lib/device/drag-gesture";
import { playHapticTick } from "@/lib/device/haptics";
import { useTouchScrollLock } from "@/lib/device/use-touch-scroll-lock";
import { useLayout } from "@/lib/theme/use-layout";

const COLUMN_COUNTS = { phone: 3, tablet: 4, desktop: 5 };
const DRAGGED_SCALE = 0.6;

type DraggablePhotoProps = {
  photo: Photo;
  label: string;
  lotNumber: string;
  onPress: () => void;
  /** Receives the window coordinates at which a drag ended. */
  onDrop: (x: number, y: number) => void;
};

export function DraggablePhoto({
  photo,
  label,
  lotNumber,
  onPress,
  onDrop,
}: DraggablePhotoProps): ReactNode {
  const columnCount = COLUMN_COUNTS[useLayout()];
  const viewRef = useRef<View>(null);
  const offset = useSharedValue<{ x: number; y: number } | null>(null);
  const hasDragStarted = useSharedValue(false);
  useTouchScrollLock(viewRef, hasDragStarted);

  const gesture = composeDragGesture(() =>
    Gesture.Pan()
      .onBegin(() => hasDragStarted.set(false))
      .onStart(() => {
        hasDragStarted.set(true);
        offset.set({ x: 0, y: 0 });
        scheduleOnRN(playHapticTick);
      })
      .onUpdate(event =>
        offset.set({ x: event.translationX, y: event.translationY }),
      )
      .onEnd((event, isCompleted) => {
        offset.set(null);
        if (isCompleted) scheduleOnRN(onDrop, event.absoluteX, event.absoluteY);
      }),
  );

  const dragStyle = useAnimatedStyle(() => {
    const translation = offset.get();
    return {
      zIndex: translation ? 1 : 0,
      opacity: translation ? 0.8 : 1,
      transform: [
        { translateX: translation?.x ?? 0 },
        { translateY: translation?.y ?? 0 },
        { scale: translation ? DRAGGED_SCALE : 1 },
      ],
    };
  });

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <Animated.View style={[{ width: `${100 / columnCount}%` }, dragStyle]}>
        <View ref={viewRef} className="p-1">
          <Pressable
            role="button"
            aria-label={`${label}, in lot ${lotNumber}`}
            onPress={() => {
              // Browsers end a drag with a click.
              if (!hasDragStarted.get()) onPress();
            }}
            className="rounded-xl hover:opacity-90 active:opacity-70"
          >
            <PhotoImage photo={photo} className="aspect-square">
              <View className="absolute bottom-1.5 left-1.5">
                <LotTag lotNumber={lotNumber} />
              </View>
            </PhotoImage>
          </Pressable>
        </View>
      </Animated.View>
    </GestureDetector>
  );
}
