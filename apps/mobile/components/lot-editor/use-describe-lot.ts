import { listProtectedFields } from "@lotwright/core/authorship";
import { AI_TEXT_FIELDS, type Lot } from "@lotwright/core/entities/lot";
import { requestChoice } from "@/components/ui/choice-dialog";
import { useOnlineCommand } from "@/lib/api/use-online-command";
import { getEngine } from "@/lib/session/workspace";

/** Resolves to whether the model may replace a person's text, or null to cancel. */
async function requestOverwriteChoice(lot: Lot): Promise<boolean | null> {
  const userFields = listProtectedFields(lot);
  if (userFields.length === 0) return false;

  const hasFieldToFill = userFields.length < AI_TEXT_FIELDS.length;
  return requestChoice({
    title: "Replace the edited text?",
    message: `Someone ${lot.isApproved ? "approved" : "wrote"} this lot's ${userFields.join(" and ")}.`,
    choices: [
      {
        value: false,
        label: hasFieldToFill
          ? "Keep mine and fill the rest"
          : "Keep mine and suggest",
      },
      { value: true, label: "Replace" },
    ],
  });
}

export function useDescribeLot(
  lot: Lot,
  { hint, onQueued }: { hint?: string; onQueued?: () => void } = {},
): {
  describeLot: () => Promise<void>;
  isRequesting: boolean;
} {
  const command = useOnlineCommand(async (api, overwrite: boolean) => {
    const engine = getEngine();
    await engine.flushOutbox(
      upload =>
        engine.replica.findRow("photo", upload.entityId)?.lotId === lot.id,
    );
    const queuedLot = await api.describing.describeLot({
      id: lot.id,
      overwrite,
      hint,
    });
    engine.replica.applyUpdate({
      records: [{ entity: "lot", row: queuedLot }],
    });
  });

  async function describeLot(): Promise<void> {
    const overwrite = await requestOverwriteChoice(lot);
    if (overwrite !== null) command.mutate(overwrite, { onSuccess: onQueued });
  }

  return { describeLot, isRequesting: command.isPending };
}
