import {
  type LotPatch,
  listReplacedFields,
} from "@lotwright/core/dictation/lot-patch";
import type { Lot } from "@lotwright/core/entities/lot";
import { formatCount } from "@lotwright/core/text";
import { requestChoice } from "@/components/ui/choice-dialog";
import type { MergeMode } from "@/lib/voice/row-actions";

/** Prompts only if `updates` would overwrite text. Resolves to null on cancel. */
export async function requestMergeMode(
  updates: { lot?: Lot; patch: LotPatch }[],
): Promise<MergeMode | null> {
  const [first, ...others] = updates.flatMap(({ lot, patch }) => {
    const fields = lot ? listReplacedFields(lot, patch) : [];
    return lot && fields.length > 0 ? { lot, fields } : [];
  });
  if (!first) return "append";

  const summary =
    others.length === 0
      ? `Lot ${first.lot.lotNumber} already has its own ${first.fields.join(" and ")}.`
      : `Lot ${first.lot.lotNumber} and ${formatCount(others.length, "other")} already have text.`;
  return requestChoice({
    title: "Replace the text that is there?",
    message: `${summary} If you keep both, a dictated title goes into the description.`,
    choices: [
      { value: "append", label: "Keep both" },
      { value: "replace", label: "Replace" },
    ],
  });
}
