// expo-camera's web view is limited to 640×480 and mirrors a desktop camera,
// so the web uses the media stream directly.
import {
  type ReactNode,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from "react";

import type { LocalPhoto } from "@/lib/device/local-photo";

import { useVideoBarcodes } from "./use-video-barcodes.web";
import type { ViewfinderProps } from "./viewfinder-props";

const JPEG_QUALITY = 0.92;
const IDEAL_RESOLUTION = { width: { ideal: 4096 }, height: { ideal: 3072 } };
/** Long enough for the caller to store the photo. */
const OBJECT_URL_LIFETIME_MS = 60_000;

/** Image-capture capabilities that TypeScript's DOM types omit. */
type CaptureCapabilities = {
  torch?: boolean;
  zoom?: { min: number; max: number };
};

function getCaptureCapabilities(track: MediaStreamTrack): CaptureCapabilities {
  return track.getCapabilities() as CaptureCapabilities;
}

async function captureFrame(video: HTMLVideoElement): Promise<LocalPhoto> {
  const { videoWidth: width, videoHeight: height } = video;
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext("2d")?.drawImage(video, 0, 0);

  const uri = URL.createObjectURL(
    await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY }),
  );
  setTimeout(() => URL.revokeObjectURL(uri), OBJECT_URL_LIFETIME_MS);
  return { uri, width, height };
}

export function Viewfinder({
  ref,
  facing,
  isFlashOn,
  isTorchOn = false,
  zoom,
  barcodeScanning,
  onStateChange,
}: ViewfinderProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [activeTrack, setActiveTrack] = useState<MediaStreamTrack>();
  useVideoBarcodes(videoRef, barcodeScanning);

  useEffect(() => {
    let isCanceled = false;
    let track: MediaStreamTrack | undefined;

    async function startCamera(): Promise<void> {
      const facingMode = facing === "back" ? "environment" : "user";
      const stream = await navigator.mediaDevices.getUserMedia({
        video: { facingMode, ...IDEAL_RESOLUTION },
      });
      [track] = stream.getVideoTracks();
      if (isCanceled || !track || !videoRef.current) return track?.stop();

      videoRef.current.srcObject = stream;
      await videoRef.current.play();
      const capabilities = getCaptureCapabilities(track);
      setActiveTrack(track);
      onStateChange({
        status: "ready",
        hasFlash: capabilities.torch,
        hasZoom: capabilities.zoom !== undefined,
      });
    }

    onStateChange({ status: "starting" });
    startCamera().catch((error: Error) => {
      if (!isCanceled)
        onStateChange({
          status: error.name === "NotAllowedError" ? "denied" : "absent",
        });
    });
    return () => {
      isCanceled = true;
      track?.stop();
    };
  }, [facing, onStateChange]);

  useEffect(() => {
    if (activeTrack?.readyState !== "live") return;
    const { torch: hasTorch, zoom: zoomRange } =
      getCaptureCapabilities(activeTrack);
    if (!hasTorch && !zoomRange) return;

    const constraints = {
      ...(hasTorch && { torch: isFlashOn || isTorchOn }),
      ...(zoomRange && {
        zoom: zoomRange.min + zoom * (zoomRange.max - zoomRange.min),
      }),
    };
    void activeTrack.applyConstraints({
      advanced: [constraints as MediaTrackConstraintSet],
    });
  }, [activeTrack, isFlashOn, isTorchOn, zoom]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!videoRef.current)
        throw new Error("takePhoto was called without a mounted video element");
      return captureFrame(videoRef.current);
    },
  }));

  return (
    <video
      ref={videoRef}
      muted
      playsInline
      aria-label="Viewfinder"
      className="absolute size-full object-contain"
    />
  );
}
