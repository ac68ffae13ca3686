import { useEffect, useEffectEvent, useState } from "react";

import {
  type DisplaySize,
  getDeviceRendition,
  getRenditionKey,
} from "./device-renditions";
import type { EditableImage } from "./editable-image";

/** A null `uri` means that the device has no copy to render from. */
type RenditionResult = { key: string; imageId: string; uri: string | null };

/** Renders `image` if `isEnabled`. The result stays available once it is disabled. */
export function useDeviceRendition(
  image: EditableImage,
  size: DisplaySize,
  isEnabled: boolean,
): RenditionResult | undefined {
  const [result, setResult] = useState<RenditionResult>();
  const currentKey = getRenditionKey(image, size);

  const acceptResult = useEffectEvent((key: string, uri: string | null) => {
    if (key === currentKey) setResult({ key, imageId: image.id, uri });
  });
  const startRender = useEffectEvent(
    (key: string, storageKey: string | null) => {
      getDeviceRendition({ ...image, storageKey }, size).then(
        ({ uri }) => acceptResult(key, uri),
        () => acceptResult(key, null),
      );
    },
  );

  useEffect(() => {
    if (isEnabled) startRender(currentKey, image.storageKey);
  }, [currentKey, image.storageKey, isEnabled]);

  // The previous edit stands in while the next one renders.
  const isPlaceholder = isEnabled && result?.imageId === image.id;
  return result?.key === currentKey || isPlaceholder ? result : undefined;
}
