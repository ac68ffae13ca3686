import type { Ref } from "react";

import type { Barcode, BarcodeFormat } from "@/lib/barcodes/barcode";
import type { LocalPhoto } from "@/lib/device/local-photo";

/** "absent": there is no camera, or the page is not served over HTTPS. */
export type CameraStatus = "starting" | "ready" | "denied" | "absent";

export type CameraState = {
  status: CameraStatus;
  hasFlash?: boolean;
  hasZoom?: boolean;
};

export type CameraSettings = {
  facing: "back" | "front";
  isFlashOn: boolean;
  /** From 0 (none) to 1 (the camera's maximum). */
  zoom: number;
};

export type BarcodeScanning = {
  formats: BarcodeFormat[];
  /** Called repeatedly while a code is in view. Phones report one code per call. */
  onBarcodes: (barcodes: Barcode[]) => void;
};

export type ViewfinderHandle = { takePhoto(): Promise<LocalPhoto> };

export type ViewfinderProps = CameraSettings & {
  ref?: Ref<ViewfinderHandle>;
  /** Keeps the light on continuously. */
  isTorchOn?: boolean;
  barcodeScanning?: BarcodeScanning;
  /** Must keep its identity between renders. */
  onStateChange: (state: CameraState) => void;
};
