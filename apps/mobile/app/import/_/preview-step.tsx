import { keepPreviousData, useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { ENCODING_LABELS, ENCODINGS } from "@lotwright/core/imports/fields";
import { formatCount } from "@lotwright/core/text";
import { ScreenScrollView } from "@/components/layout/screen";
import { Notice } from "@/components/ui/notice";
import { SelectField } from "@/components/ui/select-field";
import { ListSkeleton } from "@/components/ui/skeleton";
import { getErrorMessage } from "@/lib/api/errors";

import { ColumnFields } from "./column-fields";
import {
  type DraftProps,
  fetchPreview,
  getRequestFields,
} from "./import-draft";
import { PreviewSummary } from "./preview-summary";
import { StepActions } from "./step-actions";
import { useStartImport } from "./use-start-import";

const ENCODING_OPTIONS = ENCODINGS.map(value => ({
  value,
  label: ENCODING_LABELS[value],
}));

export function PreviewStep({
  onPrevious,
  ...draftProps
}: DraftProps & { onPrevious: () => void }): ReactNode {
  const { draft, updateDraft } = draftProps;
  const { startImport, isPending, stagedCount } = useStartImport(draft);
  const {
    data: preview,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ["importPreview", draft.file?.uri, getRequestFields(draft)],
    queryFn: () => fetchPreview(draft),
    placeholderData: keepPreviousData,
    networkMode: "always",
    refetchOnWindowFocus: false,
    retry: false,
    gcTime: 0,
  });
  const idleLabel = preview?.lotCount
    ? `Import ${formatCount(preview.lotCount, "lot")}`
    : "Import";
  const isUploading = isPending && stagedCount < draft.images.length;

  return (
    <>
      <ScreenScrollView className="pb-8">
        {error && (
          <Notice
            tone="danger"
            icon="circle-alert"
            message={getErrorMessage(error)}
            action={{ label: "Retry", onPress: () => void refetch() }}
          />
        )}
        {!preview && !error && <ListSkeleton />}
        {preview && <PreviewSummary {...draftProps} preview={preview} />}
        {preview && <ColumnFields {...draftProps} columns={preview.columns} />}
        <SelectField
          label="Text encoding"
          hint="Excel on Windows saves a plain CSV as Windows (Western)."
          options={ENCODING_OPTIONS}
          value={draft.encoding}
          onChange={encoding => updateDraft({ encoding, mapping: undefined })}
        />
      </ScreenScrollView>
      <StepActions
        label={
          isUploading
            ? `Photo ${stagedCount + 1} of ${draft.images.length}`
            : idleLabel
        }
        disabled={isFetching || !preview?.lotCount}
        isLoading={isPending}
        onPrevious={onPrevious}
        onNext={startImport}
      />
    </>
  );
}
