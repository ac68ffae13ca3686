import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { addDraftFiles } from "@/lib/bulk-upload/upload-draft";
import { useFileDrop } from "@/lib/device/use-file-drop";

/** Adds files dropped anywhere on the screen to the auction's bulk upload. */
export function PhotoDropZone({ auctionId }: { auctionId: string }): ReactNode {
  const navigation = useNavigation();
  const isDragging = useFileDrop(files => {
    addDraftFiles(auctionId, files);
    navigation.navigate("BulkUpload", { auctionId });
  });
  if (!isDragging) return null;

  return (
    <View className="pointer-events-none absolute inset-3 rounded-3xl border-2 border-primary border-dashed bg-card opacity-95">
      <EmptyState icon="image-up" title="Drop photos to sort them into lots" />
    </View>
  );
}
