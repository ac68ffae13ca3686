import {
  CommonActions,
  type StaticScreenProps,
  useNavigation,
} from "@react-navigation/native";
import type { ReactNode } from "react";

import { CropEditor } from "@/components/crop-editor/crop-editor";
import { UnavailableScreen } from "@/components/layout/unavailable-screen";
import { LibraryGate } from "@/components/library/library-gate";
import { deletePhotos, savePhotoEdits } from "@/lib/catalog/photo-actions";
import { reorderSavedPhoto } from "@/lib/library/saved-photo-actions";
import { useRows } from "@/lib/sync/hooks";

export function SavedPhotoEditorScreen({
  route,
}: StaticScreenProps<{ savedLotId: string; photoId: string }>): ReactNode {
  const { savedLotId, photoId } = route.params;
  const navigation = useNavigation();
  const photos = useRows("savedPhoto", "savedLotId", savedLotId);
  const photo = photos.find(({ id }) => id === photoId);

  return (
    <LibraryGate>
      {photo ? (
        <CropEditor
          image={photo}
          group={{ label: "Saved lot", images: photos }}
          onSelect={id =>
            navigation.dispatch(CommonActions.setParams({ photoId: id }))
          }
          onSave={edits => savePhotoEdits(edits, "savedPhoto")}
          onSetCover={id => reorderSavedPhoto(savedLotId, id, 0)}
          onDelete={id => deletePhotos([id], "savedPhoto")}
          onClose={() => navigation.goBack()}
        />
      ) : (
        <UnavailableScreen reason="notFound" />
      )}
    </LibraryGate>
  );
}
