import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";

import {
  AUCTION_DEFAULTS,
  type Auction,
  type AuctionFields,
  auctionFieldsSchema,
  EDITABLE_AUCTION_STATUSES,
} from "@lotwright/core/entities/auction";
import { getTitleLimit } from "@lotwright/core/platforms";
import { DateField } from "@/components/ui/date-field";
import { Field } from "@/components/ui/field";
import { FormDialog } from "@/components/ui/form-dialog";
import { FormTextField } from "@/components/ui/form-text-field";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { AUCTION_STATUS_LABELS } from "@/lib/catalog/auction-labels";
import { PLATFORM_OPTIONS } from "@/lib/catalog/format-options";
import { getEngine } from "@/lib/session/workspace";

import { AuctionAiFields } from "./auction-ai-fields";

const SECTION_TITLES = { details: "Edit auction", ai: "AI for this auction" };

const STATUS_OPTIONS = EDITABLE_AUCTION_STATUSES.map(value => ({
  value,
  label: AUCTION_STATUS_LABELS[value],
}));

type AuctionFormDialogProps = {
  /** The auction to edit. Without one, the form creates an auction. */
  auction?: Auction;
  /** The fields to edit. A new auction shows all of them. */
  section?: keyof typeof SECTION_TITLES;
  onCreated?: (auctionId: string) => void;
  onClose: () => void;
};

export function AuctionFormDialog({
  auction,
  section,
  onCreated,
  onClose,
}: AuctionFormDialogProps): ReactNode {
  const { control, handleSubmit, formState } = useForm<AuctionFields>({
    resolver: zodResolver(auctionFieldsSchema),
    defaultValues: auctionFieldsSchema.safeParse(auction).data ?? {
      ...AUCTION_DEFAULTS,
      title: "",
    },
  });
  const { dirtyFields, isDirty, isSubmitting } = formState;

  const submitForm = handleSubmit(async fields => {
    const { mutations } = getEngine();
    if (auction) {
      // Only edited fields are sent, so a colleague's edits to the others survive.
      const editedEntries = Object.entries(fields).filter(
        ([field]) => field in dirtyFields,
      );
      if (isDirty)
        await mutations.updateRow(
          "auction",
          auction.id,
          Object.fromEntries(editedEntries),
        );
    } else {
      const auctionId = await mutations.createRow("auction", fields, {
        createdAt: new Date().toISOString(),
      });
      onCreated?.(auctionId);
    }
    onClose();
  });

  return (
    <FormDialog
      title={section ? SECTION_TITLES[section] : "New auction"}
      submitLabel={auction ? "Save" : "Create auction"}
      isDirty={isDirty}
      isSubmitting={isSubmitting}
      onSubmit={submitForm}
      onClose={onClose}
    >
      {section !== "ai" && (
        <>
          <FormTextField
            control={control}
            name="title"
            label="Title"
            placeholder="Name this sale"
            autoFocus={!auction}
            autoCapitalize="words"
            onSubmitEditing={submitForm}
          />
          <Controller
            control={control}
            name="saleDate"
            render={({ field }) => (
              <DateField
                label="Sale date"
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
          <Controller
            control={control}
            name="platform"
            render={({ field }) => (
              <Field
                label="Platform"
                hint={`Lot titles are written to fit ${getTitleLimit(field.value)} characters.`}
              >
                <SegmentedControl
                  label="Platform"
                  options={PLATFORM_OPTIONS}
                  value={field.value}
                  onChange={field.onChange}
                />
              </Field>
            )}
          />
          {auction && (
            <Field label="Status">
              <Controller
                control={control}
                name="status"
                render={({ field }) => (
                  <SegmentedControl
                    label="Status"
                    options={STATUS_OPTIONS}
                    value={field.value}
                    onChange={field.onChange}
                  />
                )}
              />
            </Field>
          )}
          <FormTextField
            multiline
            control={control}
            name="description"
            label="Description"
            placeholder="What buyers should know about this sale"
          />
        </>
      )}
      {section !== "details" && (
        <AuctionAiFields control={control} auctionId={auction?.id} />
      )}
    </FormDialog>
  );
}
