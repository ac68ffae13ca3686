import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { getPermissionHelp } from "@/lib/device/permission-help";

type CameraUnavailableProps = {
  status: "denied" | "absent";
  children: ReactNode;
};

/** Explains why there is no viewfinder. `children` are the ways to go on without one. */
export function CameraUnavailable({
  status,
  children,
}: CameraUnavailableProps): ReactNode {
  if (status === "absent") {
    return (
      <EmptyState
        icon="camera-off"
        title="No camera found"
        message="Check that no other app is using it. In a browser, the camera needs an https address."
      >
        {children}
      </EmptyState>
    );
  }

  const { instructions, openSettings } = getPermissionHelp("camera");
  return (
    <EmptyState
      icon="camera-off"
      title="Camera access is off"
      message={instructions}
    >
      {children}
      {openSettings && (
        <Button icon="settings" label="Open Settings" onPress={openSettings} />
      )}
    </EmptyState>
  );
}
