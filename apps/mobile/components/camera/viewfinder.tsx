import {
  type BarcodeScanningResult,
  CameraView,
  useCameraPermissions,
} from "expo-camera";
import { type ReactNode, useEffect, useImperativeHandle, useRef } from "react";
import { AppState, StyleSheet } from "react-native";

import { createSerialQueue } from "@/lib/serial-queue";

import { SensorFrame } from "./sensor-frame";
import type { ViewfinderProps } from "./viewfinder-props";

const JPEG_QUALITY = 0.92;

// The native camera takes one picture at a time.
const enqueueCapture = createSerialQueue();

export function Viewfinder({
  ref,
  facing,
  isFlashOn,
  isTorchOn = false,
  zoom,
  barcodeScanning,
  onStateChange,
}: ViewfinderProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  const [permission, , refreshPermission] = useCameraPermissions({
    request: true,
  });
  const permissionStatus = permission?.status;

  useEffect(() => {
    onStateChange({
      status: permissionStatus === "denied" ? "denied" : "starting",
    });
  }, [permissionStatus, onStateChange]);

  // The user may grant the permission in Settings and then come back.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", () =>
      refreshPermission(),
    );
    return () => subscription.remove();
  }, [refreshPermission]);

  useImperativeHandle(ref, () => ({
    takePhoto: () =>
      enqueueCapture(async () => {
        if (!cameraRef.current)
          throw new Error("takePhoto was called without a mounted CameraView");
        return cameraRef.current.takePictureAsync({ quality: JPEG_QUALITY });
      }),
  }));

  function reportBarcode({ type, data }: BarcodeScanningResult): void {
    const format = barcodeScanning?.formats.find(name => name === type);
    if (format) barcodeScanning?.onBarcodes([{ format, text: data }]);
  }

  if (!permission?.granted) return null;
  return (
    <SensorFrame>
      <CameraView
        ref={cameraRef}
        facing={facing}
        flash={isFlashOn ? "on" : "off"}
        enableTorch={isTorchOn}
        zoom={zoom}
        ratio="4:3"
        // Otherwise iOS saves a landscape shot sideways while rotation is locked.
        responsiveOrientationWhenOrientationLocked
        barcodeScannerSettings={{
          barcodeTypes: barcodeScanning?.formats ?? [],
        }}
        onBarcodeScanned={barcodeScanning && reportBarcode}
        onCameraReady={() =>
          onStateChange({ status: "ready", hasFlash: true, hasZoom: true })
        }
        onMountError={() => onStateChange({ status: "absent" })}
        style={StyleSheet.absoluteFill}
      />
    </SensorFrame>
  );
}
