import type { ReactNode } from "react";
import { View } from "react-native";

import type { SavedLot, Snapshot } from "@lotwright/core/entities/library";
import {
  LOT_FIELD_CODECS,
  type LotInputName,
  parseFieldText,
} from "@/components/lot-editor/lot-field-codecs";
import {
  AutosaveField,
  type AutosaveFieldProps,
} from "@/components/ui/autosave-field";
import { useCurrency } from "@/lib/session/hooks";
import { getEngine } from "@/lib/session/workspace";

export function SavedLotFields({
  savedLot,
}: {
  savedLot: SavedLot;
}): ReactNode {
  const currency = useCurrency();

  function bindField(
    name: LotInputName & keyof Snapshot,
  ): Omit<AutosaveFieldProps, "label"> {
    const { inputMode, saveOn, formatValue } = LOT_FIELD_CODECS[name];
    const value = savedLot[name];
    return {
      inputMode,
      saveOn,
      revalidationKey: savedLot,
      savedText: value === null ? "" : formatValue(value, currency),
      saveText(text) {
        const { patch, errorMessage } = parseFieldText(savedLot, name, text);
        if (patch)
          void getEngine().mutations.updateRow("savedLot", savedLot.id, patch);
        return errorMessage;
      },
    };
  }

  return (
    <>
      <AutosaveField
        multiline
        label="Title"
        submitBehavior="blurAndSubmit"
        autoCapitalize="words"
        style={{ minHeight: 44 }}
        {...bindField("title")}
      />
      <AutosaveField
        multiline
        label="Description"
        {...bindField("description")}
      />
      <View className="flex-row gap-2">
        <AutosaveField
          label="Quantity"
          className="flex-1"
          {...bindField("quantity")}
        />
        <AutosaveField
          label="Starting bid"
          className="flex-1"
          {...bindField("startingBid")}
        />
      </View>
      <View className="flex-row gap-2">
        <AutosaveField
          label="Estimate low"
          className="flex-1"
          {...bindField("estimateLow")}
        />
        <AutosaveField
          label="Estimate high"
          className="flex-1"
          {...bindField("estimateHigh")}
        />
      </View>
      <AutosaveField multiline label="Condition" {...bindField("condition")} />
      <View className="flex-row gap-2">
        <AutosaveField
          label="Dimensions"
          className="flex-1"
          {...bindField("dimensions")}
        />
        <AutosaveField
          label="Barcode"
          autoCapitalize="none"
          autoCorrect={false}
          className="flex-1"
          {...bindField("barcode")}
        />
      </View>
    </>
  );
}
