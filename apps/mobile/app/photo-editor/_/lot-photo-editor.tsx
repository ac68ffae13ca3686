import { CommonActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { CropEditor } from "@/components/crop-editor/crop-editor";
import type { ImageGroup } from "@/components/crop-editor/filmstrip";
import { UnavailableScreen } from "@/components/layout/unavailable-screen";
import {
  deletePhotos,
  reorderPhoto,
  savePhotoEdits,
} from "@/lib/catalog/photo-actions";
import {
  type PhotoGroup,
  usePhotoGroups,
} from "@/lib/catalog/use-photo-groups";
import { useRow } from "@/lib/sync/hooks";

function createImageGroup(
  group: PhotoGroup | undefined,
): ImageGroup | undefined {
  return group && { label: `Lot ${group.lot.lotNumber}`, images: group.photos };
}

export function LotPhotoEditor({
  auctionId,
  photoId,
}: {
  auctionId: string;
  photoId: string;
}): ReactNode {
  const navigation = useNavigation();
  const photo = useRow("photo", photoId);
  const groups = usePhotoGroups(auctionId);
  const groupIndex = groups.findIndex(({ lot }) => lot.id === photo?.lotId);
  const group = createImageGroup(groups[groupIndex]);
  if (!photo || !group) return <UnavailableScreen reason="notFound" />;

  return (
    <CropEditor
      image={photo}
      group={group}
      previousGroup={createImageGroup(groups[groupIndex - 1])}
      nextGroup={createImageGroup(groups[groupIndex + 1])}
      onSelect={id =>
        navigation.dispatch(CommonActions.setParams({ photoId: id }))
      }
      onSave={savePhotoEdits}
      onSetCover={id => reorderPhoto(photo.lotId, id, 0)}
      onDelete={id => deletePhotos([id])}
      onClose={() => navigation.goBack()}
    />
  );
}
