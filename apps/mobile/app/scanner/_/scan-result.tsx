import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";

import type { Lot } from "@lotwright/core/entities/lot";
import { Badge } from "@/components/ui/badge";
import { Button, IconButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useIdempotentCommand } from "@/lib/api/use-idempotent-command";
import { showToast } from "@/lib/toast";

import { ExistingLotNotice } from "./existing-lot-notice";
import { LotPickerDialog } from "./lot-picker-dialog";
import { applyScanToLot, createScannedLot } from "./scan-actions";
import { MatchDetails, NoMatchDetails } from "./scan-details";
import type { Scan } from "./use-scan";

const BARCODE_TYPE_LABELS = {
  isbn: "ISBN",
  upc: "UPC",
  ean: "EAN",
  custom: "Inventory",
};

type ScanResultProps = {
  auctionId: string;
  /** The lot that the scanner was opened from. */
  lot: Lot | undefined;
  scan: Scan;
  onRetry: () => void;
  onComplete: () => void;
  onDismiss: () => void;
};

export function ScanResult({
  auctionId,
  lot,
  scan,
  onRetry,
  onComplete,
  onDismiss,
}: ScanResultProps): ReactNode {
  const { barcode, status } = scan;
  const navigation = useNavigation();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const copyCommand = useIdempotentCommand(
    "copySavedLots",
    api => api.savedLot.copy,
  );
  const items = scan.item ? [scan.item, ...scan.alternatives] : [];
  const item = items[selectedIndex];
  const isLoading = status === "loading";
  const isCodeSaved = !isLoading && !item && lot?.barcode === barcode.code;

  async function applyToLot(targetLot: Lot): Promise<void> {
    setIsPickerOpen(false);
    if (!(await applyScanToLot(targetLot, barcode, item))) return;
    if (lot) navigation.goBack();
    else onComplete();
  }

  function finishCopy({ items: [newLot] }: { items: Lot[] }): void {
    showToast({ message: `Lot ${newLot?.lotNumber} added from your library` });
    onComplete();
  }

  function createNewLot(): void {
    if (item?.source === "savedLot" && item.id) {
      copyCommand.mutate(
        { auctionId, savedLotIds: [item.id] },
        { onSuccess: finishCopy },
      );
    } else {
      void createScannedLot(auctionId, barcode, item);
      onComplete();
    }
  }

  return (
    <Card role="region" aria-label="Scan result" className="shrink">
      <View className="flex-row items-center gap-2 pt-1 pr-1 pl-4">
        <Badge tone="info" label={BARCODE_TYPE_LABELS[barcode.type]} />
        <Text variant="label" numberOfLines={1} className="flex-1 tabular-nums">
          {barcode.code}
        </Text>
        {(status === "unavailable" || status === "offline") && (
          <IconButton
            variant="ghost"
            icon="refresh-cw"
            label="Retry"
            onPress={onRetry}
          />
        )}
        <IconButton
          variant="ghost"
          icon="x"
          label="Scan another"
          onPress={onDismiss}
        />
      </View>
      <ScrollView
        aria-live="polite"
        className="grow-0"
        contentContainerClassName="gap-1 px-4"
      >
        <ExistingLotNotice
          auctionId={auctionId}
          code={barcode.code}
          excludedLotId={lot?.id}
        />
        {item ? (
          <MatchDetails
            items={items}
            selectedItem={item}
            onSelect={setSelectedIndex}
          />
        ) : (
          <NoMatchDetails
            scan={scan}
            savedLotNumber={isCodeSaved ? lot?.lotNumber : undefined}
          />
        )}
      </ScrollView>
      <View className="flex-row gap-2 p-4">
        {isCodeSaved ? (
          <Button
            variant="primary"
            label="Done"
            onPress={() => navigation.goBack()}
            className="flex-1"
          />
        ) : (
          <>
            <Button
              variant={lot ? "primary" : "tint"}
              label="Apply to lot"
              disabled={isLoading}
              onPress={() => (lot ? applyToLot(lot) : setIsPickerOpen(true))}
              className="flex-1"
            />
            <Button
              variant={lot ? "tint" : "primary"}
              label="New lot"
              disabled={isLoading}
              isLoading={copyCommand.isPending}
              onPress={createNewLot}
              className="flex-1"
            />
          </>
        )}
      </View>
      {isPickerOpen && (
        <LotPickerDialog
          auctionId={auctionId}
          onSelect={applyToLot}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}
