import { type ReactNode, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import { PhotoImage } from "@/components/photos/photo-image";
import { Badge } from "@/components/ui/badge";
import { IconButton } from "@/components/ui/button";
import { useShortcuts } from "@/lib/device/use-shortcuts";
import { useWheelZoom } from "@/lib/device/use-wheel-zoom";
import { useRows } from "@/lib/sync/hooks";

import { useZoom } from "./use-zoom";

const ZOOM_STEP = 2;
const PAN_STEP = 120;

export function PhotoViewer({ lotId }: { lotId: string }): ReactNode {
  const photos = useRows("photo", "lotId", lotId);
  const [requestedIndex, setRequestedIndex] = useState(0);
  const index = Math.min(requestedIndex, photos.length - 1);
  const canStep = photos.length > 1;
  const zoom = useZoom();
  const viewRef = useRef<View>(null);
  useWheelZoom(viewRef, zoom.zoomBy);

  function stepPhoto(offset: number): void {
    if (!canStep) return;
    setRequestedIndex((index + offset + photos.length) % photos.length);
    zoom.resetZoom();
  }

  useShortcuts({
    ArrowLeft: () => stepPhoto(-1),
    ArrowRight: () => stepPhoto(1),
    z: zoom.toggleZoom,
    "shift+ArrowLeft": () => zoom.panBy(PAN_STEP, 0),
    "shift+ArrowRight": () => zoom.panBy(-PAN_STEP, 0),
    "shift+ArrowUp": () => zoom.panBy(0, PAN_STEP),
    "shift+ArrowDown": () => zoom.panBy(0, -PAN_STEP),
  });

  return (
    <View
      ref={viewRef}
      className="flex-1 overflow-hidden bg-black"
      onLayout={zoom.measureViewport}
    >
      <GestureDetector gesture={zoom.gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View
            style={[
              StyleSheet.absoluteFill,
              { pointerEvents: "none" },
              zoom.style,
            ]}
          >
            <PhotoImage
              photo={photos[index]}
              size="screen"
              contentFit="contain"
              className="flex-1 rounded-none bg-black"
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <Badge
        tone="overlay"
        label={
          photos.length > 0
            ? `Photo ${index + 1} of ${photos.length}`
            : "No photos"
        }
        className="absolute top-3 left-3"
      />
      {canStep && (
        <View className="absolute bottom-3 left-3 flex-row gap-2">
          <IconButton
            icon="chevron-left"
            label="Previous photo"
            onPress={() => stepPhoto(-1)}
          />
          <IconButton
            icon="chevron-right"
            label="Next photo"
            onPress={() => stepPhoto(1)}
          />
        </View>
      )}
      <View className="absolute right-3 bottom-3 flex-row gap-2">
        <IconButton
          icon="zoom-out"
          label="Zoom out"
          onPress={() => zoom.zoomBy(1 / ZOOM_STEP)}
        />
        <IconButton
          icon="zoom-in"
          label="Zoom in"
          onPress={() => zoom.zoomBy(ZOOM_STEP)}
        />
      </View>
    </View>
  );
}
