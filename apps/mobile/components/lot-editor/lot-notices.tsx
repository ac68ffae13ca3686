import type { ReactNode } from "react";
import { View } from "react-native";

import type { CatalogText, Lot } from "@lotwright/core/entities/lot";
import { AiTextCard } from "@/components/describing/ai-text-card";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { updateLot } from "@/lib/catalog/lot-actions";
import { useWritePermission } from "@/lib/session/hooks";

import { useDescribeLot } from "./use-describe-lot";

function SuggestionCard({
  lot,
  suggestion,
}: {
  lot: Lot;
  suggestion: CatalogText;
}): ReactNode {
  return (
    <AiTextCard
      lot={lot}
      text={suggestion}
      label={lot.isAiSample ? "Sample suggestion" : "AI suggestion"}
    >
      <View className="flex-row gap-2">
        <Button
          label="Use this text"
          onPress={() => updateLot(lot, { ...suggestion, aiSuggestion: null })}
        />
        <Button
          variant="ghost"
          label="Keep mine"
          onPress={() => updateLot(lot, { aiSuggestion: null })}
        />
      </View>
    </AiTextCard>
  );
}

export function LotNotices({ lot }: { lot: Lot }): ReactNode {
  const canEdit = useWritePermission("lot.edit", lot.auctionId);
  const { describeLot } = useDescribeLot(lot);

  return (
    <>
      {lot.renumberedFrom !== null && (
        <Notice
          tone="warning"
          icon="tag"
          message={`Was ${lot.renumberedFrom}. A colleague took that number first, so check the tag on the item.`}
          action={{
            label: "Dismiss",
            onPress: () => updateLot(lot, { renumberedFrom: null }),
          }}
        />
      )}
      {canEdit && lot.aiError !== null && !lot.isApproved && (
        <Notice
          tone="danger"
          icon="circle-alert"
          message={lot.aiError}
          action={{ label: "Retry", onPress: describeLot }}
        />
      )}
      {canEdit && lot.aiSuggestion && (
        <SuggestionCard lot={lot} suggestion={lot.aiSuggestion} />
      )}
    </>
  );
}
