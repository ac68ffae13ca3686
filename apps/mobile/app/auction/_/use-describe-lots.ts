import { listProtectedFields } from "@lotwright/core/authorship";
import { isDescriptionPending, type Lot } from "@lotwright/core/entities/lot";
import { formatCount } from "@lotwright/core/text";
import { requestChoice } from "@/components/ui/choice-dialog";
import { NEEDS_CONNECTION_MESSAGE } from "@/lib/api/errors";
import { useOnlineCommand } from "@/lib/api/use-online-command";
import { hasPhotos } from "@/lib/catalog/lot-filters";
import { getEngine } from "@/lib/session/workspace";
import { useIsOnline } from "@/lib/sync/hooks";
import { showToast } from "@/lib/toast";

/** Resolves to whether the model may replace people's text, or null to cancel. */
async function requestOverwriteChoice(lots: Lot[]): Promise<boolean | null> {
  const editedCount = lots.filter(
    lot => listProtectedFields(lot).length > 0,
  ).length;
  if (editedCount === 0) return false;
  return requestChoice({
    title: `Describe ${formatCount(lots.length, "lot")}?`,
    message: `Someone wrote or approved text in ${formatCount(editedCount, "lot")}.`,
    choices: [
      { value: false, label: "Keep it and fill the rest" },
      { value: true, label: "Replace it" },
    ],
  });
}

/** Queues lots as a batch, asking once about edited text. */
export function useDescribeLots(
  auctionId: string,
  onQueued?: (lotCount: number, undoBatch: () => void) => void,
): {
  describeLots: (lots: readonly Lot[]) => Promise<void>;
  isRequesting: boolean;
} {
  const isOnline = useIsOnline();
  const command = useOnlineCommand(
    (api, input: { lotIds: string[]; overwrite: boolean }) =>
      api.describing.describeAll({ id: auctionId, ...input }),
  );

  const undoCommand = useOnlineCommand(
    (api, { lots, baseVersion }: { lots: Lot[]; baseVersion: number }) =>
      api.describing.undoBatch({
        id: auctionId,
        baseVersion,
        lotIds: lots.map(lot => lot.id),
        approvedLotIds: lots.filter(lot => lot.isApproved).map(lot => lot.id),
      }),
  );

  async function describeLots(candidateLots: readonly Lot[]): Promise<void> {
    if (!isOnline)
      return showToast({ message: NEEDS_CONNECTION_MESSAGE, isError: true });
    const lots = candidateLots.filter(
      lot => hasPhotos(lot, getEngine().replica) && !isDescriptionPending(lot),
    );
    if (lots.length === 0)
      return showToast({
        message: "No lots with photos are left to describe.",
      });

    const overwrite = await requestOverwriteChoice(lots);
    if (overwrite !== null)
      command.mutate(
        { lotIds: lots.map(lot => lot.id), overwrite },
        {
          onSuccess: ({ baseVersion }) =>
            onQueued?.(lots.length, () =>
              undoCommand.mutate({ lots, baseVersion }),
            ),
        },
      );
  }

  return { describeLots, isRequesting: command.isPending };
}
