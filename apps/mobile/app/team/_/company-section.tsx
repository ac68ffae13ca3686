import { type ReactNode, useState } from "react";
import { View } from "react-native";

import {
  type Company,
  companyFieldsSchema,
} from "@lotwright/core/entities/company";
import { type Currency, currencySchema } from "@lotwright/core/money";
import { truncateAtWord } from "@lotwright/core/text";
import { CompanyInstructionsDialog } from "@/components/describing/company-instructions-dialog";
import { AutosaveField } from "@/components/ui/autosave-field";
import { Card, Section } from "@/components/ui/card";
import { ListChevron, ListItem } from "@/components/ui/list-item";
import { SelectField } from "@/components/ui/select-field";
import { getEngine } from "@/lib/session/workspace";
import { useAllRows } from "@/lib/sync/hooks";

const CURRENCY_NAMES: Record<Currency, string> = {
  USD: "US dollar",
  CAD: "Canadian dollar",
  AUD: "Australian dollar",
  NZD: "New Zealand dollar",
  EUR: "Euro",
  GBP: "British pound",
};
const CURRENCY_OPTIONS = currencySchema.options.map(value => ({
  value,
  label: CURRENCY_NAMES[value],
}));
const MAX_EXCERPT_LENGTH = 120;

function formatInstructions(instructions: string): string {
  if (!instructions) return "Set a house style for every description";
  const excerpt = truncateAtWord(instructions, MAX_EXCERPT_LENGTH);
  return excerpt === instructions ? excerpt : `${excerpt}…`;
}

export function CompanySection({ company }: { company: Company }): ReactNode {
  const [isEditingInstructions, setIsEditingInstructions] = useState(false);
  const previewAuctionId = useAllRows("auction").find(
    auction => auction.coverPhotos.length > 0,
  )?.id;
  const engine = getEngine();

  function saveName(text: string): string | undefined {
    const { data: name, error } =
      companyFieldsSchema.shape.name.safeParse(text);
    if (name) void engine.mutations.updateRow("company", company.id, { name });
    return error?.issues[0]?.message;
  }

  function openInstructions(): void {
    if (previewAuctionId) void engine.openScope(previewAuctionId);
    setIsEditingInstructions(true);
  }

  return (
    <Section title="Company">
      <Card>
        <View className="gap-3 p-3.5 tablet:flex-row">
          <AutosaveField
            label="Company name"
            savedText={company.name}
            saveText={saveName}
            saveOn="blur"
            className="tablet:flex-1"
          />
          <SelectField
            label="Currency"
            hint="Changing it does not convert amounts."
            options={CURRENCY_OPTIONS}
            value={company.currency}
            onChange={currency =>
              engine.mutations.updateRow("company", company.id, { currency })
            }
            className="tablet:flex-1"
          />
        </View>
        <ListItem
          icon="sparkles"
          title="AI instructions"
          detail={formatInstructions(company.aiInstructions)}
          trailing={<ListChevron />}
          onPress={openInstructions}
        />
      </Card>
      {isEditingInstructions && (
        <CompanyInstructionsDialog
          company={company}
          auctionId={previewAuctionId}
          onClose={() => setIsEditingInstructions(false)}
        />
      )}
    </Section>
  );
}
