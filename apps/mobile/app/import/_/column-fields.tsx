import type { ReactNode } from "react";
import { View } from "react-native";

import type { ImportPreview } from "@lotwright/core/contract/imports";
import {
  FIELDS_BY_IMPORT_TYPE,
  IMPORT_FIELD_LABELS,
  type ImportField,
} from "@lotwright/core/imports/fields";
import { Card, Section } from "@/components/ui/card";
import { SelectField } from "@/components/ui/select-field";

import type { DraftProps } from "./import-draft";

export function ColumnFields({
  draft,
  updateDraft,
  columns,
}: DraftProps & Pick<ImportPreview, "columns">): ReactNode {
  const mapping = draft.mapping ?? columns.map(column => column.field);
  const options = [null, ...FIELDS_BY_IMPORT_TYPE[draft.type]].map(value => ({
    value,
    label: value ? IMPORT_FIELD_LABELS[value] : "Skip",
  }));

  function assignField(
    columnIndex: number,
    newField: ImportField | null,
  ): void {
    updateDraft({
      mapping: mapping.map((field, index) =>
        index === columnIndex ? newField : field,
      ),
    });
  }

  return (
    <Section title="Columns">
      <Card className="flex-row flex-wrap p-2">
        {[...columns.entries()].map(([columnIndex, { header, example }]) => (
          <View key={columnIndex} className="w-full p-1.5 tablet:w-1/2">
            <SelectField
              label={header}
              hint={example ? `For example: ${example}` : "Empty"}
              options={options}
              value={mapping[columnIndex] ?? null}
              onChange={field => assignField(columnIndex, field)}
            />
          </View>
        ))}
      </Card>
    </Section>
  );
}
