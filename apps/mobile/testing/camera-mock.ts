import { useEffect, useEffectEvent, useImperativeHandle } from "react";

/** A test sets `status` before it renders. */
export const cameraPermission = { status: "granted" };

const refreshPermission = jest.fn();

export function useCameraPermissions() {
  return [
    { ...cameraPermission, granted: cameraPermission.status === "granted" },
    refreshPermission,
    refreshPermission,
  ];
}

export function CameraView({ ref, onCameraReady }) {
  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => ({
      uri: "file:///cache/shot.jpg",
      width: 4032,
      height: 3024,
    }),
  }));
  const reportReady = useEffectEvent(onCameraReady);
  useEffect(() => {
    setTimeout(() => reportReady());
  }, []);
  return null;
}
