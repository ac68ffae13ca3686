import { type ReactNode, useEffect, useRef, useState } from "react";
import { Pressable, View } from "react-native";

import type {
  CameraState,
  ViewfinderHandle,
} from "@/components/camera/viewfinder-props";
import { BlackScreen } from "@/components/layout/screen";
import { PhotoOverflowDialog } from "@/components/photos/photo-overflow-dialog";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { playHapticTick } from "@/lib/device/haptics";
import type { LocalPhoto } from "@/lib/device/local-photo";
import { pickPhotos } from "@/lib/device/pick-photos";
import { useShortcuts } from "@/lib/device/use-shortcuts";

import { CameraHeader } from "./camera-header";
import { CameraPreview } from "./camera-preview";
import { CaptureSession } from "./capture-session";
import { RecentShots } from "./recent-shots";
import { useCameraMarkers } from "./use-camera-markers";
import { useCaptureTarget } from "./use-capture-target";

export function CaptureView({
  auctionId,
  lotId,
}: {
  auctionId: string;
  lotId?: string;
}): ReactNode {
  const [session] = useState(() => new CaptureSession(auctionId, lotId));
  useEffect(() => () => void session.finishShooting(), [session]);
  const target = useCaptureTarget(session);
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [cameraState, setCameraState] = useState<CameraState>({
    status: "starting",
  });
  const [unsavedShotCount, setUnsavedShotCount] = useState(0);
  const [shouldShowOverflow, setShouldShowOverflow] = useState(false);
  const { barcodeScanning, isReadingCard, readLotCard } = useCameraMarkers(
    session,
    viewfinderRef,
  );
  // A shot taken while a card is being read would go to the previous lot.
  const isCameraReady = cameraState.status === "ready" && !isReadingCard;
  const canAdvance = target.canAdvance || unsavedShotCount > 0;

  async function saveShot(
    shot: LocalPhoto | Promise<LocalPhoto>,
  ): Promise<void> {
    setUnsavedShotCount(count => count + 1);
    await session.addShot(shot);
    setUnsavedShotCount(count => count - 1);
    setShouldShowOverflow(true);
  }

  function takePhoto(): void {
    if (!isCameraReady || !viewfinderRef.current) return;
    playHapticTick();
    void saveShot(viewfinderRef.current.takePhoto());
  }

  async function addPickedPhotos(): Promise<void> {
    await Promise.all((await pickPhotos()).map(saveShot));
  }

  function startNextLot(): void {
    if (!canAdvance) return;
    playHapticTick();
    void session.startNextLot();
  }

  useShortcuts({ Space: takePhoto, Enter: startNextLot });

  return (
    <BlackScreen>
      <CameraHeader
        session={session}
        target={target}
        onPickPhotos={addPickedPhotos}
      />
      <CameraPreview
        viewfinderRef={viewfinderRef}
        cameraState={cameraState}
        onStateChange={setCameraState}
        onPickPhotos={addPickedPhotos}
        barcodeScanning={barcodeScanning}
      >
        <Button
          icon="scan-text"
          label="Lot card"
          isLoading={isReadingCard}
          onPress={readLotCard}
        />
      </CameraPreview>
      <View className="w-full max-w-lg gap-4 self-center p-4 pb-6">
        <RecentShots photos={target.photos} />
        <View className="flex-row items-center gap-2">
          <View className="flex-1 items-start">
            <Button
              size="large"
              icon="undo-2"
              label="Undo"
              disabled={target.photos.length === 0}
              onPress={() => session.undoLastShot()}
            />
          </View>
          <Pressable
            role="button"
            aria-label="Take photo"
            disabled={!isCameraReady}
            onPress={takePhoto}
            className="size-[84px] rounded-full border-4 border-white p-1 active:opacity-70"
          >
            <View
              className={`flex-1 rounded-full ${isCameraReady && unsavedShotCount === 0 ? "bg-white" : "bg-white/40"}`}
            />
          </Pressable>
          <View className="flex-1 items-end">
            <Button
              variant="primary"
              size="large"
              label="Next lot"
              disabled={!canAdvance}
              onPress={startNextLot}
            />
          </View>
        </View>
        <Text variant="caption" className="hidden self-center desktop:flex">
          Space takes a photo · Enter starts the next lot
        </Text>
      </View>
      {shouldShowOverflow && target.lot && (
        <PhotoOverflowDialog
          lot={target.lot}
          onClose={() => setShouldShowOverflow(false)}
          onLotCreated={newLotId => session.startAtLot(newLotId)}
        />
      )}
    </BlackScreen>
  );
}
