import { type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";

import { IDENTITY_EDIT, type PhotoEdit } from "@lotwright/core/photo-geometry";
import { BlackScreen } from "@/components/layout/screen";
import { EditedImage } from "@/components/photos/edited-image";
import { Button, IconButton } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ShortcutList } from "@/components/ui/shortcut-list";
import { Text } from "@/components/ui/text";
import { useShortcuts } from "@/lib/device/use-shortcuts";
import { hasKnownSize, type ImageEdit } from "@/lib/photos/editable-image";
import { useLayout } from "@/lib/theme/use-layout";
import { useToastPlacement } from "@/lib/toast";

import { CROP_SHORTCUT_KEYS, getEditShortcuts } from "./crop-shortcuts";
import { CropStage } from "./crop-stage";
import { CropTools } from "./crop-tools";
import { Filmstrip, type FilmstripProps } from "./filmstrip";
import { useCropCommands } from "./use-crop-commands";

type CropEditorProps = FilmstripProps & {
  /** Called on Done, on leaving an edited image, and by "Apply to all". */
  onSave: (edits: ImageEdit[]) => void;
  onSetCover: (imageId: string) => void;
  onDelete: (imageId: string) => void;
  onClose: () => void;
};

/** A full-window editor for any list of images. It stores nothing itself. */
export function CropEditor({
  onSave,
  onSetCover,
  onDelete,
  onClose,
  ...filmstripProps
}: CropEditorProps): ReactNode {
  const { image, group, previousGroup, nextGroup, onSelect } = filmstripProps;
  const { images } = group;
  const isDesktop = useLayout() === "desktop";
  const commands = useCropCommands(image, images, onSave);
  // Any further edit ends the comparison.
  const [comparedEdit, setComparedEdit] = useState<PhotoEdit | null>(null);
  const isComparing = comparedEdit === commands.history.present;

  const index = images.findIndex(({ id }) => id === image.id);
  const previousImage = images[index - 1] ?? previousGroup?.images.at(-1);
  const nextImage = images[index + 1] ?? nextGroup?.images[0];

  function setIsComparing(shouldCompare: boolean): void {
    setComparedEdit(shouldCompare ? commands.history.present : null);
  }

  function saveAndClose(): void {
    commands.saveDraft();
    onClose();
  }

  function discardAndClose(): void {
    commands.discardDraft();
    onClose();
  }

  function deleteImage(): void {
    const adjacentImage =
      images[index + 1] ?? images[index - 1] ?? nextImage ?? previousImage;
    commands.discardDraft();
    if (adjacentImage) onSelect(adjacentImage.id);
    else onClose();
    onDelete(image.id);
  }

  useToastPlacement("belowHeader");
  useShortcuts({
    ...getEditShortcuts(commands),
    o: () => setIsComparing(!isComparing),
    c: () => onSetCover(image.id),
    p: previousImage && (() => onSelect(previousImage.id)),
    n: nextImage && (() => onSelect(nextImage.id)),
    Delete: deleteImage,
    Backspace: deleteImage,
    Enter: saveAndClose,
    Escape: discardAndClose,
  });

  const tools = (
    <CropTools
      commands={commands}
      isCover={index === 0}
      hasOtherImages={images.length > 1}
      onCompare={setIsComparing}
      onSetCover={() => onSetCover(image.id)}
      onDelete={deleteImage}
    />
  );

  return (
    <BlackScreen>
      <View className="flex-row items-center gap-2 px-4 pt-4 desktop:border-line desktop:border-b desktop:pb-4">
        <IconButton icon="x" label="Cancel" onPress={discardAndClose} />
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          className="flex-1 text-center tabular-nums"
        >
          {`${group.label} · ${index + 1} of ${images.length}`}
        </Text>
        <Button variant="primary" label="Done" onPress={saveAndClose} />
      </View>
      <View className="flex-1 flex-row">
        <View className="flex-1">
          {hasKnownSize(image) ? (
            <CropStage
              key={image.id}
              image={image}
              commands={commands}
              isComparing={isComparing}
            />
          ) : (
            <EmptyState
              icon="cloud-upload"
              title="Waiting for upload"
              message="This device cannot open this kind of photo. You can crop it once it has uploaded."
            />
          )}
          {!isDesktop && <View className="px-4 pt-2">{tools}</View>}
          <Filmstrip
            {...filmstripProps}
            image={{ ...image, ...commands.history.present }}
          />
        </View>
        {isDesktop && (
          <ScrollView
            className="w-80 grow-0 border-line border-l"
            contentContainerClassName="gap-5 p-5"
          >
            {tools}
            <ShortcutList keysByDescription={CROP_SHORTCUT_KEYS} />
          </ScrollView>
        )}
      </View>
      {nextImage && (
        // Loads the next image ahead, so that it opens sharp.
        <View className="absolute size-px opacity-0">
          <EditedImage
            image={{ ...nextImage, ...IDENTITY_EDIT }}
            size="screen"
          />
        </View>
      )}
    </BlackScreen>
  );
}
