import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { MAX_PHOTO_BYTES } from "@lotwright/core/media";
import { useOnlineCommand } from "@/lib/api/use-online-command";
import { createId } from "@/lib/create-id";
import type { PickedFile } from "@/lib/device/picked-file";
import { preventInterruption } from "@/lib/device/prevent-interruption";
import { getEngine } from "@/lib/session/workspace";

import { type ImportDraft, queueImport, stageImage } from "./import-draft";

type ImportStarter = {
  startImport: () => void;
  isPending: boolean;
  stagedCount: number;
};

/** Uploads the draft's photos and queues the import. A retry skips the photos already staged. */
export function useStartImport(draft: ImportDraft): ImportStarter {
  const navigation = useNavigation();
  const [importId] = useState(createId);
  const [stagedImages] = useState(() => new Set<PickedFile>());
  const [stagedCount, setStagedCount] = useState(0);

  const { mutate, isPending } = useOnlineCommand(async () => {
    const allowInterruption = preventInterruption();
    try {
      for (const image of draft.images) {
        // The job reports an oversized photo as not uploaded.
        if (!stagedImages.has(image) && image.byteCount <= MAX_PHOTO_BYTES)
          await stageImage(importId, image);
        setStagedCount(stagedImages.add(image).size);
      }
      await queueImport(importId, draft);
      getEngine().syncNow();
    } finally {
      allowInterruption();
    }
  });

  function showProgress(): void {
    navigation.dispatch(StackActions.replace("ImportProgress", { importId }));
  }

  return {
    startImport: () => mutate(undefined, { onSuccess: showProgress }),
    isPending,
    stagedCount,
  };
}
