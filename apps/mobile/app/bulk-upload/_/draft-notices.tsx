import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { groupItems } from "@lotwright/core/collections";
import { formatCount } from "@lotwright/core/text";
import { Notice } from "@/components/ui/notice";
import type { UploadDraft } from "@/lib/bulk-upload/upload-draft";
import { useIsOnline } from "@/lib/sync/hooks";

const MAX_LISTED_NAMES = 8;

type DraftNoticesProps = {
  draft: UploadDraft;
  duplicateIds: ReadonlySet<string>;
};

function formatNames(names: readonly string[]): string {
  const listedNames = names.slice(0, MAX_LISTED_NAMES).join(", ");
  const omittedCount = names.length - MAX_LISTED_NAMES;
  return omittedCount > 0
    ? `${listedNames} and ${omittedCount} more`
    : listedNames;
}

function formatRejectedFiles(
  files: readonly { name: string; reason: string }[],
): string {
  return [...groupItems(files, file => file.reason)]
    .map(
      ([reason, group]) =>
        `${formatNames(group.map(file => file.name))} (${reason})`,
    )
    .join("; ");
}

export function DraftNotices({
  draft,
  duplicateIds,
}: DraftNoticesProps): ReactNode {
  const { scanner } = draft;
  const isOnline = useIsOnline();
  const { rejectedFiles, adjustments } = useStore(draft.store);
  const uncheckedCount = useStore(
    scanner.store,
    state => state.uncheckedPhotos.length,
  );
  const isRetained = (photoId: string): boolean =>
    !adjustments[photoId]?.isRemoved;
  const undecodablePhotos = useStore(
    scanner.store,
    state => state.undecodablePhotos,
  ).filter(photo => isRetained(photo.id));
  const retainedDuplicateIds = [...duplicateIds].filter(isRetained);

  useEffect(() => {
    if (isOnline) scanner.retryUncheckedPhotos();
  }, [isOnline, scanner]);

  return (
    <View>
      {rejectedFiles.length > 0 && (
        <Notice
          tone="danger"
          icon="file-x"
          message={`Left out: ${formatRejectedFiles(rejectedFiles)}`}
          action={{
            label: "Dismiss",
            onPress: () => draft.store.setState({ rejectedFiles: [] }),
          }}
          className="mb-2"
        />
      )}
      {undecodablePhotos.length > 0 && (
        <Notice
          tone="danger"
          icon="image-off"
          message={`Could not be opened, and may be damaged: ${formatNames(undecodablePhotos.map(photo => photo.name))}`}
          action={{
            label: "Remove",
            onPress: () =>
              draft.adjustPhotos(
                undecodablePhotos.map(photo => photo.id),
                { isRemoved: true },
              ),
          }}
          className="mb-2"
        />
      )}
      {retainedDuplicateIds.length > 0 && (
        <Notice
          tone="warning"
          icon="copy"
          message={`${formatCount(retainedDuplicateIds.length, "photo is", "photos are")} already in this auction`}
          action={{
            label: "Leave out",
            onPress: () =>
              draft.adjustPhotos(retainedDuplicateIds, { isRemoved: true }),
          }}
          className="mb-2"
        />
      )}
      {uncheckedCount > 0 && (
        <Notice
          tone="warning"
          icon="cloud-off"
          message={
            isOnline
              ? `${formatCount(uncheckedCount, "photo")} could not be checked for lot cards`
              : "Cards without a QR code are read when you are back online"
          }
          action={
            isOnline
              ? {
                  label: "Retry",
                  onPress: () => scanner.retryUncheckedPhotos(),
                }
              : undefined
          }
          className="mb-2"
        />
      )}
    </View>
  );
}
