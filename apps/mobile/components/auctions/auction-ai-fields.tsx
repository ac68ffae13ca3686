import { type ReactNode, useState } from "react";
import { type Control, Controller } from "react-hook-form";

import type { AuctionFields } from "@lotwright/core/entities/auction";
import { CompanyInstructionsDialog } from "@/components/describing/company-instructions-dialog";
import { InstructionsEditor } from "@/components/describing/instructions-editor";
import { Field, FieldButton } from "@/components/ui/field";
import { SwitchField } from "@/components/ui/switch-field";
import { Text } from "@/components/ui/text";
import { useCompany, usePermission } from "@/lib/session/hooks";

function CompanyInstructionsField({
  auctionId,
}: {
  auctionId?: string;
}): ReactNode {
  const company = useCompany();
  const canManage = usePermission("company.manage");
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (!company) return null;

  const text = company.aiInstructions || "None yet";
  return (
    <Field label="Company instructions">
      {canManage ? (
        <FieldButton
          label="Company instructions"
          icon="pencil"
          text={text}
          isPlaceholder={!company.aiInstructions}
          onPress={() => setIsDialogOpen(true)}
        />
      ) : (
        <Text variant="caption">{text}</Text>
      )}
      {isDialogOpen && (
        <CompanyInstructionsDialog
          company={company}
          auctionId={auctionId}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Field>
  );
}

export function AuctionAiFields({
  control,
  auctionId,
}: {
  control: Control<AuctionFields>;
  auctionId?: string;
}): ReactNode {
  return (
    <>
      <Controller
        control={control}
        name="isAutoDescribeEnabled"
        render={({ field }) => (
          <SwitchField
            label="Describe as we shoot"
            hint="Drafts each lot when the photographer moves on. Edited text is never touched."
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {auctionId ? <CompanyInstructionsField auctionId={auctionId} /> : null}
      <Controller
        control={control}
        name="aiInstructions"
        render={({ field, fieldState }) => (
          <InstructionsEditor
            level="auction"
            auctionId={auctionId}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
    </>
  );
}
