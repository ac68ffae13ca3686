import type {
  ImportJob,
  ImportType,
} from "@lotwright/core/entities/import-job";
import { formatCount } from "@lotwright/core/text";
import type { Tone } from "@/components/ui/badge";
import type { IconName } from "@/components/ui/icon";

export const IMPORT_TYPE_LABELS: Record<
  ImportType,
  { icon: IconName; title: string; detail: string }
> = {
  auction: {
    icon: "gavel",
    title: "Auction",
    detail: "Lots, consigners and photos",
  },
  pickList: {
    icon: "clipboard-list",
    title: "Pick list",
    detail: "Which bidder collects each lot",
  },
  unsold: {
    icon: "receipt-text",
    title: "Unsold results",
    detail: "What sold, for how much, and what did not",
  },
};

export function describeImportStatus({ status, counts }: ImportJob): {
  icon: IconName;
  tone: Tone;
  title: string;
} {
  if (status === "failed")
    return {
      icon: "circle-alert",
      tone: "danger",
      title: "Nothing was imported",
    };
  if (status !== "done")
    return { icon: "hourglass", tone: "info", title: "Importing" };
  return counts.errors > 0
    ? {
        icon: "triangle-alert",
        tone: "warning",
        title: `Imported with ${formatCount(counts.errors, "problem")}`,
      }
    : { icon: "check", tone: "success", title: "Import complete" };
}
