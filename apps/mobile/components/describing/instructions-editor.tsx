import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { TextField } from "@/components/ui/text-field";

import {
  type InstructionsLevel,
  InstructionsPreview,
} from "./instructions-preview";

const STARTERS = {
  Estate:
    "Name the form, material and style. Quote marks and labels exactly. Mention chips, cracks, repairs and wear.",
  "Tools and equipment":
    "Start the title with the brand and model if they are readable. Quote the data plate, list the accessories shown, and say that powered items are untested.",
  Books:
    "Start the title with the book's title and author. Give the binding, and the publisher and year only if they are printed in a photo. Never call a book a first edition.",
  Liquidation:
    "Be brief. Give the brand, model and count. Say whether the packaging looks sealed, opened or missing, and that the lot is sold as is.",
};

const FIELD_TEXTS = {
  auction: {
    label: "AI instructions",
    hint: "The AI follows these for every lot in this auction.",
  },
  company: {
    label: "Company AI instructions",
    hint: "The AI follows these in every auction, before the auction's own.",
  },
};

type InstructionsEditorProps = {
  level: InstructionsLevel;
  /** The auction whose lots "Try on a lot" offers. It must be on this device. */
  auctionId?: string;
  value: string;
  error?: string;
  onChange: (value: string) => void;
};

export function InstructionsEditor({
  level,
  auctionId,
  value,
  error,
  onChange,
}: InstructionsEditorProps): ReactNode {
  return (
    <View className="gap-3">
      <TextField
        multiline
        {...FIELD_TEXTS[level]}
        placeholder="For example: mention condition"
        value={value}
        error={error}
        onChangeText={onChange}
      />
      <View className="flex-row flex-wrap gap-1.5">
        {Object.entries(STARTERS).map(([label, text]) => (
          <Button
            key={label}
            variant="ghost"
            icon="plus"
            label={label}
            disabled={value.includes(text)}
            onPress={() => onChange(`${value.trim()}\n${text}`.trim())}
            className="gap-1 border border-line px-3"
          />
        ))}
      </View>
      {auctionId ? (
        <InstructionsPreview
          level={level}
          auctionId={auctionId}
          instructions={value}
        />
      ) : null}
    </View>
  );
}
