import type { ReactNode } from "react";

import type { ImportPreview } from "@lotwright/core/contract/imports";
import { IMPORT_FIELD_LABELS } from "@lotwright/core/imports/fields";
import { formatCount, truncateAtWord } from "@lotwright/core/text";
import { ProblemList } from "@/components/imports/problem-list";
import { LotLine } from "@/components/lots/lot-line";
import { Card, Section } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { StatisticGrid } from "@/components/ui/statistic-grid";
import { SwitchField } from "@/components/ui/switch-field";

import type { DraftProps } from "./import-draft";

const MAX_VALUE_LENGTH = 100;

type SummaryProps = DraftProps & { preview: ImportPreview };

function formatValue(value: string): string {
  return value.length > MAX_VALUE_LENGTH
    ? `${truncateAtWord(value, MAX_VALUE_LENGTH)}…`
    : value || "empty";
}

function Replacements({
  draft,
  updateDraft,
  preview,
}: SummaryProps): ReactNode {
  return (
    <Section
      title={`${formatCount(preview.replacementCount, "field differs", "fields differ")} from your catalog`}
    >
      <SwitchField
        label="Replace them with the file’s values"
        hint="Otherwise yours stay, and only empty fields are filled."
        value={draft.shouldReplace}
        onChange={shouldReplace => updateDraft({ shouldReplace })}
      />
      <Card>
        {preview.replacements.map(
          ({ lotNumber, field, oldValue, newValue }) => (
            <LotLine
              key={`${lotNumber} ${field}`}
              lotNumber={lotNumber}
              title={IMPORT_FIELD_LABELS[field]}
              detail={`Yours: ${formatValue(oldValue)}\nFile: ${formatValue(newValue)}`}
            />
          ),
        )}
      </Card>
    </Section>
  );
}

export function PreviewSummary(props: SummaryProps): ReactNode {
  const { preview } = props;
  if (preview.mappingError)
    return (
      <Notice
        tone="warning"
        icon="triangle-alert"
        message={preview.mappingError}
      />
    );

  return (
    <>
      <StatisticGrid statistics={preview.statistics} />
      {preview.notes.length > 0 && (
        <Notice tone="info" icon="info" message={preview.notes.join(" ")} />
      )}
      <ProblemList
        problems={preview.problems}
        totalCount={preview.problemCount}
      />
      {(preview.replacementCount > 0 || props.draft.shouldReplace) && (
        <Replacements {...props} />
      )}
      {preview.sampleRows.length > 0 && (
        <Section title="First rows">
          <Card>
            {preview.sampleRows.map(row => (
              <LotLine key={`${row.lotNumber} ${row.detail}`} {...row} />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
