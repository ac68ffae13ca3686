import { type ReactNode, type Ref, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { CameraUnavailable } from "@/components/camera/camera-unavailable";
import { Viewfinder } from "@/components/camera/viewfinder";
import type {
  BarcodeScanning,
  CameraSettings,
  CameraState,
  ViewfinderHandle,
} from "@/components/camera/viewfinder-props";
import { Button, IconButton } from "@/components/ui/button";

const ZOOM_STEP = 0.1;
const PINCH_SENSITIVITY = 0.3;

type CameraPreviewProps = {
  viewfinderRef: Ref<ViewfinderHandle>;
  cameraState: CameraState;
  onStateChange: (state: CameraState) => void;
  onPickPhotos: () => void;
  barcodeScanning: BarcodeScanning;
  /** Extra controls, shown beside flash and zoom. */
  children: ReactNode;
};

export function CameraPreview({
  viewfinderRef,
  cameraState,
  onStateChange,
  onPickPhotos,
  barcodeScanning,
  children,
}: CameraPreviewProps): ReactNode {
  const [facing, setFacing] = useState<CameraSettings["facing"]>("back");
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [zoom, setZoom] = useState(0);
  const { status, hasFlash, hasZoom } = cameraState;

  const adjustZoom = (delta: number): void =>
    setZoom(currentZoom => Math.min(1, Math.max(0, currentZoom + delta)));
  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .onChange(event => adjustZoom((event.scaleChange - 1) * PINCH_SENSITIVITY));

  return (
    <View className="flex-1 overflow-hidden">
      <GestureDetector gesture={pinchGesture}>
        <View collapsable={false} className="absolute inset-0">
          <Viewfinder
            ref={viewfinderRef}
            facing={facing}
            isFlashOn={isFlashOn}
            zoom={zoom}
            barcodeScanning={barcodeScanning}
            onStateChange={onStateChange}
          />
        </View>
      </GestureDetector>
      {(status === "denied" || status === "absent") && (
        <CameraUnavailable status={status}>
          <Button
            variant="primary"
            icon="images"
            label="Choose photos"
            onPress={onPickPhotos}
          />
        </CameraUnavailable>
      )}
      {status === "ready" && (
        <View className="absolute bottom-3 flex-row gap-1 self-center rounded-full bg-tint px-1">
          {children}
          {hasFlash && (
            <IconButton
              icon={isFlashOn ? "zap" : "zap-off"}
              variant={isFlashOn ? "primary" : "tint"}
              label={isFlashOn ? "Turn flash off" : "Turn flash on"}
              onPress={() => setIsFlashOn(!isFlashOn)}
            />
          )}
          {hasZoom && (
            <>
              <IconButton
                icon="zoom-out"
                label="Zoom out"
                disabled={zoom === 0}
                onPress={() => adjustZoom(-ZOOM_STEP)}
              />
              <IconButton
                icon="zoom-in"
                label="Zoom in"
                disabled={zoom === 1}
                onPress={() => adjustZoom(ZOOM_STEP)}
              />
            </>
          )}
          <IconButton
            icon="switch-camera"
            label="Flip camera"
            onPress={() => setFacing(facing === "back" ? "front" : "back")}
          />
        </View>
      )}
    </View>
  );
}
