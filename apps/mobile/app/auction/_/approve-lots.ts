import { getReviewStatus } from "@lotwright/core/describing";
import type { Lot } from "@lotwright/core/entities/lot";
import { formatCount } from "@lotwright/core/text";
import { requestChoice } from "@/components/ui/choice-dialog";
import { canApproveLot, setLotsField } from "@/lib/catalog/bulk-lot-actions";
import { showToast } from "@/lib/toast";

function isFlagged(lot: Lot): boolean {
  return getReviewStatus(lot) === "checkWording";
}

/** Approves the `lots` that have a title, asking first about flagged wording. */
export async function approveLots(lots: Lot[]): Promise<void> {
  const flaggedCount = lots.filter(isFlagged).length;
  const hasUnflaggedLots = flaggedCount < lots.length;
  const includesFlagged =
    flaggedCount > 0 &&
    (await requestChoice({
      title: "Approve unchecked wording?",
      message: `In ${formatCount(flaggedCount, "lot")}, the AI made a claim that no one stated.`,
      choices: [
        {
          value: false,
          label: hasUnflaggedLots ? "Approve only the others" : "Check first",
        },
        {
          value: true,
          label: hasUnflaggedLots ? "Approve all" : "Approve anyway",
        },
      ],
    }));
  if (includesFlagged === null) return;

  const approvedLots = lots.filter(
    lot => canApproveLot(lot) && (includesFlagged || !isFlagged(lot)),
  );
  const untitledCount = lots.filter(lot => !canApproveLot(lot)).length;
  if (approvedLots.length === 0) {
    if (untitledCount > 0)
      showToast({ message: "A lot needs a title before it can be approved." });
    return;
  }
  const skippedSuffix =
    untitledCount > 0 ? `, ${untitledCount} without a title skipped` : "";
  setLotsField(
    approvedLots,
    "isApproved",
    true,
    `${formatCount(approvedLots.length, "lot")} approved${skippedSuffix}`,
  );
}
