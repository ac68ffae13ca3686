import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";

import type { Lot } from "@lotwright/core/entities/lot";
import { Button } from "@/components/ui/button";
import { useScrollDialogToEnd } from "@/components/ui/dialog-body";
import { SelectField } from "@/components/ui/select-field";
import { Text } from "@/components/ui/text";
import { NEEDS_CONNECTION_MESSAGE } from "@/lib/api/errors";
import { useOnlineCommand } from "@/lib/api/use-online-command";
import { hasPhotos } from "@/lib/catalog/lot-filters";
import { useIsOnline, useReplica } from "@/lib/sync/hooks";

import { AiTextCard } from "./ai-text-card";
import { MODEL_CALL_OPTIONS } from "./model-call-options";

export type InstructionsLevel = "company" | "auction";

const MAX_LOT_OPTIONS = 50;

type InstructionsPreviewProps = {
  level: InstructionsLevel;
  auctionId: string;
  instructions: string;
};

export function InstructionsPreview({
  level,
  auctionId,
  instructions,
}: InstructionsPreviewProps): ReactNode {
  const isOnline = useIsOnline();
  const scrollDialogToEnd = useScrollDialogToEnd();
  const [selectedLotId, setSelectedLotId] = useState<string>();
  const lots = useReplica(
    useShallow(replica =>
      replica
        .listRows("lot", "auctionId", auctionId)
        .filter(lot => hasPhotos(lot, replica))
        .slice(0, MAX_LOT_OPTIONS),
    ),
  );
  const preview = useOnlineCommand((api, { id }: Lot) =>
    api.describing.previewLotText(
      level === "company"
        ? { id, companyInstructions: instructions }
        : { id, auctionInstructions: instructions },
      MODEL_CALL_OPTIONS,
    ),
  );

  const selectedLot = lots.find(lot => lot.id === selectedLotId) ?? lots[0];
  if (!selectedLot)
    return (
      <Text variant="caption">
        Once a lot has photos, you can try the instructions on it here.
      </Text>
    );

  return (
    <>
      <View className="flex-row items-end gap-2">
        <SelectField
          label="Lot to try"
          options={lots.map(lot => ({
            value: lot.id,
            label: `${lot.lotNumber} · ${lot.title || "Untitled lot"}`,
          }))}
          value={selectedLot.id}
          onChange={setSelectedLotId}
          className="flex-1"
        />
        <Button
          icon="sparkles"
          label={isOnline ? "Try on a lot" : NEEDS_CONNECTION_MESSAGE}
          disabled={!isOnline}
          isLoading={preview.isPending}
          onPress={() => preview.mutate(selectedLot)}
        />
      </View>
      {preview.isSuccess && (
        <View onLayout={scrollDialogToEnd}>
          <AiTextCard
            lot={preview.variables}
            text={preview.data}
            label={
              preview.data.isSample
                ? "Sample text, not saved"
                : "Preview, not saved"
            }
          />
        </View>
      )}
    </>
  );
}
