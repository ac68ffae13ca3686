import { type ReactNode, useState } from "react";

import {
  aiInstructionsSchema,
  type Company,
} from "@lotwright/core/entities/company";
import { FormDialog } from "@/components/ui/form-dialog";
import { getEngine } from "@/lib/session/workspace";

import { InstructionsEditor } from "./instructions-editor";

type CompanyInstructionsDialogProps = {
  company: Company;
  /** The auction whose lots "Try on a lot" offers. */
  auctionId?: string;
  onClose: () => void;
};

export function CompanyInstructionsDialog({
  company,
  auctionId,
  onClose,
}: CompanyInstructionsDialogProps): ReactNode {
  const [aiInstructions, setAiInstructions] = useState(company.aiInstructions);
  const error =
    aiInstructionsSchema.safeParse(aiInstructions).error?.issues[0]?.message;

  function saveInstructions(): void {
    if (error) return;
    void getEngine().mutations.updateRow("company", company.id, {
      aiInstructions,
    });
    onClose();
  }

  return (
    <FormDialog
      title="Company instructions"
      submitLabel="Save"
      isDirty={aiInstructions !== company.aiInstructions}
      isSubmitting={false}
      onSubmit={saveInstructions}
      onClose={onClose}
    >
      <InstructionsEditor
        level="company"
        auctionId={auctionId}
        value={aiInstructions}
        error={error}
        onChange={setAiInstructions}
      />
    </FormDialog>
  );
}
