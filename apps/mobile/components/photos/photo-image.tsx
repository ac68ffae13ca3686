import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { mergeClasses } from "@/lib/class-names";
import type { EditableImage } from "@/lib/photos/editable-image";

import { EditedImage, type EditedImageOptions } from "./edited-image";

type PhotoImageProps = EditedImageOptions & {
  photo: EditableImage | undefined;
  className?: string;
  children?: ReactNode;
};

/** A rounded frame with the photo, uploaded or not. `children` are laid over it. */
export function PhotoImage({
  photo,
  className,
  children,
  ...displayProps
}: PhotoImageProps): ReactNode {
  return (
    <View
      className={mergeClasses(
        "items-center justify-center overflow-hidden rounded-xl bg-neutral",
        className,
      )}
    >
      {photo ? (
        <EditedImage image={photo} {...displayProps} />
      ) : (
        <Icon name="image" className="text-muted" />
      )}
      {children}
    </View>
  );
}
