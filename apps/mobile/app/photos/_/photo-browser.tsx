import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useCallback, useState } from "react";

import type { Photo } from "@lotwright/core/entities/photo";
import { Screen } from "@/components/layout/screen";
import { ScreenHeader } from "@/components/layout/screen-header";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { useAutoCropBatch } from "@/lib/catalog/auto-crop-batch";
import { usePhotoGroups } from "@/lib/catalog/use-photo-groups";
import { useBackButton } from "@/lib/device/use-back-button";
import { useShortcuts } from "@/lib/device/use-shortcuts";
import { useWritePermission } from "@/lib/session/hooks";

import { AutoCropBar } from "./auto-crop-bar";
import { PhotoGrid } from "./photo-grid";
import { SelectionBar } from "./selection-bar";

/** Selects all of `photos`, or deselects them if all are selected. */
function toggleSelection(
  selectedIds: ReadonlySet<string>,
  photos: readonly Photo[],
): Set<string> {
  const nextIds = new Set(selectedIds);
  const areAllSelected = photos.every(photo => selectedIds.has(photo.id));
  for (const { id } of photos) {
    if (areAllSelected) nextIds.delete(id);
    else nextIds.add(id);
  }
  return nextIds;
}

export function PhotoBrowser({ auctionId }: { auctionId: string }): ReactNode {
  const navigation = useNavigation();
  const groups = usePhotoGroups(auctionId);
  const canEdit = useWritePermission("photo.edit", auctionId);
  const isAutoCropping = useAutoCropBatch(state => state.progress !== null);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(
    new Set(),
  );
  const allPhotos = groups.flatMap(group => group.photos);
  const selectedPhotos = allPhotos.filter(photo => selectedIds.has(photo.id));
  const hasSelection = selectedPhotos.length > 0;

  const clearSelection = (): void => setSelectedIds(new Set());
  const selectAll = (): void =>
    setSelectedIds(new Set(allPhotos.map(photo => photo.id)));

  // Stable callbacks keep one photo's change from rendering every lot again.
  const togglePhotos = useCallback(
    (photos: readonly Photo[]) =>
      setSelectedIds(ids => toggleSelection(ids, photos)),
    [],
  );
  const handlePhotoPress = useCallback(
    (photo: Photo) => {
      if (hasSelection) togglePhotos([photo]);
      else navigation.navigate("PhotoEditor", { auctionId, photoId: photo.id });
    },
    [auctionId, hasSelection, navigation, togglePhotos],
  );

  useShortcuts({
    "mod+a": canEdit ? selectAll : undefined,
    Escape: clearSelection,
  });
  useBackButton(hasSelection ? clearSelection : null);

  return (
    <Screen>
      <ScreenHeader
        title={
          hasSelection
            ? `${selectedPhotos.length} of ${allPhotos.length} selected`
            : "Photos"
        }
      >
        {canEdit && allPhotos.length > 0 && (
          <Button
            label={hasSelection ? "Clear" : "Select all"}
            onPress={hasSelection ? clearSelection : selectAll}
          />
        )}
      </ScreenHeader>
      {allPhotos.length === 0 ? (
        <EmptyState
          icon="images"
          title="No photos yet"
          message="Every photo in this auction shows here, grouped by lot."
        >
          {canEdit && (
            <Button
              variant="primary"
              icon="camera"
              label="Take photos"
              onPress={() => navigation.navigate("Camera", { auctionId })}
            />
          )}
        </EmptyState>
      ) : (
        <PhotoGrid
          groups={groups}
          canEdit={canEdit}
          selectedIds={selectedIds}
          onToggle={togglePhotos}
          onPress={handlePhotoPress}
        />
      )}
      <AutoCropBar />
      {hasSelection && !isAutoCropping && (
        <SelectionBar
          auctionId={auctionId}
          photos={selectedPhotos}
          onClear={clearSelection}
        />
      )}
    </Screen>
  );
}
