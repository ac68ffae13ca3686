import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";

import { CameraUnavailable } from "@/components/camera/camera-unavailable";
import { Viewfinder } from "@/components/camera/viewfinder";
import type { CameraState } from "@/components/camera/viewfinder-props";
import { Badge } from "@/components/ui/badge";
import { IconButton } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { ITEM_BARCODE_FORMATS } from "@/lib/barcodes/read-item-code";
import { mergeClasses } from "@/lib/class-names";

const FRAME_CORNER_CLASSES = [
  "top-0 left-0 rounded-tl-2xl border-t-4 border-l-4",
  "top-0 right-0 rounded-tr-2xl border-t-4 border-r-4",
  "bottom-0 left-0 rounded-bl-2xl border-b-4 border-l-4",
  "right-0 bottom-0 rounded-br-2xl border-r-4 border-b-4",
];

type ScanCameraProps = {
  isAwaitingCode: boolean;
  onCode: (text: string) => void;
};

export function ScanCamera({
  isAwaitingCode,
  onCode,
}: ScanCameraProps): ReactNode {
  const isFocused = useIsFocused();
  const [{ status, hasFlash }, setCameraState] = useState<CameraState>({
    status: "starting",
  });
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <View className="flex-1 items-center justify-center gap-3 overflow-hidden">
      {isFocused && (
        <Viewfinder
          facing="back"
          zoom={0}
          isFlashOn={false}
          isTorchOn={isTorchOn}
          barcodeScanning={{
            formats: ITEM_BARCODE_FORMATS,
            onBarcodes: ([barcode]) => barcode && onCode(barcode.text),
          }}
          onStateChange={setCameraState}
        />
      )}
      {(status === "denied" || status === "absent") && (
        <ScrollView contentContainerClassName="grow">
          <CameraUnavailable status={status}>
            <Text variant="caption" className="text-center">
              You can still type a code or read it from a photo.
            </Text>
          </CameraUnavailable>
        </ScrollView>
      )}
      {status === "ready" && (
        <View className="h-44 max-h-[70%] w-4/5 max-w-md tablet:h-64">
          {FRAME_CORNER_CLASSES.map(cornerClasses => (
            <View
              key={cornerClasses}
              className={mergeClasses(
                "absolute size-9",
                isAwaitingCode ? "border-primary" : "border-success",
                cornerClasses,
              )}
            />
          ))}
        </View>
      )}
      {status === "ready" && isAwaitingCode && (
        <Badge tone="overlay" label="Point at a barcode" />
      )}
      {hasFlash && (
        <IconButton
          icon={isTorchOn ? "flashlight" : "flashlight-off"}
          variant={isTorchOn ? "primary" : "tint"}
          label={isTorchOn ? "Turn light off" : "Turn light on"}
          onPress={() => setIsTorchOn(!isTorchOn)}
          className="absolute right-4 bottom-3"
        />
      )}
    </View>
  );
}
