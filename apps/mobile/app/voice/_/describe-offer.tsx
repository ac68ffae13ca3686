import type { ReactNode } from "react";

import { formatCount } from "@lotwright/core/text";
import { Notice } from "@/components/ui/notice";
import { useOnlineCommand } from "@/lib/api/use-online-command";
import { getEngine } from "@/lib/session/workspace";
import { showToast } from "@/lib/toast";

type DescribeOfferProps = { lotIds: string[]; onQueued: () => void };

/** Offers AI descriptions for those of `lotIds` that have photos. */
export function DescribeOffer({
  lotIds,
  onQueued,
}: DescribeOfferProps): ReactNode {
  const engine = getEngine();
  const photos = lotIds.flatMap(lotId =>
    engine.replica.listRows("photo", "lotId", lotId),
  );
  const photographedIds = new Set(photos.map(photo => photo.lotId));

  const command = useOnlineCommand(async api => {
    await engine.flushOutbox(upload =>
      photos.some(photo => photo.id === upload.entityId),
    );
    for (const id of photographedIds) await api.describing.describeLot({ id });
    showToast({
      message: `Describing ${formatCount(photographedIds.size, "lot")}`,
    });
    onQueued();
  });
  if (photographedIds.size === 0) return null;

  return (
    <Notice
      tone="info"
      icon="sparkles"
      message={`${formatCount(photographedIds.size, "confirmed lot has", "confirmed lots have")} photos. AI can add to what you said.`}
      action={
        command.isPending
          ? undefined
          : { label: "Describe", onPress: () => command.mutate() }
      }
    />
  );
}
